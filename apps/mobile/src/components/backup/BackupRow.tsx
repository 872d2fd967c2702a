import { ph } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/settings/Rows";
import { AppText } from "@/components/ui/AppText";
import { Press } from "@/components/ui/Press";
import { verbatim } from "@/components/ui/wording";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import type { Backups } from "@/lib/backup/backups";
import { SPACE } from "@/theme";

import { BackupSheet } from "./BackupSheet";
import { FAILURES, useFolderStep, useLastBackup } from "./status";

export function BackupRow(): ReactNode {
  const { t } = useLingui();
  const { backups } = useDiary();
  const folder = useDiaryState((state) => state.settings.backupFolder?.name);
  const sheet = useSheet<true>();
  if (!backups) return null;
  return (
    <>
      <ActionRow
        glyph="clock"
        label={t`Automatic backups`}
        detail={
          folder === undefined
            ? t`Off until you choose a folder.`
            : t`To the folder “${ph({ folder: verbatim(folder) })}”`
        }
        testID="backup-folder"
        onPress={() => sheet.open(true)}
      />
      {folder !== undefined && <Status backups={backups} />}
      {sheet.subject && <BackupSheet backups={backups} onClosed={sheet.close} />}
    </>
  );
}

function Status({ backups }: { backups: Backups }): ReactNode {
  const { t } = useLingui();
  const reason = useDiaryState((state) => state.settings.backupFailure?.reason);
  const [busy, mend] = useFolderStep(backups.mend);
  const last = (
    <AppText face="small" tone="quiet">
      {useLastBackup()}
    </AppText>
  );
  return reason ? (
    <Press testID="backup-status" disabled={busy} onPress={mend} style={styles.status}>
      <AppText face="small">{t(FAILURES[reason].cause)}</AppText>
      {last}
      <AppText face="small" weight="strong">
        {t(FAILURES[reason].remedy)}
      </AppText>
    </Press>
  ) : (
    <View testID="backup-status" style={[styles.status, styles.tucked]}>
      {last}
    </View>
  );
}

const styles = StyleSheet.create({
  // In line with the words of the row above, past its glyph.
  status: { gap: 2, paddingStart: 20 + 2 * SPACE.md, paddingEnd: SPACE.md, paddingBottom: SPACE.md },
  tucked: { marginTop: 2 - SPACE.md, pointerEvents: "none" },
});
