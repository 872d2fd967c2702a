import type { ImportedDiary, ImportSource } from "@diary/core/import";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

const SOURCE_NAMES = {
  export: msg`One Sentence Diary export`,
  daylio: msg`Daylio`,
  "day-one": msg({ message: "Day One", comment: "The name of an app" }),
  pixels: msg({ message: "Pixels", comment: "The name of an app" }),
  spreadsheet: msg`Spreadsheet`,
  text: msg`Text file`,
  "daily-notes": msg`Daily notes`,
} satisfies Record<ImportSource, unknown>;

/** A title between the file's kind and its period. */
export function Headline({ diary, title }: { diary: ImportedDiary; title: string }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { source, days, questions } = diary;
  const [firstDate, lastDate] = [days[0], days.at(-1)].map((day) => day && labels.date(day.date));
  const areDatesOpen = questions.open.some((part) => part === "date" || part === "dateOrder");
  return (
    <View style={styles.lines}>
      <AppText face="eyebrow">{t(SOURCE_NAMES[source])}</AppText>
      <AppText face="sentence" role="heading" aria-level={2}>
        {title}
      </AppText>
      {firstDate && lastDate && !areDatesOpen && (
        <AppText face="small" tone="quiet">
          {days.length > 1 ? t`${firstDate} to ${lastDate}` : firstDate}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs, marginBottom: SPACE.lg } });
