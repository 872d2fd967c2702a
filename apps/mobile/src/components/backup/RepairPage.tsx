import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DeleteAllSheet } from "@/components/settings/DeleteAllSheet";
import { AppText } from "@/components/ui/AppText";
import { LinkButton, TextButton } from "@/components/ui/Buttons";
import { Column, Scroller } from "@/components/ui/Page";
import { useBusy } from "@/hooks/useBusy";
import { useDevice, useDiary } from "@/hooks/useDiary";
import type { FileProblem } from "@/lib/data";
import { SPACE } from "@/theme";

const PROBLEMS: Record<FileProblem, { title: MessageDescriptor; advice: MessageDescriptor }> = {
  damaged: {
    title: msg`Your diary is damaged`,
    advice: msg`Repair keeps all that can still be read, and fills in the rest from the spare copy on this device, if there is one. The damaged file is set aside.`,
  },
  newer: {
    title: msg`This diary is from a newer version`,
    advice: msg`Update the app to open it. Nothing has been changed.`,
  },
  "newer-or-damaged": {
    title: msg`This diary is from a newer version`,
    advice: msg`Update the app to open it. If the app is up to date, the file may be damaged: Repair sets it aside and rebuilds your diary.`,
  },
  "not-upgraded": {
    title: msg`Your diary couldn't be updated`,
    advice: msg`Storage may be full. Free some space, then try again. Nothing has been changed.`,
  },
};

export function RepairPage({ problem }: { problem: FileProblem }): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const device = useDevice();
  const [isRepairing, repair] = useBusy(diary.repair.run);
  const [isExporting, exportJson] = useBusy(diary.exportJson);
  const [isDeleting, setDeleting] = useState(false);
  const isBusy = isRepairing || isExporting;

  return (
    <Column>
      <Scroller>
        <View style={styles.news}>
          <AppText face="title" role="heading" aria-level={1}>
            {t(PROBLEMS[problem].title)}
          </AppText>
          <AppText tone="quiet">{t(PROBLEMS[problem].advice)}</AppText>
        </View>
        <View style={styles.actions}>
          {problem !== "damaged" && (
            <TextButton label={t`Retry`} disabled={isBusy} onPress={device.restart} />
          )}
          {(problem === "damaged" || problem === "newer-or-damaged") && (
            <TextButton
              look={problem === "damaged" ? "solid" : "bare"}
              label={
                isRepairing ? t`Repairing…` : t({ message: "Repair", comment: "A button: repair the diary" })
              }
              testID="repair"
              disabled={isBusy}
              onPress={repair}
            />
          )}
          <View style={styles.others}>
            <LinkButton
              label={isExporting ? t`Exporting…` : t`Export what can be read`}
              testID="export-json"
              disabled={isBusy}
              onPress={exportJson}
            />
            <LinkButton
              label={t`Delete all data`}
              testID="delete-all"
              disabled={isBusy}
              onPress={() => setDeleting(true)}
            />
          </View>
        </View>
      </Scroller>
      {isDeleting && <DeleteAllSheet onClosed={() => setDeleting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  news: { flexGrow: 1, justifyContent: "center", gap: SPACE.lg, paddingVertical: SPACE.block },
  actions: { gap: SPACE.sm },
  others: { alignItems: "center" },
});
