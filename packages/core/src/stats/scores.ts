import type { DiaryDate, DiaryMonth } from "../calendar/dates";
import { type DaySummaries, type DaySummary, summariesInMonth, summariesUpTo } from "./summaries";

type Scored = Pick<DaySummary, "score">;

/** The lowest score of each of the grid's five shades. */
const SHADE_STARTS = [0, 25, 50, 70, 85];

const BEST_DAYS = 3;
/** With fewer scored days than these, "best" and "usually" would mean little. */
const FEWEST_TO_RANK = 10;
const FEWEST_TO_COMPARE = 5;

/** A day's shade in the grid by score: 1 to 5, or 0 without a score. */
export function scoreShade({ score }: Scored): number {
  return SHADE_STARTS.filter((lowest) => score !== null && score >= lowest).length;
}

/** The mean of the scored days to one decimal place; null when there are fewer than `fewest`. */
export function averageScoreOf(days: readonly Scored[], fewest = 1): number | null {
  let count = 0;
  let total = 0;
  for (const { score } of days) {
    if (score === null) continue;
    count++;
    total += score;
  }
  return count >= fewest ? Math.round((total * 10) / count) / 10 : null;
}

/** The average of some days beside the whole diary's. */
export function compareScores(
  days: readonly Scored[],
  summaries: DaySummaries,
): { average: number; usual: number } | null {
  const average = averageScoreOf(days, FEWEST_TO_COMPARE);
  return average === null ? null : { average, usual: averageScoreOf(summaries) ?? average };
}

/** The days with a sentence and a score: the highest first, and among equals the newest. */
function ranked(entries: DaySummaries): DaySummary[] {
  return entries
    .filter(({ hasSentence, score }) => hasSentence && score !== null)
    .sort((a, b) => Number(b.score) - Number(a.score) || (a.date < b.date ? 1 : -1));
}

export function bestDaysOf(entries: DaySummaries): DaySummary[] {
  const scored = entries.filter(({ score }) => score !== null);
  return scored.length >= FEWEST_TO_RANK ? ranked(scored).slice(0, BEST_DAYS) : [];
}

/** A month's average and best day, up to today. */
export function monthScores(
  summaries: DaySummaries,
  today: DiaryDate,
  month: DiaryMonth,
): { average: number | null; best: DaySummary | undefined } {
  const entries = summariesUpTo(summariesInMonth(summaries, month), today);
  return { average: averageScoreOf(entries), best: ranked(entries)[0] };
}
