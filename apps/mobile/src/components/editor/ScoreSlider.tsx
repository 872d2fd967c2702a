import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { adjustable } from "@/components/ui/adjustable";
import { THUMB } from "@/theme";

import { MIDDLE_SCORE, scoreAt, type ScoreSliderProps, spokenScore, TOP_SCORE } from "./score-scale";

const SLOP = 6;

/**
 * Takes touches over the track. The systems' own sliders report a cancelled drag as a release,
 * so scrolling past one would overwrite the score.
 */
export function ScoreSlider({ shown, onSlide, onRelease }: ScoreSliderProps): ReactNode {
  const { t } = useLingui();
  const [width, setWidth] = useState(0);
  const release = ({ x }: { x: number }, lifted: boolean): void => {
    if (lifted) onRelease(scoreAt(x, width));
  };
  const slide = Gesture.Pan()
    .withTestId("score-slide")
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ x }) => onSlide(scoreAt(x, width)))
    .onEnd(release)
    .onFinalize(() => onSlide(null));
  const tap = Gesture.Tap()
    .withTestId("score-tap")
    .runOnJS(true)
    .maxDistance(SLOP * 2)
    .onEnd(release);

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)}>
      <View
        testID="score-slider"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: THUMB }}
        {...adjustable({
          label: t`Day score`,
          value: shown ?? MIDDLE_SCORE,
          max: TOP_SCORE,
          valueText: t(spokenScore(shown)),
          onChange: onRelease,
        })}
      />
    </GestureDetector>
  );
}
