import { type DiaryDate, type DiaryMonth, isWritten, levelOf, monthRows, summaryOn } from "@diary/core";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPOKEN_LEVELS } from "@/components/ui/level-names";
import { Press } from "@/components/ui/Press";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { CORNER, SPACE, themed } from "@/theme";

type OpenDay = (date: DiaryDate) => void;

export const MonthGrid = memo(function MonthGrid({
  month,
  onOpen,
}: {
  month: DiaryMonth;
  onOpen: OpenDay;
}): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {labels.weekdays(weekStart).map((name) => (
          <AppText key={name} face="label" tone="quiet" style={styles.weekday}>
            {name[0]}
          </AppText>
        ))}
      </View>
      {monthRows(month, weekStart).map((dates, row) => (
        <View key={row} style={styles.row}>
          {dates.map((date, column) =>
            date ? (
              <DayCell key={column} date={date} onOpen={onOpen} />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

function DayCell({ date, onOpen }: { date: DiaryDate; onOpen: OpenDay }): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const today = useDiaryState((state) => state.today);
  const level = useDiaryState((state) => levelOf(summaryOn(state.summaries, date)));
  const future = date > today;
  return (
    <Press
      testID={`calendar-day-${date}`}
      aria-label={`${date === today ? "Today, " : ""}${labels.fullDate(date, today)}: ${SPOKEN_LEVELS[level]}`}
      disabled={future}
      onPress={() => onOpen(date)}
      style={styles.cell}
    >
      <View style={[styles.number, date === today && styles.ring, future && styles.future]}>
        <AppText face="numeral">{Number(date.slice(8))}</AppText>
      </View>
      {level > 0 && (
        <View
          testID={isWritten(level) ? "dot-filled" : "dot-outlined"}
          style={[styles.dot, isWritten(level) && styles.filled]}
        />
      )}
    </Press>
  );
}

const useStyles = themed((palette) => ({
  // Reaches into the gutter, which keeps seven columns at 44 points on a 320-point screen.
  grid: { marginHorizontal: -14 },
  row: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center", paddingVertical: SPACE.md },
  cell: { flex: 1, height: 60, alignItems: "center", justifyContent: "flex-start", gap: SPACE.xs },
  number: { width: 38, height: 38, alignItems: "center", justifyContent: "center" },
  ring: { borderWidth: 1.5, borderRadius: CORNER.round, borderColor: palette.ink },
  future: { opacity: 0.35 },
  dot: { width: 7, height: 7, borderWidth: 1, borderRadius: CORNER.round, borderColor: palette.ink },
  filled: { backgroundColor: palette.ink },
}));
