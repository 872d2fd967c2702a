import type { DaySummaries, DiaryDate } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DayRow, SentenceLine } from "@/components/ui/DayRow";
import { useLabels } from "@/hooks/useLabels";
import { useSentences } from "@/hooks/useSentences";

interface BestDaysProps {
  title: string;
  testID: string;
  days: DaySummaries;
  /** A date of the period on screen, whose year goes without saying. */
  seenFrom: DiaryDate;
  onOpen: (date: DiaryDate) => void;
}

/** A few days under a title, with their scores and sentences. Nothing, if there are none. */
export function BestDays({ title, testID, days, seenFrom, onOpen }: BestDaysProps): ReactNode {
  const labels = useLabels();
  const sentences = useSentences(days.map(({ date }) => date));
  if (days.length === 0) return null;
  return (
    <View testID={testID}>
      <AppText weight="strong" role="heading" aria-level={2}>
        {title}
      </AppText>
      {days.map(({ date, score }) => (
        <DayRow key={date} label={labels.fullDate(date, seenFrom)} score={score} onPress={() => onOpen(date)}>
          <SentenceLine sentence={sentences[date]} />
        </DayRow>
      ))}
    </View>
  );
}
