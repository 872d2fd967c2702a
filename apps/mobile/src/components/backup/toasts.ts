import { msg } from "@lingui/core/macro";

import type { Wording } from "@/components/ui/wording";
import type { BackupToast } from "@/lib/backup/export";

export const BACKUP_TOASTS: Wording<BackupToast> = {
  "export-failed": () => msg`Couldn't export your diary`,
  "export-storage-full": () => msg`Couldn't export your diary: storage is full`,
  "set-aside-failed": () => msg`Couldn't set the file aside. Try again.`,
};
