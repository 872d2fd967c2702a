export type Scheme = "light" | "dark";

export interface Palette {
  scheme: Scheme;
  paper: string;
  card: string;
  ink: string;
  quiet: string;
  hairline: string;
  levels: readonly [string, string, string, string];
  /** No score, then the five shades of the grid by score. */
  scores: readonly string[];
  /** The counter at its limit: the app's only hue. */
  limit: string;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    scheme: "light",
    paper: "#FAFAFA",
    card: "#FFFFFF",
    ink: "#18181B",
    quiet: "#71717A",
    hairline: "#E4E4E7",
    levels: ["#E4E4E7", "#B4B4BB", "#71717A", "#18181B"],
    scores: ["#E4E4E7", "#C2C2C8", "#9B9BA4", "#71717A", "#47474F", "#18181B"],
    limit: "#DC2626",
  },
  dark: {
    scheme: "dark",
    paper: "#09090B",
    card: "#18181B",
    ink: "#FAFAFA",
    quiet: "#A1A1AA",
    hairline: "#27272A",
    levels: ["#27272A", "#52525B", "#A1A1AA", "#FAFAFA"],
    scores: ["#27272A", "#47474F", "#6E6E77", "#9B9BA4", "#C9C9CF", "#FAFAFA"],
    limit: "#F87171",
  },
};
