import { TREND_WEEKS, type WeekFigures } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { CORNER, SPACE, themed, usePalette } from "@/theme";

import { PLOT_HEIGHT, WeekChart, WeekValue } from "./WeekChart";

const AXIS_WIDTH = 28;
const VALUE_ROW = 18;

const rise = (score: number): number => (score / 100) * PLOT_HEIGHT;
const across = (index: number): string => `${((index + 0.5) / TREND_WEEKS) * 100}%`;

export function ScoreTrend({ weeks }: { weeks: WeekFigures[] }): ReactNode {
  const styles = useStyles();
  const { ink } = usePalette();

  const backdrop = (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {[0, 50, 100].map((score) => (
        <View key={score} style={[styles.rule, { bottom: rise(score) }]}>
          <AppText face="label" tone="quiet" style={styles.axis}>
            {score}
          </AppText>
        </View>
      ))}
      <Svg width="100%" height={PLOT_HEIGHT} testID="score-line">
        {weeks.map(({ start, averageScore: to }, index) => {
          const from = weeks[index - 1]?.averageScore ?? null;
          if (from === null || to === null) return null;
          const ends = { x1: across(index - 1), y1: rise(100 - from), x2: across(index), y2: rise(100 - to) };
          return <Line key={start} {...ends} stroke={ink} strokeWidth={1.5} />;
        })}
      </Svg>
    </View>
  );

  return (
    <WeekChart
      title="Average score by week"
      note={weeks.every((week) => week.averageScore === null) ? "Score a day to start the line." : undefined}
      weeks={weeks}
      backdrop={backdrop}
      margins={{ marginLeft: AXIS_WIDTH, marginBottom: 2 * VALUE_ROW + SPACE.md }}
      speak={({ averageScore }) =>
        averageScore === null ? "no score" : `average score ${averageScore.toFixed(1)}`
      }
      column={({ averageScore }, index) =>
        averageScore !== null && (
          <>
            <View style={[styles.point, { bottom: rise(averageScore) - 3 }]} />
            {/* Values stand under the plot, clear of the line, in two rows so that neighbours don't touch. */}
            <WeekValue bottom={index % 2 ? -VALUE_ROW - 4 : -2 * VALUE_ROW - 4}>
              {averageScore.toFixed(1)}
            </WeekValue>
          </>
        )
      }
    />
  );
}

const useStyles = themed((palette) => ({
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    justifyContent: "center",
    backgroundColor: palette.hairline,
  },
  axis: { position: "absolute", left: -AXIS_WIDTH, top: -7, height: 20 },
  point: {
    position: "absolute",
    width: 6,
    height: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.ink,
  },
}));
