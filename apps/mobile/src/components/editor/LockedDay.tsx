import { type DiaryDate, hasContent } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { Notice } from "@/components/ui/Notice";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { TaskLine } from "@/components/ui/TaskLine";
import { useStoredDay } from "@/hooks/useDay";
import { useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { SPACE } from "@/theme";

import { KeptTextBlock } from "./KeptTextBlock";

/** A future date. It can hold an entry that was written further east, or under a wrong clock. */
export function LockedDay({ date }: { date: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const { days } = useDiary();
  const day = useStoredDay(date);
  return (
    <>
      {day && hasContent(day) && (
        <View style={styles.entry}>
          {day.sentence && <DiaryText face="sentence" selectable text={day.sentence} />}
          <View style={styles.chip}>{day.score !== null && <ScoreChip score={day.score} />}</View>
          <View>
            {day.tasks.map((task) => (
              <TaskLine key={task.id} title={task.title} />
            ))}
          </View>
          {day.kept.map((kept) => (
            <KeptTextBlock key={kept.id} date={date} kept={kept} />
          ))}
          <TextButton look="pill" label={t`Delete this entry`} onPress={() => days.remove(date)} />
        </View>
      )}
      <Notice
        title={t`This day hasn't come yet`}
        detail={t`You can write here when it does.`}
        action={t`Go to Today`}
        onAction={useGoTo().today}
      />
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.md, paddingTop: SPACE.gutter },
  chip: { alignSelf: "flex-start" },
});
