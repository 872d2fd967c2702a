import { type DiaryDate, type DiaryMonth, monthOf, shiftMonth, summariesInMonth } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { TextButton } from "@/components/ui/Buttons";
import { Page } from "@/components/ui/Page";
import { useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { DaySheet } from "./DaySheet";
import { MonthGrid } from "./MonthGrid";
import { MonthHeader } from "./MonthHeader";
import { MonthPicker } from "./MonthPicker";
import { MonthScores } from "./MonthScores";
import { MonthSlider } from "./MonthSlider";
import { useArrowKeys } from "./useArrowKeys";

export function CalendarPage(): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet<DiaryDate>();
  const picker = useSheet<true>();
  const thisMonth = useDiaryState((state) => monthOf(state.today));
  const summaries = useDiaryState((state) => state.summaries);
  // Null follows today, also over the turn of a month.
  const [chosen, setChosen] = useState<DiaryMonth | null>(null);
  const month = chosen ?? thisMonth;
  // An entry written further east can lie in next month.
  const hasLater = month < thisMonth || month < monthOf(summaries[summaries.length - 1]?.date ?? "");

  function show(next: DiaryMonth): void {
    picker.close();
    setChosen(next === thisMonth ? null : next);
  }
  const step = (months: number): void => show(shiftMonth(month, months));
  const arrowKeys = useArrowKeys(show);

  return (
    <Page>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <MonthHeader
          month={month}
          entries={summariesInMonth(summaries, month).length}
          hasLater={hasLater}
          onStep={step}
          onChoose={() => picker.open(true)}
        />
        <MonthSlider month={month} hasLater={hasLater} onStep={step}>
          <View {...arrowKeys}>
            <MonthGrid month={month} onOpen={sheet.open} />
          </View>
        </MonthSlider>
        <MonthScores month={month} onOpen={sheet.open} />
      </ScrollView>
      {month !== thisMonth && (
        <View style={styles.foot}>
          <TextButton look="pill" label={t`This month`} onPress={() => show(thisMonth)} />
        </View>
      )}
      {sheet.subject && <DaySheet date={sheet.subject} onClosed={sheet.close} />}
      {picker.subject && (
        <MonthPicker month={month} days={summaries} offersEmpty onPick={show} onClosed={picker.close} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter },
  foot: { marginTop: SPACE.xs, marginBottom: SPACE.md, alignSelf: "center" },
});
