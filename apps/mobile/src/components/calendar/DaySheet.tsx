import { type Day, type DiaryDate, isDiaryDate, isEntry, shiftDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { KeptTextBlock } from "@/components/editor/KeptTextBlock";
import { AppText } from "@/components/ui/AppText";
import { GlyphButton, TextButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { Sheet } from "@/components/ui/Sheet";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { TaskLine } from "@/components/ui/TaskLine";
import { useDayLoaded, useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

/** A day at a glance. It opens on `date`, and steps to the days around it. */
export function DaySheet({ date: first, onClosed }: { date: DiaryDate; onClosed: () => void }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  // A step into another month shows the last day until the next has been read, so that the sheet stays up.
  const [wanted, setWanted] = useState(first);
  const [date, setDate] = useState(first);
  if (useDayLoaded(wanted) && date !== wanted) setDate(wanted);
  const day = useStoredDay(date);
  if (!day) return null;

  const label = labels.fullDate(date, today);
  const [previous, next] = [shiftDate(wanted, -1), shiftDate(wanted, 1)];

  function edit(): void {
    onClosed();
    goTo.day(date);
  }

  // The arrows are at the foot, where they stay under the finger while the sheet's height changes.
  const controls = (
    <View style={styles.controls}>
      <GlyphButton
        repeats
        glyph="previous"
        label={t`Previous day`}
        testID="sheet-previous"
        disabled={!isDiaryDate(previous)}
        onPress={() => setWanted(previous)}
      />
      <View style={styles.edit}>
        <TextButton
          label={isEntry(day) ? t`Edit` : t({ message: "Write", comment: "Button: opens an empty day" })}
          onPress={edit}
        />
      </View>
      <GlyphButton
        repeats
        glyph="next"
        label={t`Next day`}
        testID="sheet-next"
        disabled={next > today}
        onPress={() => setWanted(next)}
      />
    </View>
  );

  return (
    <Sheet label={label} testID="day-sheet" onClosed={onClosed} footer={controls}>
      <SpaceBetween style={styles.header}>
        <LiveRegion spoken={label} style={styles.date}>
          <AppText face="eyebrow" role="heading">
            {label}
          </AppText>
        </LiveRegion>
        {day.score !== null && <ScoreChip score={day.score} />}
      </SpaceBetween>
      <Words key={date} date={date} day={day} />
    </Sheet>
  );
}

function Words({ date, day: { sentence, kept, tasks } }: { date: DiaryDate; day: Day }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {sentence ? (
        <DiaryText face="quote" text={sentence} />
      ) : (
        <AppText face="quote" tone="quiet">{t`No sentence yet.`}</AppText>
      )}
      {kept.map((text) => (
        <KeptTextBlock key={text.id} date={date} kept={text} />
      ))}
      {tasks.length > 0 && (
        <View>
          {tasks.map((task) => (
            <TaskLine key={task.id} title={task.title} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall without a score as with one.
  header: { minHeight: 24 },
  date: { flexShrink: 1 },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, marginHorizontal: -SPACE.md },
  edit: { flex: 1 },
});
