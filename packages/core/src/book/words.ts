import type { Labels } from "../calendar/labels";
import type { DiaryYear } from "../calendar/months";
import type { YearGrid } from "../stats/grid";

/** All that the book says besides the diarist's words, as plain text. */
export interface BookWords {
  labels: Labels;
  name: string;
  /** "301 days written · average score 68.4" */
  figures(grid: YearGrid): string;
  /** For a screen reader. */
  gridLabel(year: DiaryYear): string;
  /** The legend of the levels 0 to 3. */
  levels: readonly string[];
  /** Explains the number beside a day. */
  scoreNote: string;
}
