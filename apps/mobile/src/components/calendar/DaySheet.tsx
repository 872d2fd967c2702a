import { type DiaryDate, isEntry } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { KeptTextBlock } from "@/components/editor/KeptTextBlock";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { Sheet } from "@/components/ui/Sheet";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { TaskLine } from "@/components/ui/TaskLine";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

/** A day at a glance, for the Calendar and the contribution grid. */
export function DaySheet({ date, onClosed }: { date: DiaryDate; onClosed: () => void }): ReactNode {
  const labels = useLabels();
  const goTo = useGoTo();
  const day = useStoredDay(date);
  const label = labels.fullDate(
    date,
    useDiaryState((state) => state.today),
  );
  if (!day) return null;

  function edit(): void {
    onClosed();
    goTo.day(date);
  }

  return (
    <Sheet
      label={label}
      testID="day-sheet"
      onClosed={onClosed}
      footer={<TextButton label={isEntry(day) ? "Edit" : "Write"} onPress={edit} />}
    >
      <SpaceBetween>
        <AppText face="eyebrow" role="heading" style={styles.date}>
          {label}
        </AppText>
        {day.score !== null && <ScoreChip score={day.score} />}
      </SpaceBetween>
      {day.sentence ? (
        <DiaryText face="quote" text={day.sentence} />
      ) : (
        <AppText face="quote" tone="quiet">
          No sentence yet.
        </AppText>
      )}
      {day.kept.map((kept) => (
        <KeptTextBlock key={kept.id} date={date} kept={kept} />
      ))}
      {day.tasks.length > 0 && (
        <View>
          {day.tasks.map((task) => (
            <TaskLine key={task.id} title={task.title} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ date: { flexShrink: 1 } });
