import { longerOriginals, type SearchTerm, summaryOn } from "@diary/core";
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

import { Matches } from "./Matches";
import { isFound, type ListedDay } from "./rows";

interface DayCardProps {
  day: ListedDay;
  terms: readonly SearchTerm[];
}

/** A day of the Timeline or of a search. One component serves both, so that results take over the cards on screen. */
export const DayCard = memo(function DayCard({ day, terms }: DayCardProps): ReactNode {
  const { date } = day;
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const { score = null, taskCount: tasks = 0 } =
    useDiaryState((state) => summaryOn(state.summaries, date)) ?? {};
  const isUnfinished = useDiaryState((state) => state.unfinishedDates.includes(date));
  // A result brings its words with it.
  const stored = useStoredDay(isFound(day) ? null : date);
  const words = isFound(day) ? day : stored;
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
      {isFound(day) ? (
        <Matches day={day} terms={terms} />
      ) : (
        day.hasSentence && <SentenceLine sentence={stored?.sentence} />
      )}
    </DayRow>
  );
});

const styles = StyleSheet.create({ card: { marginHorizontal: SPACE.gutter } });
