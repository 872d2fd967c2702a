import { type DiaryDate, startOfText } from "@diary/core";
import type { Merge, MergedDay } from "@diary/core/import";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DiaryText } from "@/components/ui/DiaryText";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, themed } from "@/theme";

import { Section } from "./Section";

const SAMPLE_DAYS = 3;

/** The first days that the import changes, as they are afterwards. */
export function SampleDays({ title, merge }: { title: string; merge: Merge }): ReactNode {
  const styles = useStyles();
  if (merge.changed.length === 0) return null;
  return (
    <Section title={title}>
      {merge.changed.slice(0, SAMPLE_DAYS).map(({ date, after }, index) => (
        <View key={date} style={[styles.day, index > 0 && styles.ruled]}>
          <SampleDay date={date} day={after} />
        </View>
      ))}
    </Section>
  );
}

function SampleDay({ date, day }: { date: DiaryDate; day: MergedDay }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { sentence, score, kept } = day;
  const tasks = day.tasks.length;
  const counted = tasks > 0 ? [t({ message: plural(tasks, { one: "# task", other: "# tasks" }) })] : [];
  const beside = kept.filter(({ kind }) => kind !== "original" || sentence === null).pop();
  return (
    <>
      <SpaceBetween>
        <AppText face="small" tone="quiet">
          {[labels.date(date), ...counted].join(" · ")}
        </AppText>
        {score !== null && <ScoreChip score={score} />}
      </SpaceBetween>
      {sentence !== null && <DiaryText text={sentence} />}
      {beside && <DiaryText face="small" tone="quiet" numberOfLines={2} text={startOfText(beside.text)} />}
    </>
  );
}

const useStyles = themed((palette) => ({
  day: { gap: SPACE.xs, paddingVertical: SPACE.md },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
}));
