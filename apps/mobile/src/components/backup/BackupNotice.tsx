import { type BackupFailure, shiftDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { NoticeLine } from "@/components/ui/NoticeLine";
import { useBusy } from "@/hooks/useBusy";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import type { Backups } from "@/lib/backup/backups";
import { isExportDue } from "@/lib/backup/export";
import { SPACE } from "@/theme";

import { BackupSheet } from "./BackupSheet";
import { FAILURES, useFolderStep, useLastBackup, useLastExport } from "./status";

/** A drive that is unplugged for a weekend is not worth Today's line. */
const DAYS_OF_PATIENCE = 3;

/** Today's line about keeping a copy, or false while it has nothing to say. */
export function useBackupNotice(): ReactNode {
  const { backups } = useDiary();
  const today = useDiaryState((state) => state.today);
  const failure = useDiaryState((state) => state.settings.backupFailure);
  const isDue = useDiaryState(isExportDue);
  if (backups && failure && shiftDate(failure.since, DAYS_OF_PATIENCE) <= today)
    return <Failing backups={backups} reason={failure.reason} />;
  return isDue && <OnlyHere />;
}

function Failing({ backups, reason }: { backups: Backups; reason: BackupFailure["reason"] }): ReactNode {
  const { t } = useLingui();
  const { cause, remedy } = FAILURES[reason];
  const [busy, mend] = useFolderStep(backups.mend);
  return (
    <NoticeLine actions={<LinkButton strong label={t(remedy)} disabled={busy} onPress={mend} />}>
      <AppText>{t(cause)}</AppText>
      <AppText face="small" tone="quiet">
        {useLastBackup()}
      </AppText>
    </NoticeLine>
  );
}

function OnlyHere(): ReactNode {
  const { t } = useLingui();
  const { backups, exportJson, dismissExportOffer } = useDiary();
  const [busy, startExport] = useBusy(exportJson);
  const sheet = useSheet<Backups>();
  return (
    <NoticeLine
      actions={
        <View style={styles.actions}>
          {backups && (
            <LinkButton
              strong
              label={t({ message: "Back up", comment: "A button: set up automatic backups" })}
              onPress={() => sheet.open(backups)}
            />
          )}
          <LinkButton strong label={busy ? t`Exporting…` : t`Export`} disabled={busy} onPress={startExport} />
          <LinkButton label={t`Not now`} onPress={dismissExportOffer} />
        </View>
      }
    >
      <AppText testID="export-offer">{t`Your diary is only on this device.`}</AppText>
      <AppText face="small" tone="quiet">
        {useLastExport()}
      </AppText>
      {sheet.subject && <BackupSheet backups={sheet.subject} onClosed={sheet.close} />}
    </NoticeLine>
  );
}

const styles = StyleSheet.create({
  actions: { width: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.gutter },
});
