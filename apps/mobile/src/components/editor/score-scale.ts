import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const TOP_SCORE = 100;

/** Where a key or a screen reader starts on a day without a score. */
export const MIDDLE_SCORE = 50;

export const KNOB = 24;

export interface ScoreSliderProps {
  /** The score, or the value under the finger while sliding. */
  shown: number | null;
  /** Null when the slide is over, also if it was cancelled. */
  onSlide: (value: number | null) => void;
  onRelease: (value: number) => void;
}

export function spokenScore(score: number | null): MessageDescriptor {
  return score === null ? msg`Not scored` : msg`${score} out of ${TOP_SCORE}`;
}

/** The score under a finger that is `x` points into a slider. */
export function scoreAt(x: number, width: number): number {
  return Math.round(Math.max(0, Math.min(1, (x - KNOB / 2) / (width - KNOB))) * TOP_SCORE);
}
