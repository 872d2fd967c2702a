import type { DiaryDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { latestDay } from "@/lib/diary/store";
import { SPACE, THUMB } from "@/theme";

import { KNOB } from "./score-scale";
import { ScoreSlider } from "./ScoreSlider";
import { ScoreTrack } from "./ScoreTrack";

export function DayScore({ date }: { date: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const { days } = useDiary();
  const { haptics } = useDevice();
  const score = useDiaryState((state) => latestDay(state, date).score);
  const [sliding, setSliding] = useState<number | null>(null);
  const lastTen = useRef<number>(null);
  const shown = sliding ?? score;

  function slide(value: number | null): void {
    const ten = value === null ? null : Math.floor(value / 10);
    if (ten !== null && lastTen.current !== null && ten !== lastTen.current) haptics.ticked();
    lastTen.current = ten;
    setSliding(value);
  }

  return (
    <View>
      <SpaceBetween style={styles.heading}>
        <AppText face="eyebrow">{t`Day score`}</AppText>
        {score !== null && <LinkButton label={t`Clear score`} onPress={() => days.setScore(date, null)} />}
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
        <View style={styles.slider}>
          <ScoreTrack score={shown} />
          <ScoreSlider shown={shown} onSlide={slide} onRelease={(value) => days.setScore(date, value)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: THUMB, alignContent: "center", marginTop: -SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", marginBottom: SPACE.md },
  slider: { flex: 1, marginRight: -KNOB / 2, marginLeft: SPACE.xs },
  number: { fontVariant: ["tabular-nums"] },
  spacer: { opacity: 0 },
  over: { position: "absolute" },
});
