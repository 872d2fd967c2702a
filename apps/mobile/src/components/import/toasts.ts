import { msg, plural } from "@lingui/core/macro";

import type { Wording } from "@/components/ui/wording";
import type { ImportToast } from "@/lib/import/import";

export const IMPORT_TOASTS: Wording<ImportToast> = {
  imported: ({ days }) => msg({ message: plural(days, { one: "Imported # day", other: "Imported # days" }) }),
  "settings-restored": () => msg`Settings restored`,
  "file-not-opened": () => msg`Couldn't open that file`,
};
