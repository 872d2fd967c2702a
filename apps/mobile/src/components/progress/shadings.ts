import { type DaySummary, type Level, LEVEL_NAMES, levelOf, SCORE_BANDS, scoreShade } from "@diary/core";
import { i18n } from "@lingui/core";

import { SPOKEN_LEVELS } from "@/components/ui/level-names";

/** What the grid's four shades stand for. */
export interface Shading {
  shadeOf: (entry: DaySummary) => Level;
  legend: readonly string[];
  speak: (entry: DaySummary | undefined) => string;
}

export const BY_WRITING: Shading = {
  shadeOf: levelOf,
  legend: LEVEL_NAMES,
  speak: (entry) => i18n._(SPOKEN_LEVELS[levelOf(entry)]),
};

export const BY_SCORE: Shading = {
  shadeOf: scoreShade,
  legend: ["No score", ...SCORE_BANDS.map((band) => band.join("–"))],
  speak: (entry) => (entry && entry.score !== null ? `score ${entry.score}` : "no score"),
};
