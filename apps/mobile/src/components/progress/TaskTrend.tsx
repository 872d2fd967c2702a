import type { WeekStats } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLabels } from "@/hooks/useLabels";
import { themed } from "@/theme";

import { PLOT_HEIGHT, WeekChart } from "./WeekChart";

export function TaskTrend({ weeks }: { weeks: WeekStats[] }): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const most = Math.max(1, ...weeks.map((week) => week.tasks));
  return (
    <WeekChart
      title="Tasks completed"
      testID="task-chart"
      weeks={weeks}
      valueTextOf={({ tasks }) => labels.number(tasks)}
      plot={(named) =>
        weeks.map(({ start, tasks }, index) => (
          <View key={start} style={styles.column}>
            <View
              style={[
                styles.bar,
                index === named && styles.named,
                { height: tasks === 0 ? 1 : Math.max(3, (tasks / most) * PLOT_HEIGHT) },
              ]}
            />
          </View>
        ))
      }
    />
  );
}

const useStyles = themed((palette) => ({
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "60%", borderRadius: 3, backgroundColor: palette.quiet, opacity: 0.8 },
  named: { backgroundColor: palette.ink, opacity: 1 },
}));
