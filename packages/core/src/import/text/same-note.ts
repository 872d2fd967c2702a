/** All that depends on how a note was read: checkboxes, tags, the addresses of links, spaces and punctuation. */
const NOT_WORDS = /\[[xX]\]|<\/?[a-z]+>|\([a-z]+:\S*|[\s\p{P}~=`<>|+✓☐]/gu;
/** In a note, and in the sentence that was made of it. */
const ITEM_NUMBER = /^ *\d+\. |\b\d+\u2024 /gm;

const wordsOf = (text: string): string => text.replace(NOT_WORDS, "");
const unnumbered = (text: string): string => text.replace(ITEM_NUMBER, "");

function haveSameWords(stored: readonly string[], notes: readonly string[]): boolean {
  const parts = notes.map(wordsOf);
  const whole = parts.join("");
  const isSame = (words: string): boolean =>
    words === whole || (words.length === whole.length && parts.every((part) => words.includes(part)));
  return whole !== "" && stored.map(wordsOf).some(isSame);
}

/**
 * Whether a stored text was made from these notes, by this release or by an earlier one. Those chose another
 * sentence, left more markup, numbered lists differently and could put a day's notes in another order.
 */
export function isMadeFrom(stored: readonly string[], notes: readonly string[]): boolean {
  if (stored.length === 0) return false;
  const text = notes.join("\n\n");
  if (stored.includes(text) || haveSameWords(stored, notes)) return true;
  return /^ *1\. /m.test(text) && haveSameWords(stored.map(unnumbered), notes.map(unnumbered));
}
