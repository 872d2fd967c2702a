import { msg, plural } from "@lingui/core/macro";

import type { Wording } from "@/components/ui/wording";
import type { BackupToast } from "@/lib/backup/export";

export const BACKUP_TOASTS: Wording<BackupToast> = {
  "export-failed": () => msg`Couldn't export your diary`,
  "export-storage-full": () => msg`Couldn't export your diary: storage is full`,
  "repair-failed": () => msg`Couldn't repair your diary. Nothing has been changed.`,
  "repair-storage-full": () => msg`Storage is full. Free some space, then repair again.`,
  "folder-not-opened": () => msg`Couldn't open that folder`,
  "backed-up": () => msg`Your diary is backed up`,
  "backup-failed": () => msg`Couldn't back up to that folder`,

  repaired({ days, spareDate }, labels) {
    if (!spareDate)
      return msg`Repaired. ${plural(days, { one: "# day is back", other: "# days are back" })}.`;
    const date = labels.date(spareDate);
    return msg`Repaired. ${plural(days, { one: "# day is back", other: "# days are back" })}. Check what you changed since ${date}.`;
  },
};
