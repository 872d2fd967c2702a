import {
  type DiaryDate,
  holdsWords,
  isUnfinished,
  sentenceFromKept,
  shiftDate,
  startOfText,
  withCapital,
} from "@diary/core";
import { ph } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { NoticeLine } from "@/components/ui/NoticeLine";
import { Press } from "@/components/ui/Press";
import { verbatim } from "@/components/ui/wording";
import { useStoredDay } from "@/hooks/useDay";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

/** A past day's unsaved text as one tap would save it. The words themselves open that day. */
export function UnsavedNotice({ date }: { date: DiaryDate }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const goTo = useGoTo();
  const { sentences } = useDiary();
  const today = useDiaryState((state) => state.today);
  const stored = useStoredDay(date);
  const unsaved = stored?.kept.filter(isUnfinished).reverse() ?? [];
  const kept = unsaved.find(sentenceFromKept) ?? unsaved[0];
  if (!stored || !kept) return null;

  const rewrite = sentenceFromKept(kept);
  const { sentence } = stored;
  const title =
    date > shiftDate(today, -7)
      ? t`${ph({ weekday: labels.weekday(date) })} isn't saved yet`
      : t`${ph({ date: labels.date(date, today) })} isn't saved yet`;
  const open = (): void => goTo.day(date);
  return (
    <NoticeLine
      actions={
        rewrite ? (
          <LinkButton
            strong
            testID="kept-save"
            label={t`Save`}
            onPress={() => sentences.saveKept(date, kept, rewrite.sentence)}
          />
        ) : (
          <LinkButton strong label={t`Open`} onPress={open} />
        )
      }
    >
      <Press onPress={open}>
        <AppText face="small" tone="quiet">
          {withCapital(title)}
        </AppText>
        <DiaryText
          numberOfLines={rewrite ? undefined : 2}
          text={rewrite?.sentence ?? startOfText(kept.text)}
        />
        {rewrite && sentence && !holdsWords(rewrite.sentence, sentence) && (
          <AppText
            face="small"
            tone="quiet"
          >{t`In place of “${ph({ sentence: verbatim(sentence) })}”`}</AppText>
        )}
      </Press>
    </NoticeLine>
  );
}
