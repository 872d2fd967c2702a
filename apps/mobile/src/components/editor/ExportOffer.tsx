import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { Unfold } from "@/components/ui/Unfold";
import { useBusy } from "@/hooks/useBusy";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { isExportDue } from "@/lib/backup/export";
import { SPACE } from "@/theme";

/** One quiet line on Today, when enough has been written since the last export. */
export function ExportOffer(): ReactNode {
  return <Unfold>{useDiaryState(isExportDue) && <Offer />}</Unfold>;
}

function Offer(): ReactNode {
  const diary = useDiary();
  const [busy, exportJson] = useBusy(diary.exportJson);
  return (
    <View testID="export-offer" style={styles.line}>
      <AppText face="small" tone="quiet" style={styles.words}>
        Keep a copy of your diary?
      </AppText>
      <LinkButton strong label={busy ? "Exporting…" : "Export"} disabled={busy} onPress={exportJson} />
      <LinkButton label="Not now" onPress={diary.dismissExportOffer} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  words: { flexGrow: 1 },
});
