import {
  countStreaks,
  type DaySummaries,
  type DiaryDate,
  isEntry,
  isUnfinished,
  shiftDate,
  summaryOn,
  withCapital,
} from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { Glyph } from "@/components/ui/Glyph";
import { NoticeLine } from "@/components/ui/NoticeLine";
import { Press } from "@/components/ui/Press";
import { useDayLoaded } from "@/hooks/useDay";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useStat } from "@/hooks/useStats";
import { type DiaryState, latestDay } from "@/lib/diary/store";
import { SPACE } from "@/theme";

/** The run that would end on yesterday, were it written. */
const streakUpToYesterday = (summaries: DaySummaries, today: DiaryDate): number =>
  countStreaks(summaries, shiftDate(today, -1)).current + 1;

function hasAnythingToMove(state: DiaryState): boolean {
  const day = latestDay(state, state.today);
  return state.today in state.drafts || isEntry(day) || day.kept.some(isUnfinished);
}

/** Someone who writes after midnight usually means the day that has just ended. */
export function StillYesterday({ today }: { today: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const { days } = useDiary();
  const yesterday = shiftDate(today, -1);
  const weekday = labels.weekday(yesterday);
  const streak = useStat(streakUpToYesterday);
  const isLoaded = useDayLoaded(yesterday);
  const canMove = useDiaryState(hasAnythingToMove) && isLoaded;

  return (
    <NoticeLine
      actions={
        <LinkButton
          strong
          testID="write-yesterday"
          label={canMove ? t`Move to ${weekday}` : t`Write for ${weekday}`}
          onPress={() => (canMove ? days.move(today, yesterday) : goTo.day(yesterday))}
        />
      }
    >
      <AppText>
        {t({
          message: `Still ${weekday}?`,
          comment: "Just after midnight: does it still feel like yesterday?",
        })}
      </AppText>
      {streak > 1 && (
        <AppText
          face="small"
          tone="quiet"
        >{t`It would make ${plural(streak, { other: "#" })} in a row.`}</AppText>
      )}
    </NoticeLine>
  );
}

/** The way to mend a streak that one missed day has broken. */
export function BlankYesterday({ today }: { today: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const yesterday = shiftDate(today, -1);
  const weekday = labels.weekday(yesterday);
  const isTodayWritten = useDiaryState((state) => summaryOn(state.summaries, today)?.hasSentence);
  const streak = useStat(streakUpToYesterday) + (isTodayWritten ? 1 : 0);
  const offer = t({
    message: `${weekday} is blank. Write it to make ${plural(streak, { other: "#" })}`,
    comment: "Yesterday has no sentence. With one, the streak would be this many days",
  });

  return (
    <NoticeLine>
      <Press testID="write-yesterday" onPress={() => goTo.day(yesterday)} style={styles.row}>
        <AppText style={styles.words}>{withCapital(offer)}</AppText>
        <Glyph name="next" size={18} tone="quiet" />
      </Press>
    </NoticeLine>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  words: { flex: 1 },
});
