import { type DiaryDate, type DiaryMonth, isWritten, levelOf, monthRows, summaryOn } from "@diary/core";
import { i18n } from "@lingui/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPOKEN_LEVELS } from "@/components/ui/level-names";
import { Press } from "@/components/ui/Press";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { CORNER, SPACE, themed, THUMB } from "@/theme";

/** Every month has room for this many, so that its rows lie where the last month's did. */
const MOST_ROWS = 6;
/** The least; rows grow to fill the screen. */
const ROW_HEIGHT = 48;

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
  const rows = monthRows(month, weekStart);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {labels.weekdays(weekStart).map((name) => (
          <AppText key={name} face="label" tone="quiet" style={styles.weekday}>
            {name[0]}
          </AppText>
        ))}
      </View>
      {rows.map((dates, row) => (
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
      <View
        style={{ flexGrow: MOST_ROWS - rows.length, flexBasis: (MOST_ROWS - rows.length) * ROW_HEIGHT }}
      />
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
      aria-label={`${date === today ? "Today, " : ""}${labels.fullDate(date, today)}: ${i18n._(SPOKEN_LEVELS[level])}`}
      disabled={future}
      onPress={() => onOpen(date)}
      style={styles.cell}
    >
      <View style={[styles.day, date === today && styles.ring]}>
        <AppText face="numeral" style={future && styles.future}>
          {Number(date.slice(8))}
        </AppText>

        {level > 0 && (
          <View
            testID={isWritten(level) ? "dot-filled" : "dot-outlined"}
            style={[styles.dot, isWritten(level) && styles.filled]}
          />
        )}
      </View>
    </Press>
  );
}

const useStyles = themed((palette) => ({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center", paddingBottom: SPACE.sm },
  row: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: ROW_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  cell: { flex: 1, alignItems: "center" },
  day: { width: THUMB, height: THUMB, alignItems: "center", justifyContent: "center" },
  ring: { borderWidth: 1.5, borderRadius: CORNER.round, borderColor: palette.ink },
  future: { opacity: 0.35 },
  dot: {
    position: "absolute",
    top: "50%",
    marginTop: 10,
    width: 7,
    height: 7,
    borderWidth: 1,
    borderRadius: CORNER.round,
    borderColor: palette.ink,
  },
  filled: { backgroundColor: palette.ink },
}));
