export const TOP_SCORE = 100;

/** Where the thumb rests on a day without a score. */
export const RESTING_SCORE = 50;

export interface ScoreSliderProps {
  score: number | null;
  /** The score, or the value under the finger while sliding. */
  shown: number | null;
  onSlide: (value: number) => void;
  onRelease: (value: number) => void;
}

export function spokenScore(score: number | null): string {
  return score === null ? "Not scored" : `${score} out of ${TOP_SCORE}`;
}
