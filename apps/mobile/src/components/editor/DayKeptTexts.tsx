import { type DiaryDate, judgeSentence, type KeptText } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { LinkButton } from "@/components/ui/Buttons";
import { Unfold } from "@/components/ui/Unfold";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { keptBesideFields } from "@/lib/editing/fields";
import { SPACE } from "@/theme";

import { KeptTextBlock } from "./KeptTextBlock";

interface DayKeptTextsProps {
  date: DiaryDate;
  onContinue: (kept: KeptText) => void;
}

const fitsField = ({ kind, text }: KeptText): boolean =>
  kind !== "task" && judgeSentence(text).kind !== "too-long";

export function DayKeptTexts({ date, onContinue }: DayKeptTextsProps): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const texts = useDiaryState(useShallow((state) => keptBesideFields(state, date)));
  // A text that has gone keeps its place, so that it can fold away, and unfold again on Undo.
  const [ids, setIds] = useState<string[]>([]);
  const added = texts.map(({ id }) => id).filter((id) => !ids.includes(id));
  if (added.length > 0) setIds([...ids, ...added]);

  return ids.map((id) => {
    const kept = texts.find((each) => each.id === id);
    return (
      <Unfold key={id}>
        {kept && (
          <View style={{ paddingTop: SPACE.gutter }}>
            <KeptTextBlock date={date} kept={kept}>
              {fitsField(kept) && (
                <LinkButton
                  strong
                  testID="kept-continue"
                  label={kept.kind === "unfinished" ? t`Continue` : t`Use this`}
                  onPress={() => onContinue(kept)}
                />
              )}
              <LinkButton
                testID="kept-discard"
                label={t`Discard`}
                onPress={() => diary.days.discardKept(date, kept)}
              />
            </KeptTextBlock>
          </View>
        )}
      </Unfold>
    );
  });
}
