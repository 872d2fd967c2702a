import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { FACES, usePalette, WEIGHTS } from "@/theme";
import { scriptStyle } from "@/theme/faces";

interface AppTextProps extends TextProps {
  face?: keyof typeof FACES;
  weight?: keyof typeof WEIGHTS;
  tone?: "ink" | "quiet" | "paper" | "limit";
}

/** All text in the app. */
export function AppText({ face = "body", weight, tone, style, ...rest }: AppTextProps): ReactNode {
  const color = usePalette()[tone ?? (face === "eyebrow" ? "quiet" : "ink")];
  const script = scriptStyle(useLingui().i18n.locale, weight ?? FACES[face].weight);
  return (
    <Text
      maxFontSizeMultiplier={FACES[face].maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[FACES[face].style, weight && WEIGHTS[weight], script, { color }, style]}
      {...rest}
    />
  );
}
