import { type DiaryDate, shiftDate } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { GlyphButton } from "@/components/ui/Buttons";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

/** The Today tab has the gear; a pushed editor has Back and the neighbouring days. */
export function DayHeader({ date, isTab }: { date: DiaryDate; isTab: boolean }): ReactNode {
  const labels = useLabels();
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  const step = (days: number) => (): void => goTo.day(shiftDate(date, days));

  return (
    <PageHeader
      eyebrow={labels.weekday(date)}
      title={labels.date(date, today)}
      titleTestID="editor-date"
      onBack={isTab ? undefined : goTo.back}
    >
      {isTab && <GlyphButton glyph="gear" label="Settings" onPress={goTo.settings} />}
      {!isTab && date <= today && (
        <View style={{ flexDirection: "row" }}>
          <GlyphButton
            repeats
            glyph="previous"
            label="Previous day"
            testID="day-previous"
            onPress={step(-1)}
          />
          <GlyphButton
            repeats
            glyph="next"
            label="Next day"
            testID="day-next"
            disabled={date === today}
            onPress={step(1)}
          />
        </View>
      )}
    </PageHeader>
  );
}
