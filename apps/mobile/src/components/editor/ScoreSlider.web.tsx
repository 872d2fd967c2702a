import { useLingui } from "@lingui/react/macro";
import { type PointerEvent, type ReactNode, useRef } from "react";

import { THUMB } from "@/theme";

import { MIDDLE_SCORE, scoreAt, type ScoreSliderProps, spokenScore, TOP_SCORE } from "./score-scale";

function scoreUnder({ clientX, currentTarget }: PointerEvent): number {
  const { left, width } = currentTarget.getBoundingClientRect();
  return scoreAt(clientX - left, width);
}

/** An unseen range input over the track, which brings keys and a spoken value. */
export function ScoreSlider({ shown, onSlide, onRelease }: ScoreSliderProps): ReactNode {
  const { t } = useLingui();
  const isSliding = useRef(false);
  // The input goes on changing under a finger that the browser has taken for scrolling.
  const isTouched = useRef(false);

  return (
    <input
      type="range"
      data-testid="score-slider"
      aria-label={t`Day score`}
      aria-valuetext={t(spokenScore(shown))}
      max={TOP_SCORE}
      value={shown ?? MIDDLE_SCORE}
      onChange={(event) =>
        isSliding.current || isTouched.current || onRelease(event.currentTarget.valueAsNumber)
      }
      onTouchStart={() => (isTouched.current = true)}
      onTouchEnd={() => setTimeout(() => (isTouched.current = false))}
      onTouchCancel={() => (isTouched.current = false)}
      onPointerDown={(event) => (isSliding.current = event.button === 0)}
      onPointerMove={(event) => isSliding.current && onSlide(scoreUnder(event))}
      onPointerUp={(event) => {
        if (isSliding.current) onRelease(scoreUnder(event));
        isSliding.current = false;
        onSlide(null);
      }}
      onPointerCancel={() => {
        isSliding.current = false;
        onSlide(null);
      }}
      style={{ height: THUMB, touchAction: "pan-y" }}
    />
  );
}
