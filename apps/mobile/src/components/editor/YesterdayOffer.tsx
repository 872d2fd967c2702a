import { countStreaks, type DaySummaries, type DiaryDate, shiftDate, summaryOn } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { Card } from "@/components/ui/Card";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { Unfold } from "@/components/ui/Unfold";
import { useDayLoaded } from "@/hooks/useDay";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useStat } from "@/hooks/useStats";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { storedDay } from "@/lib/diary/store";
import { SPACE } from "@/theme";

const streakWithYesterday = (summaries: DaySummaries, today: DiaryDate): number =>
  countStreaks(summaries, shiftDate(today, -1)).current + 1;

/** Someone who writes after midnight usually means the day that has just ended. */
export function YesterdayOffer({ today }: { today: DiaryDate }): ReactNode {
  const yesterday = shiftDate(today, -1);
  const isDue = useDiaryState(
    ({ isSmallHours, summaries }) =>
      isSmallHours && (summaries[0]?.date ?? today) < today && !summaryOn(summaries, yesterday)?.hasSentence,
  );
  return <Unfold>{isDue && <Offer today={today} yesterday={yesterday} />}</Unfold>;
}

function Offer({ today, yesterday }: { today: DiaryDate; yesterday: DiaryDate }): ReactNode {
  const { days } = useDiary();
  const labels = useLabels();
  const goTo = useGoTo();
  const streak = useStat(streakWithYesterday);
  const hasSentence = useDiaryState((state) => storedDay(state, today).sentence !== null);
  const canMove = useDayLoaded(yesterday) && hasSentence;
  const weekday = labels.weekday(yesterday);

  return (
    <Card style={styles.card}>
      <SpaceBetween style={styles.row}>
        <View style={styles.words}>
          <AppText>{`Still ${weekday}?`}</AppText>
          {streak > 1 && (
            <AppText face="small" tone="quiet">{`It would make ${labels.number(streak)} in a row.`}</AppText>
          )}
        </View>
        <LinkButton
          strong
          testID="write-yesterday"
          label={canMove ? `Move to ${weekday}` : `Write for ${weekday}`}
          onPress={() => (canMove ? days.move(today, yesterday) : goTo.day(yesterday))}
        />
      </SpaceBetween>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm },
  row: { rowGap: 0 },
  words: { flexShrink: 1 },
});
