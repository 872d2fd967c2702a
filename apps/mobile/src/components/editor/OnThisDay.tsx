import { type DiaryDate, type EarlierDays, earlierDays, summaryOn, yearOf } from "@diary/core";
import { memo, type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { Press } from "@/components/ui/Press";
import { Unfold } from "@/components/ui/Unfold";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useSentences } from "@/hooks/useSentences";
import { SPACE } from "@/theme";

/** More years wait behind a tap, so that a long diary opens and saves as quickly as a new one. */
const LINES_AT_FIRST = 10;

/** What was written on `date` in earlier years. Today shows it only once it has its own sentence. */
export function OnThisDay({ date }: { date: DiaryDate }): ReactNode {
  const labels = useLabels();
  // Deferred, so that "Saved" and the streak never wait for these lines.
  const summaries = useDeferredValue(useDiaryState((state) => state.summaries));
  const isPast = useDiaryState((state) => date < state.today);
  const isWanted = useDiaryState((state) => state.settings.showOnThisDay);
  const [limit, setLimit] = useState(LINES_AT_FIRST);

  const isShown = isWanted && (isPast || summaryOn(summaries, date)?.hasSentence);
  const { apart, dates } = earlierDays(isShown ? summaries : [], date);
  const lines = useSentences(dates.slice(0, limit));

  return (
    <Unfold>
      {lines.length > 0 && (
        <View testID="on-this-day">
          <AppText face="eyebrow" style={styles.label}>
            On this day
          </AppText>
          {lines.map(([day, sentence]) => (
            <Line key={day} date={day} when={whenWritten(day, apart, isPast)} sentence={sentence} />
          ))}
          {dates.length > limit && (
            <LinkButton
              label={`Show ${labels.number(dates.length - limit)} more`}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </View>
      )}
    </Unfold>
  );
}

function whenWritten(date: DiaryDate, apart: EarlierDays["apart"], isPast: boolean): string {
  return apart === "years" ? yearOf(date) : `A ${apart} ${isPast ? "earlier" : "ago"}`;
}

const Line = memo(function Line(props: { date: DiaryDate; when: string; sentence: string }): ReactNode {
  const goTo = useGoTo();
  return (
    <Press onPress={() => goTo.day(props.date)}>
      <View style={styles.line}>
        <AppText face="small" tone="quiet" style={styles.when}>
          {props.when}
        </AppText>
        <DiaryText text={props.sentence} style={styles.sentence} />
      </View>
    </Press>
  );
});

const styles = StyleSheet.create({
  label: { marginBottom: SPACE.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  when: { fontVariant: ["tabular-nums"] },
  // With large text, the sentence drops under its year.
  sentence: { flexGrow: 1, flexShrink: 1, flexBasis: 210, minWidth: 0 },
});
