import { type DiaryDate, shiftDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

/** The Today tab has the gear; a pushed editor has Back and the neighbouring days. */
export function DayHeader({ date, isTab }: { date: DiaryDate; isTab: boolean }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  const step = (days: number): void => goTo.day(shiftDate(date, days));

  if (isTab) {
    return (
      <PageHeader eyebrow={labels.weekday(date)} title={labels.date(date, today)} titleTestID="editor-date">
        <GlyphButton glyph="gear" testID="settings" label={t`Settings`} onPress={goTo.settings} />
      </PageHeader>
    );
  }
  // The date has a line of its own, so that the arrows stay under the finger however long it is.
  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <GlyphButton glyph="back" label={t`Back`} onPress={goTo.back} />
        <AppText face="eyebrow" style={styles.weekday}>
          {labels.weekday(date)}
        </AppText>
        {date <= today && (
          <>
            <GlyphButton
              repeats
              glyph="previous"
              label={t`Previous day`}
              testID="day-previous"
              onPress={() => step(-1)}
            />
            <GlyphButton
              repeats
              glyph="next"
              label={t`Next day`}
              testID="day-next"
              disabled={date === today}
              onPress={() => step(1)}
            />
          </>
        )}
      </View>
      <AppText face="title" role="heading" testID="editor-date">
        {labels.date(date, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingBottom: SPACE.sm },
  controls: { flexDirection: "row", alignItems: "center", marginHorizontal: -14 },
  weekday: { flex: 1 },
});
