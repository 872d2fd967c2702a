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

import { LossReport } from "./LossReport";
import { StartAgainSheet } from "./StartAgainSheet";

const FAULTS: Record<FileProblem, { title: string; advice: string }> = {
  damaged: {
    title: "Your diary is damaged",
    advice: "Export what can still be read. Then start again, and import that file to carry on.",
  },
  "not-upgraded": {
    title: "Your diary couldn't be updated",
    advice: "Storage may be full. Free some space, then try again. Nothing has been changed.",
  },
};

export function RescuePage({ problem }: { problem: FileProblem }): ReactNode {
  const diary = useDiary();
  const device = useDevice();
  const [isExported, setExported] = useState(false);
  const [isExporting, exportJson] = useBusy(() => diary.exportJson().then(setExported));
  const [sheet, setSheet] = useState<"start-again" | "delete-all" | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Column>
      <Scroller>
        <View style={styles.news}>
          <AppText face="title" role="heading" aria-level={1}>
            {FAULTS[problem].title}
          </AppText>
          <AppText tone="quiet">{FAULTS[problem].advice}</AppText>
          <LossReport />
        </View>
        <View style={styles.actions}>
          <TextButton
            label={isExporting ? "Exporting…" : "Export what can be read"}
            testID="export-json"
            disabled={isExporting}
            onPress={exportJson}
          />
          {problem === "damaged" ? (
            <TextButton look="bare" label="Start again" onPress={() => setSheet("start-again")} />
          ) : (
            <TextButton look="bare" label="Retry" onPress={device.restart} />
          )}
          <View style={styles.last}>
            <LinkButton label="Delete all data" onPress={() => setSheet("delete-all")} />
          </View>
        </View>
      </Scroller>
      {sheet === "start-again" && <StartAgainSheet isExported={isExported} onClosed={closeSheet} />}
      {sheet === "delete-all" && <DeleteAllSheet onClosed={closeSheet} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  news: { flexGrow: 1, justifyContent: "center", gap: SPACE.lg, paddingVertical: SPACE.block },
  actions: { gap: SPACE.sm },
  last: { alignItems: "center" },
});
