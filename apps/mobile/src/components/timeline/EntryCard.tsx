import { type DaySummary, type DiaryDate, type KeptWords, longerOriginals, summaryOn } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { DayRow, SentenceLine } from "@/components/ui/DayRow";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

interface DayCardProps {
  date: DiaryDate;
  /** Undefined until they have been read. */
  words: { sentence: string | null; kept: readonly KeptWords[] } | undefined;
  children: ReactNode;
}

/** A day of the Timeline or of a search. It says what the day holds besides the words that `children` show. */
export function DayCard({ date, words, children }: DayCardProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const { score = null, taskCount: tasks = 0 } =
    useDiaryState((state) => summaryOn(state.summaries, date)) ?? {};
  const isUnfinished = useDiaryState((state) => state.unfinishedDates.includes(date));
  const hasMore = words !== undefined && longerOriginals(words).length > 0;
  const notes = [
    isUnfinished && t`Not saved yet`,
    hasMore && t({ message: "More", comment: "On a day's card: it has more text than the card shows" }),
    tasks > 0 && t`${plural(tasks, { one: "# task", other: "# tasks" })}`,
  ].filter((note) => note !== false);

  function open(): void {
    Keyboard.dismiss();
    goTo.day(date);
  }

  return (
    <DayRow
      testID={`timeline-card-${date}`}
      label={labels.dayOfMonth(date)}
      notes={notes}
      score={score}
      onPress={open}
      style={styles.card}
    >
      {children}
    </DayRow>
  );
}

export const EntryCard = memo(function EntryCard({ summary }: { summary: DaySummary }): ReactNode {
  const day = useStoredDay(summary.date);
  return (
    <DayCard date={summary.date} words={day}>
      {summary.hasSentence && <SentenceLine sentence={day?.sentence} />}
    </DayCard>
  );
});

const styles = StyleSheet.create({ card: { marginHorizontal: SPACE.gutter } });
