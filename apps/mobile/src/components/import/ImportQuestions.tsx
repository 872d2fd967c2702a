import { type Answers, MOOD_SCORES, type Questions, SCORE_SCALES } from "@diary/core/import";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Segments } from "@/components/ui/Segments";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { Toggle } from "@/components/ui/Toggle";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

const ORDERS = { day: "Day first", month: "Month first", year: "Year first" };
const ACTIVITIES = "Add activities as tasks";

export interface Answering {
  answers: Answers;
  onAnswer: (change: Answers) => void;
}

type QuestionProps = Answering & { questions: Questions };

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText face="eyebrow" role="heading" aria-level={3}>
        {title}
      </AppText>
      <View>{children}</View>
    </View>
  );
}

export function DateOrderQuestion({ questions, answers, onAnswer }: QuestionProps): ReactNode {
  const labels = useLabels();
  if (!questions.dateOrder) return null;
  const { example, readings } = questions.dateOrder;
  const dates = readings.flatMap(({ date }) => (date ? labels.date(date) : []));
  return (
    <Section title="Day or month first?">
      <AppText style={styles.question}>
        {dates.length > 1
          ? `“${example}” could be ${dates.join(" or ")}.`
          : "This file writes its dates both ways."}
      </AppText>
      <Segments
        compact
        label="Order of dates"
        options={readings.map(({ order }) => ({ value: order, label: ORDERS[order] }))}
        value={answers.dateOrder}
        onChange={(dateOrder) => onAnswer({ dateOrder })}
      />
    </Section>
  );
}

export function OtherQuestions({ questions, answers, onAnswer }: QuestionProps): ReactNode {
  const { moods = [], scoreScale, hasActivities } = questions;

  function place(mood: string, score: number): void {
    const placed = new Map(answers.moods);
    // Tapping its place again takes a mood out of it.
    if (placed.get(mood) === score) placed.delete(mood);
    else placed.set(mood, score);
    onAnswer({ moods: placed });
  }

  return (
    <>
      {hasActivities && (
        <View style={styles.switchRow}>
          <AppText style={styles.shrinks}>{ACTIVITIES}</AppText>
          <Toggle
            label={ACTIVITIES}
            value={!answers.withoutActivities}
            onChange={(isOn) => onAnswer({ withoutActivities: !isOn })}
          />
        </View>
      )}
      {scoreScale !== undefined && (
        <NumberChoice
          label="Scores are out of"
          numbers={SCORE_SCALES}
          value={answers.scoreScale ?? scoreScale}
          onChange={(scale) => onAnswer({ scoreScale: scale })}
        />
      )}
      {moods.length > 0 && (
        <Section title="Place your own moods">
          {moods.map((mood) => (
            <NumberChoice
              key={mood}
              label={mood}
              numbers={MOOD_SCORES}
              value={answers.moods?.get(mood)}
              onChange={(score) => place(mood, score)}
            />
          ))}
          <AppText face="small" tone="quiet">
            A mood without a place gives no score.
          </AppText>
        </Section>
      )}
    </>
  );
}

interface NumberChoiceProps {
  label: string;
  numbers: readonly number[];
  value: number | undefined;
  onChange: (value: number) => void;
}

function NumberChoice({ numbers, ...rest }: NumberChoiceProps): ReactNode {
  const labels = useLabels();
  return (
    <SpaceBetween style={styles.question}>
      <AppText style={styles.shrinks}>{rest.label}</AppText>
      <Segments
        compact
        options={numbers.map((value) => ({ value, label: labels.number(value) }))}
        {...rest}
      />
    </SpaceBetween>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.sm },
  question: { marginBottom: SPACE.sm },
  switchRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.md },
  shrinks: { flexShrink: 1 },
});
