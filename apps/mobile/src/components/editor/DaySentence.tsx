import type { DiaryDate } from "@diary/core";
import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import { useDiary } from "@/hooks/useDiary";

import { DayKeptTexts } from "./DayKeptTexts";
import { SentenceField } from "./SentenceField";

export function DaySentence({ date, isTab }: { date: DiaryDate; isTab: boolean }): ReactNode {
  const { sentences } = useDiary();
  const input = useRef<TextInput>(null);
  return (
    <>
      <SentenceField date={date} isTab={isTab} input={input} />
      <DayKeptTexts
        date={date}
        onContinue={(kept) => {
          sentences.continueKept(date, kept);
          input.current?.focus();
        }}
      />
    </>
  );
}
