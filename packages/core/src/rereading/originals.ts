import type { KeptText } from "../records";
import { holdsWords, startOfText } from "../text/characters";

export type KeptWords = Pick<KeptText, "kind" | "text">;

/** A day's imported notes that say more than its sentence does. */
export function longerOriginals(day: { sentence: string | null; kept: readonly KeptWords[] }): string[] {
  // Its start settles the matter for a note of megabytes.
  const isHeld = (text: string): boolean =>
    holdsWords(day.sentence, startOfText(text)) && holdsWords(day.sentence, text);
  return day.kept.filter(({ kind, text }) => kind === "original" && !isHeld(text)).map(({ text }) => text);
}
