import type { BookWords } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";

import { useLabels } from "@/hooks/useLabels";

export function useBookWords(): BookWords {
  const { t } = useLingui();
  const labels = useLabels();
  return {
    labels,
    name: t`One Sentence Diary`,
    figures({ daysWritten, averageScore }) {
      if (averageScore === null)
        return t`${plural(daysWritten, { one: "# day written", other: "# days written" })}`;
      const average = labels.number(averageScore, 1);
      return t`${plural(daysWritten, { one: "# day written", other: "# days written" })} · average score ${average}`;
    },
    gridLabel: (year) => t`The days of ${year}`,
    levels: [t`No entry`, t`Only a score or tasks`, t`A sentence`, t`Sentence, score and tasks`],
    scoreNote: t`The number beside a day is its score out of 100.`,
  };
}
