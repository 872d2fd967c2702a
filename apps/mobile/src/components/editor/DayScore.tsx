import type { DiaryDate } from "@diary/core";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Press } from "@/components/ui/Press";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { latest } from "@/lib/state/store";
import { SPACE, THUMB } from "@/theme";

import { ScoreSlider } from "./ScoreSlider";

export function DayScore({ date }: { date: DiaryDate }): ReactNode {
  const { days } = useDiary();
  const score = useDiaryState((state) => latest(state, date, "score"));
  const [sliding, setSliding] = useState<number | null>(null);
  const shown = sliding ?? score;

  function settle(value: number | null): void {
    days.setScore(date, value);
    setSliding(null);
  }

  return (
    <View>
      <SpaceBetween style={styles.heading}>
        <AppText face="eyebrow">Day score</AppText>
        {score !== null && (
          <Press onPress={() => settle(null)}>
            <AppText face="small" tone="quiet">
              Clear score
            </AppText>
          </Press>
        )}
      </SpaceBetween>
      <View style={styles.row}>
        <View>
          {/* Reserves the widest number, so that the track never shifts under a finger. */}
          <AppText face="title" aria-hidden style={[styles.number, styles.spacer]}>
            100
          </AppText>
          <AppText
            face="title"
            tone={shown === null ? "quiet" : "ink"}
            testID="score-value"
            style={[styles.number, styles.over]}
          >
            {shown ?? "–"}
          </AppText>
        </View>
        <ScoreSlider score={score} shown={shown} onSlide={setSliding} onRelease={settle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: THUMB },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  number: { fontVariant: ["tabular-nums"] },
  spacer: { opacity: 0 },
  over: { position: "absolute" },
});
