import type { Answers, ColumnChoice } from "@diary/core/import";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

import { type ListOption, OptionRow } from "./OptionRow";
import { Section } from "./Section";
import type { QuestionProps } from "./ImportQuestions";
import { nameColumn, shortened } from "./tally";
import { useWords } from "./useWords";

/** Which of a table's columns are the date, the text and the score, and what the score is out of. */
export function ColumnQuestions({ plan, onAnswer }: QuestionProps): ReactNode {
  const { t } = useLingui();
  const say = useWords();
  const labels = useLabels();
  const { table, scoreRange, open } = plan.diary.questions;
  if (!table) return null;

  const option = (part: keyof Answers, value: unknown, isChosen: boolean): Omit<ListOption, "label"> => ({
    isChosen: isChosen && !open.includes(part),
    choose: () => onAnswer({ [part]: value }),
  });
  const columnsFor = (part: keyof ColumnChoice): ListOption[] =>
    table.columns.map((column) => ({
      label: say(nameColumn(column)),
      detail: shortened(column.example),
      ...option(part, column.index, table.chosen[part] === column.index),
    }));
  const orNone = (part: keyof ColumnChoice): ListOption[] => [
    ...columnsFor(part),
    {
      label: t({ message: "None", context: "No column" }),
      ...option(part, null, table.chosen[part] === null),
    },
  ];
  const ranges = scoreRange?.options.map((range): ListOption => {
    const [worst, best] = [labels.number(range.min), labels.number(range.max)];
    const isChosen = range.min === scoreRange.chosen.min && range.max === scoreRange.chosen.max;
    return { label: t`${worst} to ${best}`, ...option("scoreRange", range, isChosen) };
  });

  return (
    <Section title={t`Columns`}>
      <Card style={styles.card}>
        <OptionRow
          testID="import-column-date"
          label={t`Date`}
          question={t`Which column is the date?`}
          options={columnsFor("date")}
        />
        <OptionRow
          testID="import-column-text"
          label={t`Text`}
          question={t`Which column is the text?`}
          options={orNone("text")}
        />
        <OptionRow
          testID="import-column-score"
          label={t`Score`}
          question={t`Which column is the score?`}
          options={orNone("score")}
        />
        {ranges && (
          <OptionRow
            testID="import-score-range"
            label={t`Score range`}
            question={t`What are the lowest and highest possible scores?`}
            options={ranges}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
