import { TREND_WEEKS, type WeekStats } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useLabels } from "@/hooks/useLabels";
import { usePalette } from "@/theme";

import { PLOT_HEIGHT, WeekChart } from "./WeekChart";

/** The named week's dot, which overhangs the plot at 0 and 100. */
const DOT_RADIUS = 5;

const down = (score: number): number => DOT_RADIUS + (1 - score / 100) * PLOT_HEIGHT;
const across = (index: number): string => `${((index + 0.5) / TREND_WEEKS) * 100}%`;

export function ScoreTrend({ weeks }: { weeks: WeekStats[] }): ReactNode {
  const labels = useLabels();
  return (
    <WeekChart
      title="Average score"
      testID="score-chart"
      weeks={weeks}
      valueTextOf={({ averageScore }) => (averageScore === null ? null : labels.number(averageScore, 1))}
      plot={(named) => <ScoreLine scores={weeks.map((week) => week.averageScore)} named={named} />}
    />
  );
}

function ScoreLine({ scores, named }: { scores: (number | null)[]; named: number }): ReactNode {
  const { ink, quiet, hairline } = usePalette();
  if (scores.every((score) => score === null)) {
    return (
      <AppText face="small" tone="quiet" style={styles.note}>
        Score a day to start the line.
      </AppText>
    );
  }
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height={PLOT_HEIGHT + 2 * DOT_RADIUS}>
        {[0, 50, 100].map((score) => (
          <Line key={score} x1={0} x2="100%" y1={down(score)} y2={down(score)} stroke={hairline} />
        ))}
        <Line
          x1={across(named)}
          x2={across(named)}
          y1={down(100)}
          y2={down(0)}
          stroke={quiet}
          strokeDasharray="2 3"
        />
        {scores.map((to, index) => {
          const from = scores[index - 1] ?? null;
          if (from === null || to === null) return null;
          const ends = { x1: across(index - 1), y1: down(from), x2: across(index), y2: down(to) };
          return <Line key={index} testID="score-line" {...ends} stroke={ink} strokeWidth={1.5} />;
        })}
        {scores.map(
          (score, index) =>
            score !== null && (
              <Circle
                key={index}
                cx={across(index)}
                cy={down(score)}
                r={index === named ? DOT_RADIUS : 2}
                fill={ink}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, marginVertical: -DOT_RADIUS, pointerEvents: "none" },
  note: { flex: 1, alignSelf: "center", textAlign: "center" },
});
