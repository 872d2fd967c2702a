import { daysToRecall, type DiaryDate, yearOf, yearsApart, summaryOn } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DiaryText } from "@/components/ui/DiaryText";
import { Press } from "@/components/ui/Press";
import { Unfold } from "@/components/ui/Unfold";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useSentences } from "@/hooks/useSentences";
import { SPACE } from "@/theme";

/**
 * What was written on `date` in other years: the nearest, and the rest at a tap.
 * Today shows it only once it has its own sentence.
 */
export function OnThisDay({ date }: { date: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  // Deferred, so that "Saved" and the streak never wait for these lines.
  const summaries = useDeferredValue(useDiaryState((state) => state.summaries));
  const isPast = useDiaryState((state) => date < state.today);
  const isWanted = useDiaryState((state) => state.settings.showOnThisDay);
  const [isUnfolded, setUnfolded] = useState(false);

  const isShown = isWanted && (isPast || summaryOn(summaries, date)?.hasSentence);
  const { apart, dates } = useMemo(
    () => daysToRecall(isShown ? summaries : [], date),
    [isShown, summaries, date],
  );
  const shown = isUnfolded ? dates : dates.slice(0, 1);
  const sentences = useSentences(shown);

  function whenWritten(day: DiaryDate): string {
    if (apart === "week") return isPast ? t`A week earlier` : t`A week ago`;
    if (apart === "month") return isPast ? t`A month earlier` : t`A month ago`;
    // February 28 also recalls the 29th, so a leap year's number would not say which it is.
    if (date.endsWith("02-28") && dates.includes(`${yearOf(day)}-02-29`)) return labels.date(day);
    const years = yearsApart(day, date);
    if (isPast) return labels.year(yearOf(day));
    return years === 1 ? t`A year ago` : t`${plural(years, { one: "# year ago", other: "# years ago" })}`;
  }

  const [nearest, ...rest] = shown.flatMap((day, index) => {
    const sentence = sentences[day];
    const sharesLine = index === 0 && dates.length > 1;
    return sentence ? (
      <Line key={day} date={day} when={whenWritten(day)} sentence={sentence} sharesLine={sharesLine} />
    ) : (
      []
    );
  });

  return (
    <Unfold>
      {nearest && (
        <View testID="on-this-day" style={styles.block}>
          {nearest}
          {dates.length > 1 && (
            <More dates={dates} isUnfolded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)} />
          )}
          <Unfold>{rest.length > 0 && rest}</Unfold>
        </View>
      )}
    </Unfold>
  );
}

function More({
  dates,
  isUnfolded,
  onPress,
}: {
  dates: DiaryDate[];
  isUnfolded: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useLingui();
  const count = dates.length - 1;
  const isOneEachYear = new Set(dates.map(yearOf)).size === dates.length;
  const offer = isOneEachYear
    ? t`${plural(count, { one: "# more year", other: "# more years" })}`
    : t`${plural(count, { one: "# more day", other: "# more days" })}`;
  return (
    <Press testID="on-this-day-more" aria-expanded={isUnfolded} onPress={onPress} style={styles.more}>
      <AppText face="choice" tone="quiet">
        {isUnfolded ? t`Show less` : offer}
      </AppText>
    </Press>
  );
}

interface LineProps {
  date: DiaryDate;
  when: string;
  sentence: string;
  /** Leaves room beside `when` for the button that unfolds the rest. */
  sharesLine: boolean;
}

const Line = memo(function Line({ date, when, sentence, sharesLine }: LineProps): ReactNode {
  const goTo = useGoTo();
  return (
    <Press onPress={() => goTo.dayOnTop(date)} style={styles.line}>
      <AppText face="eyebrow" style={sharesLine && styles.half}>
        {when}
      </AppText>
      <DiaryText text={sentence} />
    </Press>
  );
});

const styles = StyleSheet.create({
  block: { marginTop: SPACE.xs },
  line: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  half: { maxWidth: "50%" },
  more: { position: "absolute", top: -2, right: 0, maxWidth: "50%" },
});
