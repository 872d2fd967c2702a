import type { CSSProperties, ReactNode } from "react";

import { THUMB, usePalette } from "@/theme";

import { RESTING_SCORE, type ScoreSliderProps, spokenScore, TOP_SCORE } from "./score-scale";

/** The community slider has no keys or spoken value in a browser. `public/index.html` draws this one's parts. */
export function ScoreSlider({ shown, onSlide, onRelease }: ScoreSliderProps): ReactNode {
  const palette = usePalette();
  const look = {
    "--track": `linear-gradient(to right, ${palette.ink} ${shown ?? 0}%, ${palette.hairline} 0)`,
    "--thumb": shown === null ? palette.paper : palette.ink,
    "--rim": shown === null ? palette.quiet : palette.ink,
  } as CSSProperties;

  return (
    <input
      type="range"
      data-testid="score-slider"
      aria-label="Day score"
      aria-valuetext={spokenScore(shown)}
      max={TOP_SCORE}
      value={shown ?? RESTING_SCORE}
      onChange={(event) => onSlide(event.currentTarget.valueAsNumber)}
      // A tap on the resting thumb changes nothing, yet it is a score.
      onPointerUp={(event) => onRelease(event.currentTarget.valueAsNumber)}
      // React's onChange is the browser's "input"; the browser's "change" is the release.
      ref={(input) => {
        if (input) input.onchange = () => onRelease(input.valueAsNumber);
      }}
      style={{ flex: 1, minWidth: 0, height: THUMB, ...look }}
    />
  );
}
