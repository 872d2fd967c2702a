import { type DiaryDate, type DiaryMonth, isWritten, levelOf, monthRows, summaryOn } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPOKEN_LEVELS } from "@/components/ui/level-names";
import { Press } from "@/components/ui/Press";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { CORNER, SPACE, themed, THUMB } from "@/theme";

import { dayCellId } from "./useArrowKeys";

/** Every month has room for this many, so that what lies under it stays in place. */
const MOST_ROWS = 6;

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
  // A month's second row is always a whole week.
  const week = rows[1]?.filter((date) => date !== null) ?? [];
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {week.map((date, column) => (
          <AppText key={column} face="label" tone="quiet" style={styles.weekday}>
            {labels.weekdayInitial(date)}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {rows.map((dates, row) => (
          <View key={row} style={[styles.row, styles.week]}>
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
    </View>
  );
});

function DayCell({ date: day, onOpen }: { date: DiaryDate; onOpen: OpenDay }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const styles = useStyles();
  const today = useDiaryState((state) => state.today);
  const level = useDiaryState((state) => levelOf(summaryOn(state.summaries, day)));
  const future = day > today;
  const date = labels.fullDate(day, today);
  const contents = t(SPOKEN_LEVELS[level]);
  return (
    <Press
      id={dayCellId(day)}
      testID={dayCellId(day)}
      aria-label={day === today ? t`Today, ${date}: ${contents}` : t`${date}: ${contents}`}
      disabled={future}
      onPress={() => onOpen(day)}
      style={styles.cell}
    >
      <View style={[styles.day, day === today && styles.ring]}>
        <AppText face="numeral" style={future && styles.future}>
          {Number(day.slice(8))}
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
  row: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center", paddingBottom: SPACE.sm },
  // These make each cell a square.
  weeks: { aspectRatio: 7 / MOST_ROWS },
  week: { height: `${100 / MOST_ROWS}%` },
  // The slider would clip a focus ring that lay outside the last row.
  cell: { flex: 1, alignItems: "center", borderRadius: CORNER.control, outlineOffset: -2 },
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
