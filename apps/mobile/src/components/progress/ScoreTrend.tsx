import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { useLabels } from "@/hooks/useLabels";
import { usePalette } from "@/theme";

import { PLOT_HEIGHT, TrendChart } from "./TrendChart";
import type { Period } from "./usePeriod";

/** The named point's dot. */
const DOT_RADIUS = 5;
/** The plot spans the scores that it has, but at least this many points, so that a steady year looks steady. */
const LEAST_SPAN = 25;

export function ScoreTrend({ period }: { period: Period }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { year, points } = period;
  return (
    <TrendChart
      testID="score-chart"
      period={period}
      words={{
        title: t`Average score`,
        plot: year ? t`Average score by month` : t`Average score by week`,
        empty: year ? t`No scores in ${year}.` : t`Score a day to start the line.`,
        firstWeek: t`Your first week. The line starts with the next.`,
      }}
      isDrawn={({ averageScore }) => averageScore !== null}
      valueTextOf={({ averageScore }) => (averageScore === null ? null : labels.number(averageScore, 1))}
      plot={(named) => <ScoreLine scores={points.map(({ averageScore }) => averageScore)} named={named} />}
    />
  );
}

function ScoreLine({ scores, named }: { scores: (number | null)[]; named: number }): ReactNode {
  const { ink, hairline } = usePalette();
  const known = scores.filter((score) => score !== null);
  const [lowest, highest] = [Math.min(...known), Math.max(...known)];
  const scale = (PLOT_HEIGHT - 4 * DOT_RADIUS) / Math.max(LEAST_SPAN, highest - lowest);
  const down = (score: number): number => PLOT_HEIGHT / 2 - (score - (lowest + highest) / 2) * scale;
  const across = (index: number): string => `${((index + 0.5) / scores.length) * 100}%`;

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Line x1={across(named)} x2={across(named)} y1={0} y2={PLOT_HEIGHT} stroke={hairline} />
        <Line x1={0} x2="100%" y1={PLOT_HEIGHT - 0.5} y2={PLOT_HEIGHT - 0.5} stroke={hairline} />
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

const styles = StyleSheet.create({ drawing: { pointerEvents: "none" } });
