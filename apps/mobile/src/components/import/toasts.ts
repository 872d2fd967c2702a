import { msg, plural } from "@lingui/core/macro";

import type { Wording } from "@/components/ui/wording";
import type { ImportToast } from "@/lib/import/import";

export const IMPORT_TOASTS: Wording<ImportToast> = {
  "file-not-opened": () => msg`Couldn't open that file`,
  "import-interrupted": () =>
    msg`The last import didn't finish, so nothing was added. Choose the file again.`,
  "import-not-undone": () => msg`Couldn't undo the import. Try again.`,
  "import-undone": ({ editedDays }) =>
    editedDays === 0
      ? msg`Import undone`
      : msg({
          message: plural(editedDays, {
            one: "Import undone. # day that you edited since stays.",
            other: "Import undone. # days that you edited since stay.",
          }),
        }),
};
