import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useDiaryState } from "@/hooks/useDiary";
import type { Backups } from "@/lib/backup/backups";

import { useFolderStep } from "./status";

/** Says where the diary may end up, before the picker opens. */
export function BackupSheet({ backups, onClosed }: { backups: Backups; onClosed: () => void }): ReactNode {
  const { t } = useLingui();
  const isOn = useDiaryState((state) => state.settings.backupFolder !== null);
  const [busy, choose] = useFolderStep(() => backups.chooseFolder().finally(onClosed));

  function stop(): void {
    backups.stop();
    onClosed();
  }

  return (
    <ConfirmationSheet
      title={t`Automatic backups`}
      onClosed={onClosed}
      controls={
        <>
          <TextButton
            label={t`Choose a folder`}
            testID="backup-folder-confirm"
            disabled={busy}
            onPress={choose}
          />
          {isOn && !busy && (
            <TextButton look="bare" label={t`Stop backing up`} testID="backup-stop" onPress={stop} />
          )}
        </>
      }
    >
      <AppText>{t`A folder that syncs takes your diary with it. The files are not encrypted.`}</AppText>
      <AppText tone="quiet">
        {t`Whenever your diary has changed, an export is saved in the folder that you choose. One is kept for each of the last seven days and twelve months.`}
      </AppText>
    </ConfirmationSheet>
  );
}
