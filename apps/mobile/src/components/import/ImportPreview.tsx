import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { DiaryText } from "@/components/ui/DiaryText";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useLabels } from "@/hooks/useLabels";
import type { ImportPlan } from "@/lib/import/import-plan";
import { SPACE, themed } from "@/theme";

import { type Answering, DateOrderQuestion, OtherQuestions, Section } from "./ImportQuestions";
import { describeRange, tally } from "./tally";
import { SOURCE_NAMES } from "./wording";

const SAMPLE_DAYS = 3;

interface PreviewProps {
  plan: ImportPlan;
  areDatesOpen: boolean;
}

export function PreviewHeadline({ plan, areDatesOpen }: PreviewProps): ReactNode {
  const labels = useLabels();
  const { source, days } = plan.diary;
  return (
    <View style={useStyles().lines}>
      <AppText face="eyebrow">{SOURCE_NAMES[source]}</AppText>
      <AppText face="sentence" role="heading" aria-level={2}>
        {labels.counted(days.length, "day")}
      </AppText>
      {days.length > 0 && !areDatesOpen && (
        <AppText face="small" tone="quiet">
          {describeRange(days, labels)}
        </AppText>
      )}
    </View>
  );
}

/** What importing a file would do. */
export const ImportPreview = memo(function ImportPreview({
  plan,
  areDatesOpen,
  ...answering
}: PreviewProps & Answering): ReactNode {
  const { questions } = plan.diary;
  return (
    <View style={useStyles().preview}>
      <DateOrderQuestion questions={questions} {...answering} />
      {!areDatesOpen && (
        <>
          {!plan.hasChanges && <AppText>There is nothing new in this file.</AppText>}
          <Tally plan={plan} />
          <OtherQuestions questions={questions} {...answering} />
          <SampleDays plan={plan} />
        </>
      )}
    </View>
  );
});

function Tally({ plan }: { plan: ImportPlan }): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  return (
    <Card style={styles.card}>
      {tally(plan, labels).map(({ label, details, count }, index) => (
        <View key={label} accessible style={[styles.row, styles.beside, index > 0 && styles.ruled]}>
          <View style={styles.name}>
            <AppText>{label}</AppText>
            {details.map((detail) => (
              <AppText key={detail} face="small" tone="quiet">
                {detail}
              </AppText>
            ))}
          </View>
          {count !== undefined && <AppText tone="quiet">{labels.number(count)}</AppText>}
        </View>
      ))}
    </Card>
  );
}

/** The latest days that the import writes, with a sentence if any has one. */
function SampleDays({ plan: { merge } }: { plan: ImportPlan }): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const written = merge.dayEntries.filter(({ sentence }) => sentence !== null);
  const days = (written.length > 0 ? written : merge.dayEntries).slice(-SAMPLE_DAYS).reverse();
  if (days.length === 0) return null;
  return (
    <Section title="How it will read">
      {days.map(({ date, sentence, score, taskCount }, index) => (
        <View key={date} style={[styles.row, styles.lines, index > 0 && styles.ruled]}>
          <SpaceBetween>
            <AppText face="small" tone="quiet">
              {labels.date(date) + (taskCount > 0 ? ` · ${labels.counted(taskCount, "task")}` : "")}
            </AppText>
            {score !== null && <ScoreChip score={score} />}
          </SpaceBetween>
          {sentence !== null && <DiaryText text={sentence} />}
        </View>
      ))}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  preview: { gap: SPACE.lg, marginTop: SPACE.lg },
  lines: { gap: SPACE.xs },
  card: { paddingVertical: SPACE.xs },
  row: { paddingVertical: SPACE.md },
  beside: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  name: { flex: 1 },
}));
