import type { Language } from "@diary/core";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

const onWeb = Platform.OS === "web";
const family = (name: keyof typeof FONT_FILES): TextStyle => ({
  fontFamily: onWeb ? `${name}, sans-serif` : name,
});

export const WEIGHTS = {
  regular: family("Inter_400Regular"),
  strong: family("Inter_600SemiBold"),
};

type Weight = keyof typeof WEIGHTS;

interface Face {
  style: TextStyle;
  weight: Weight;
  /** The most that the system's text size may enlarge it. */
  maxScale: number;
}

/** A phone scales points by itself. A browser's text size setting scales only rem. */
function scaled(points: number, maxScale: number): number {
  return onWeb ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number) : points;
}

function face(size: number, line: number, weight: Weight, maxScale = 3, style?: TextStyle): Face {
  return {
    style: {
      fontSize: scaled(size, maxScale),
      lineHeight: scaled(line, maxScale),
      ...WEIGHTS[weight],
      ...style,
    },
    weight,
    maxScale,
  };
}

const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const FACES = {
  sentence: face(28, 38, "regular", 1.5, { letterSpacing: -0.3 }),
  title: face(26, 32, "strong", 1.5, { letterSpacing: -0.5 }),
  smallTitle: face(20, 26, "strong", 1.5, { letterSpacing: -0.3 }),
  display: face(36, 44, "strong", 1.5, { ...tabular, letterSpacing: -0.8 }),
  quote: face(20, 28, "regular", 2),
  body: face(16, 22, "regular"),
  small: face(13, 18, "regular"),
  eyebrow: face(11, 16, "strong", 3, { letterSpacing: 0.7, textTransform: "uppercase" }),
  // These sit in fixed columns (tabs, chart axes, calendar days, months), which cannot grow with the text.
  label: face(11, 14, "regular", 1.3),
  choice: face(14, 20, "regular", 1.2),
  numeral: face(16, 22, "regular", 1.4, tabular),
};

/**
 * Inter lacks these scripts, and a phone fills in with the glyph forms of its own language. iOS lets the app name
 * the right font. Android does not, and a browser goes by the page's language.
 */
const IOS_FONTS: Partial<Record<Language, string>> = {
  ja: "Hiragino Sans",
  "zh-Hans": "PingFang SC",
  "zh-Hant": "PingFang TC",
  ko: "Apple SD Gothic Neo",
};
const FONT_WEIGHTS = { regular: "400", strong: "600" } as const;

/** What Japanese, Chinese and Korean change in a face. Its spacing and capitals are for alphabets. */
export function scriptStyle(language: string, weight: Weight): TextStyle | undefined {
  const fontFamily = IOS_FONTS[language as Language];
  if (!fontFamily) return undefined;
  return {
    letterSpacing: 0,
    textTransform: "none",
    // Inter's weight is in its name, which says nothing to the font that fills in.
    fontWeight: FONT_WEIGHTS[weight],
    ...Platform.select<object>({
      ios: { fontFamily },
      android: { fontFamily: "sans-serif" },
      web: { fontSynthesis: "none" },
    }),
    ...(onWeb && { lineBreak: "strict" }),
    ...(onWeb && language === "ko" && { wordBreak: "keep-all" }),
  };
}
