import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { View } from "react-native";

import { adjustable } from "@/components/ui/adjustable";
import { THUMB, usePalette } from "@/theme";

import { RESTING_SCORE, type ScoreSliderProps, spokenScore, TOP_SCORE } from "./score-scale";

export function ScoreSlider({ score, shown, onSlide, onRelease }: ScoreSliderProps): ReactNode {
  const palette = usePalette();
  const value = score ?? RESTING_SCORE;
  return (
    // The native slider reports no release when a screen reader moves it, so the wrapper takes those steps.
    <View
      style={{ flex: 1 }}
      {...adjustable({
        label: "Day score",
        value,
        max: TOP_SCORE,
        valueText: spokenScore(score),
        onChange: onRelease,
      })}
    >
      <Slider
        testID="score-slider"
        importantForAccessibility="no-hide-descendants"
        minimumValue={0}
        maximumValue={TOP_SCORE}
        step={1}
        value={value}
        tapToSeek
        onValueChange={onSlide}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={shown === null ? palette.hairline : palette.ink}
        maximumTrackTintColor={palette.hairline}
        thumbTintColor={shown === null ? palette.levels[1] : palette.ink}
        style={{ height: THUMB }}
      />
    </View>
  );
}
