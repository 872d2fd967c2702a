import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useLabels } from "@/hooks/useLabels";
import type { ImportPlan } from "@/lib/import/import-plan";
import { SPACE, themed } from "@/theme";

import { ColumnQuestions } from "./ColumnQuestions";
import { DateOrderQuestion, MoodQuestions, type QuestionProps, Switches } from "./ImportQuestions";
import { SampleDays } from "./SampleDays";
import { tally } from "./tally";
import { useWords } from "./useWords";

/** What importing a file would do, and the ways to change that. */
export const ImportPreview = memo(function ImportPreview(props: QuestionProps): ReactNode {
  const { t } = useLingui();
  const { plan } = props;
  return (
    <View style={useStyles().preview}>
      <ColumnQuestions {...props} />
      <DateOrderQuestion {...props} />
      {plan.diary.questions.open.length === 0 && (
        <>
          {!plan.hasChanges && <AppText>{t`There is nothing new in this file.`}</AppText>}
          <Tally plan={plan} />
          <Switches {...props} />
          <MoodQuestions {...props} />
          <SampleDays title={t`How it will read`} merge={plan.merge} />
        </>
      )}
    </View>
  );
});

function Tally({ plan }: { plan: ImportPlan }): ReactNode {
  const say = useWords();
  const styles = useStyles();
  const labels = useLabels();
  return (
    <Card style={styles.card}>
      {tally(plan, labels, say).map(({ label, details, count }, index) => (
        <View key={label.id} accessible style={[styles.row, index > 0 && styles.ruled]}>
          <View style={styles.name}>
            <AppText>{say(label)}</AppText>
            {details.map((detail, place) => (
              <AppText key={place} face="small" tone="quiet">
                {say(detail)}
              </AppText>
            ))}
          </View>
          {count !== undefined && <AppText tone="quiet">{labels.number(count)}</AppText>}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  preview: { gap: SPACE.lg },
  card: { paddingVertical: SPACE.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  name: { flex: 1 },
}));
