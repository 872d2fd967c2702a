import { type DiaryDate, fullDateLabel } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/ui/Buttons";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { Sheet } from "@/components/ui/Sheet";
import { Spread } from "@/components/ui/Spread";
import { TaskLine } from "@/components/ui/TaskLine";
import { Words } from "@/components/ui/Words";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";

/** A day at a glance, for the Calendar and the contribution grid. */
export function DaySheet({ date, onClosed }: { date: DiaryDate; onClosed: () => void }): ReactNode {
  const goTo = useGoTo();
  const day = useStoredDay(date);
  const label = fullDateLabel(
    date,
    useDiaryState((state) => state.today),
  );
  if (!day) return null;

  function edit(): void {
    onClosed();
    goTo.day(date);
  }

  return (
    <Sheet label={label} testID="day-sheet" onClosed={onClosed}>
      <Spread>
        <Words face="eyebrow" role="heading">
          {label}
        </Words>
        {day.score !== null && <ScoreChip score={day.score} />}
      </Spread>
      <Words face="quote" tone={day.sentence ? "ink" : "quiet"}>
        {day.sentence ?? "No sentence yet."}
      </Words>
      <View>
        {day.tasks.map((task) => (
          <TaskLine key={task.id} title={task.title} />
        ))}
      </View>
      <TextButton label="Edit" onPress={edit} />
    </Sheet>
  );
}
