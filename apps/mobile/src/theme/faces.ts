import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

const onWeb = Platform.OS === "web";
const family = (name: keyof typeof FONT_FILES): TextStyle => ({
  fontFamily: onWeb ? `${name}, sans-serif` : name,
});

export const WEIGHTS = {
  regular: family("Inter_400Regular"),
  medium: family("Inter_500Medium"),
  strong: family("Inter_600SemiBold"),
};

interface Face {
  style: TextStyle;
  /** The most that the system's text size may enlarge it. */
  maxScale: number;
}

/** A phone scales points by itself. A browser's text size setting scales only rem. */
function scaled(points: number, maxScale: number): number {
  return onWeb ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number) : points;
}

function face(size: number, line: number, style: TextStyle, maxScale = 3): Face {
  return {
    style: { fontSize: scaled(size, maxScale), lineHeight: scaled(line, maxScale), ...style },
    maxScale,
  };
}

const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const FACES = {
  sentence: face(28, 38, { ...WEIGHTS.regular, letterSpacing: -0.3 }, 1.5),
  title: face(26, 32, { ...WEIGHTS.strong, letterSpacing: -0.5 }, 1.5),
  display: face(36, 44, { ...WEIGHTS.strong, ...tabular, letterSpacing: -0.8 }, 1.5),
  quote: face(20, 28, WEIGHTS.regular, 2),
  body: face(16, 22, WEIGHTS.regular),
  small: face(13, 18, WEIGHTS.regular),
  eyebrow: face(11, 16, { ...WEIGHTS.strong, letterSpacing: 0.7, textTransform: "uppercase" }),
  // These sit in fixed columns (tabs, chart axes, calendar days, months), which cannot grow with the text.
  label: face(11, 14, WEIGHTS.regular, 1.3),
  choice: face(14, 20, WEIGHTS.medium, 1.2),
  numeral: face(16, 22, { ...WEIGHTS.regular, ...tabular }, 1.4),
};
