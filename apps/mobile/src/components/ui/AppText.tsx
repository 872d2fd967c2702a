import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { FACES, themed, WEIGHTS } from "@/theme";
import { scriptStyle } from "@/theme/faces";

interface AppTextProps extends TextProps {
  face?: keyof typeof FACES;
  weight?: keyof typeof WEIGHTS;
  tone?: "ink" | "quiet" | "paper" | "limit";
}

/** All text in the app. */
export function AppText({ face = "body", weight, tone, style, ...rest }: AppTextProps): ReactNode {
  const color = useTones()[tone ?? (face === "eyebrow" ? "quiet" : "ink")];
  const script = scriptStyle(useLingui().i18n.locale, weight ?? FACES[face].weight);
  return (
    <Text
      maxFontSizeMultiplier={FACES[face].maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[faces[face], weight && weights[weight], script, color, style]}
      {...rest}
    />
  );
}

// In a browser, a sheet's styles are worked out once, and any other for each text.
const faces = StyleSheet.create(
  Object.fromEntries(Object.entries(FACES).map(([name, { style }]) => [name, style])),
);
const weights = StyleSheet.create(WEIGHTS);
const useTones = themed(({ ink, quiet, paper, limit }) => ({
  ink: { color: ink },
  quiet: { color: quiet },
  paper: { color: paper },
  limit: { color: limit },
}));
