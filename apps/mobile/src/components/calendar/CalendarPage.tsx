import {
  counted,
  type DiaryDate,
  type DiaryMonth,
  marksInMonth,
  monthLabel,
  monthOf,
  shiftMonth,
} from "@diary/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { GlyphButton } from "@/components/ui/Buttons";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";

import { DaySheet } from "./DaySheet";
import { MonthGrid } from "./MonthGrid";

export function CalendarPage(): ReactNode {
  const sheet = useSheet<DiaryDate>();
  const thisMonth = useDiaryState((state) => monthOf(state.today));
  const outline = useDiaryState((state) => state.outline);
  // Null follows today, also over the turn of a month.
  const [chosen, setChosen] = useState<DiaryMonth | null>(null);
  const month = chosen ?? thisMonth;
  // An entry written further east can lie in next month.
  const hasLater = month < thisMonth || month < monthOf(outline[outline.length - 1]?.date ?? "");

  function step(months: number): void {
    const next = shiftMonth(month, months);
    setChosen(next === thisMonth ? null : next);
  }

  return (
    <Page>
      <Scroller>
        <PageHeader
          eyebrow={counted(marksInMonth(outline, month).length, "day with an entry", "days with entries")}
          title={monthLabel(month)}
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
