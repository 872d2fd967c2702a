import type { Answers } from "@diary/core/import";
import { MOOD_SCORES } from "@diary/core/import-limits";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Segments } from "@/components/ui/Segments";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { Toggle } from "@/components/ui/Toggle";
import { useLabels } from "@/hooks/useLabels";
import type { ImportPlan } from "@/lib/import/import-plan";
import { SPACE } from "@/theme";

import { Section } from "./Section";
import { shortened } from "./tally";

const ORDERS = { day: msg`Day first`, month: msg`Month first`, year: msg`Year first` };

export interface QuestionProps {
  plan: ImportPlan;
  answers: Answers;
  onAnswer: (change: Answers) => void;
}

export function DateOrderQuestion({ plan, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const question = plan.diary.questions.dateOrder;
  if (!question) return null;
  const { example, readings } = question;
  const [date, otherDate] = new Set(readings.flatMap((each) => (each.date ? labels.date(each.date) : [])));
  return (
    <Section title={t`Day or month first?`}>
      <AppText style={styles.question}>
        {date && otherDate
          ? t`“${example}” could be ${date} or ${otherDate}.`
          : t`This file writes its dates both ways.`}
      </AppText>
      <Segments
        compact
        label={t`Order of dates`}
        options={readings.map(({ order }) => ({ value: order, label: t(ORDERS[order]) }))}
        value={answers.dateOrder}
        onChange={(dateOrder) => onAnswer({ dateOrder })}
      />
    </Section>
  );
}

export function Switches({ plan, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {plan.diary.questions.hasActivities && (
        <LabelledToggle
          label={t`Add activities as tasks`}
          value={!answers.withoutActivities}
          onChange={(isOn) => onAnswer({ withoutActivities: !isOn })}
        />
      )}
      {plan.offersSettings && (
        <LabelledToggle
          label={t`Restore reminders and settings`}
          value={answers.withSettings ?? plan.takesSettings}
          onChange={(withSettings) => onAnswer({ withSettings })}
        />
      )}
    </>
  );
}

function LabelledToggle(props: ComponentProps<typeof Toggle>): ReactNode {
  return (
    <View style={styles.switchRow}>
      <AppText style={styles.shrinks}>{props.label}</AppText>
      <Toggle {...props} />
    </View>
  );
}

export function MoodQuestions({ plan, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { moods = [] } = plan.diary.questions;
  if (moods.length === 0) return null;

  function place(mood: string, score: number): void {
    const placed = new Map(answers.moods);
    // Tapping its place again takes a mood out of it.
    if (placed.get(mood) === score) placed.delete(mood);
    else placed.set(mood, score);
    onAnswer({ moods: placed });
  }

  return (
    <Section title={t`Place your own moods`}>
      {moods.map((mood) => (
        <SpaceBetween key={mood} style={styles.question}>
          <AppText style={styles.shrinks}>{shortened(mood)}</AppText>
          <Segments
            compact
            label={shortened(mood)}
            options={MOOD_SCORES.map((value) => ({ value, label: labels.number(value) }))}
            value={answers.moods?.get(mood)}
            onChange={(score) => place(mood, score)}
          />
        </SpaceBetween>
      ))}
      <AppText face="small" tone="quiet">
        {t`A mood without a place gives no score.`}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: SPACE.sm },
  switchRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.md },
  shrinks: { flexShrink: 1 },
});
