import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLabels } from "@/hooks/useLabels";
import { CORNER, themed } from "@/theme";

import { PLOT_HEIGHT, TrendChart } from "./TrendChart";
import type { Period } from "./usePeriod";

export function TaskTrend({ period }: { period: Period }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const styles = useStyles();
  const { year, points } = period;
  const most = Math.max(...points.map(({ tasks }) => tasks));
  return (
    <TrendChart
      testID="task-chart"
      period={period}
      words={{
        title: t`Tasks completed`,
        plot: year ? t`Tasks completed by month` : t`Tasks completed by week`,
        empty: year ? t`No tasks in ${year}.` : t`Add something you did, and it is counted here.`,
        firstWeek: t`From next week, you can compare.`,
      }}
      isDrawn={({ tasks }) => tasks > 0}
      valueTextOf={({ tasks }) => labels.number(tasks)}
      plot={(named) => (
        <View style={styles.bars}>
          {points.map(({ start, tasks }, index) => (
            <View
              key={start}
              style={[
                styles.bar,
                index === named && styles.named,
                { height: tasks === 0 ? 1 : Math.max(3, (tasks / most) * PLOT_HEIGHT) },
              ]}
            />
          ))}
        </View>
      )}
    />
  );
}

const useStyles = themed((palette) => ({
  bars: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-around", height: PLOT_HEIGHT },
  bar: { width: 16, borderRadius: CORNER.cell, backgroundColor: palette.quiet, opacity: 0.8 },
  named: { backgroundColor: palette.ink, opacity: 1 },
}));
