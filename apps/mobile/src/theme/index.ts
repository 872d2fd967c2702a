import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Palette, PALETTES } from "./palettes";

export { FACES, FONT_FILES, WEIGHTS } from "./faces";
export { PALETTES } from "./palettes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, block: 32 } as const;
export const CORNER = { cell: 4, control: 12, card: 16, sheet: 24, round: 999 } as const;
/** For `withTiming`, which Reanimated makes instant under reduce-motion. */
export const EASE = { duration: 200 } as const;
export const PRESSED = { duration: 150, fade: 0.3, shrink: 0.03 } as const;
export const THUMB = 44;
export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 60;
/** A toast of one line, with its margin. */
export const TOAST_HEIGHT = 54;

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet once for each palette that is used, and returns the hook that picks the current one. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Palette["scheme"], Styles>> = {};
  const sheetFor = (palette: Palette): Styles =>
    (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
