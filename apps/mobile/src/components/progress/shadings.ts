import { type DaySummary, type Labels, levelOf, scoreShade, type YearGrid } from "@diary/core";
import type { MessageDescriptor } from "@lingui/core";
import { msg, ph, plural } from "@lingui/core/macro";

import { SPOKEN_LEVELS } from "@/components/ui/level-names";

/** What the grid's shades stand for. Shade 0 is blank. */
export interface Shading {
  name: MessageDescriptor;
  tones: "levels" | "scores";
  shadeOf: (entry: DaySummary) => number;
  /** The period's one figure. */
  figure: (grid: YearGrid, labels: Labels) => MessageDescriptor;
  speak: (entry: DaySummary | undefined) => MessageDescriptor;
}

export const BY_WRITING: Shading = {
  name: msg({ message: "Written", comment: "Shades the grid by what was written. One short word." }),
  tones: "levels",
  shadeOf: levelOf,
  figure: ({ daysWritten }) => msg`${plural(daysWritten, { one: "# day written", other: "# days written" })}`,
  speak: (entry) => SPOKEN_LEVELS[levelOf(entry)],
};

export const BY_SCORE: Shading = {
  name: msg({ message: "Score", comment: "A day's score out of 100. One short word." }),
  tones: "scores",
  shadeOf: scoreShade,
  figure: ({ averageScore }, labels) =>
    averageScore === null
      ? msg`No scores`
      : msg`Average score ${ph({ average: labels.number(averageScore, 1) })}`,
  speak: (entry) =>
    entry && entry.score !== null ? msg`score ${ph({ score: entry.score })}` : msg`no score`,
};
