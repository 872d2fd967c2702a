import type { WeekFigures } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLabels } from "@/hooks/useLabels";
import { themed } from "@/theme";

import { PLOT_HEIGHT, WeekChart, WeekValue } from "./WeekChart";

export function TaskTrend({ weeks }: { weeks: WeekFigures[] }): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const most = Math.max(1, ...weeks.map((week) => week.tasks));
  return (
    <WeekChart
      title="Tasks completed per week"
      weeks={weeks}
      speak={({ tasks }) => labels.counted(tasks, "task")}
      column={({ tasks }) => {
        const height = Math.max(2, (tasks / most) * PLOT_HEIGHT);
        return (
          <>
            <WeekValue bottom={height + 4}>{tasks}</WeekValue>
            <View style={[styles.bar, tasks === 0 && styles.empty, { height }]} />
          </>
        );
      }}
    />
  );
}

const useStyles = themed((palette) => ({
  bar: { width: "60%", borderRadius: 3, backgroundColor: palette.ink },
  empty: { backgroundColor: palette.hairline },
}));
