import { MOOD_SCORES } from "./limits";

/** Daylio's default names in English, German, French, Italian and Polish, by level. */
const DEFAULT_MOODS = [
  ["awful", "lausig", "horrible", "malissimo", "okropnie"],
  ["bad", "fugly", "schlecht", "mauvais", "male", "źle"],
  ["meh", "ok", "mouais", "così così", "tak sobie"],
  ["good", "gut", "bien", "bene", "dobrze"],
  ["rad", "super", "alla grande", "wspaniale"],
];

/** More names than this are free text rather than moods, and the rarest go unasked. */
const MOST_ASKED = 50;

export interface MoodNames {
  /** The name's score, which is null while it is unplaced. A blank name has none. */
  scoresOf(name: string): (number | null)[];
  /** The names met so far that aren't defaults, the most used first. */
  own(): string[];
}

/** A level runs from 1, the worst, to 5. */
export const isLevel = (value: number): boolean => value >= 1 && value <= 5;
export const scoreOfLevel = (level: number): number => (level - 1) * 25;

export function createMoodNames(placed: ReadonlyMap<string, number> | undefined): MoodNames {
  const uses = new Map<string, number>();
  return {
    scoresOf(written) {
      const name = written.normalize().trim().replace(/\s+/g, " ").toLowerCase();
      const known = MOOD_SCORES[DEFAULT_MOODS.findIndex((names) => names.includes(name))];
      if (name && known === undefined) uses.set(name, (uses.get(name) ?? 0) + 1);
      return name ? [known ?? placed?.get(name) ?? null] : [];
    },
    own: () =>
      [...uses]
        .sort(([, a], [, b]) => b - a)
        .slice(0, MOST_ASKED)
        .map(([name]) => name),
  };
}
