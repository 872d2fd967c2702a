import { type DiaryDate, type DiaryMonth, monthOf, shiftMonth, summariesInMonth } from "@diary/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DaySheet } from "@/components/day/DaySheet";
import { GlyphButton } from "@/components/ui/Buttons";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { useSheet } from "@/hooks/useSheet";

import { MonthGrid } from "./MonthGrid";

export function CalendarPage(): ReactNode {
  const labels = useLabels();
  const sheet = useSheet<DiaryDate>();
  const thisMonth = useDiaryState((state) => monthOf(state.today));
  const summaries = useDiaryState((state) => state.summaries);
  // Null follows today, also over the turn of a month.
  const [chosen, setChosen] = useState<DiaryMonth | null>(null);
  const month = chosen ?? thisMonth;
  // An entry written further east can lie in next month.
  const hasLater = month < thisMonth || month < monthOf(summaries[summaries.length - 1]?.date ?? "");

  function step(months: number): void {
    const next = shiftMonth(month, months);
    setChosen(next === thisMonth ? null : next);
  }

  return (
    <Page>
      <Scroller>
        <PageHeader
          eyebrow={labels.counted(
            summariesInMonth(summaries, month).length,
            "day with an entry",
            "days with entries",
          )}
          title={labels.month(month)}
        >
          <View style={{ flexDirection: "row" }}>
            <GlyphButton glyph="previous" label="Previous month" onPress={() => step(-1)} />
            <GlyphButton glyph="next" label="Next month" disabled={!hasLater} onPress={() => step(1)} />
          </View>
        </PageHeader>
        <MonthGrid month={month} onOpen={sheet.open} />
      </Scroller>
      {sheet.subject && <DaySheet date={sheet.subject} onClosed={sheet.close} />}
    </Page>
  );
}
