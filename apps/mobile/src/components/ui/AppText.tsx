import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { FACES, usePalette, WEIGHTS } from "@/theme";

interface AppTextProps extends TextProps {
  face?: keyof typeof FACES;
  weight?: keyof typeof WEIGHTS;
  tone?: "ink" | "quiet" | "paper" | "limit";
}

/** All text in the app. */
export function AppText({ face = "body", weight, tone, style, ...rest }: AppTextProps): ReactNode {
  const color = usePalette()[tone ?? (face === "eyebrow" ? "quiet" : "ink")];
  return (
    <Text
      maxFontSizeMultiplier={FACES[face].maxScale}
      style={[FACES[face].style, weight && WEIGHTS[weight], { color }, style]}
      {...rest}
    />
  );
}
