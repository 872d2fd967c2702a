import { foldForSearch } from "./fold";

// Folding a whole diary is most of a first search's work, and most days don't need it: where each character folds
// to one other, a pattern can list the spellings instead. These are such characters, from first to last.
// Keep to 16 ranges, past which V8 tests a character several times more slowly.
// prettier-ignore
const EVERYDAY = [
  "\0-\x7f", "À-Å", "Ç-Þ", "à-å", "ç-ı", "Ά-џ", "\u0621-\u063f", "\u0641-\u064a", "\u0900-\u093b", "\u093d-\u0950",
  "\u2010-\u2022", "、-】", "ぁ-ゖ", "ァ-\u9fff", "가-힣",
];

const UNUSUAL = new RegExp(`[^${EVERYDAY.join("")}]`);

/** The text itself if it has only everyday characters, and otherwise folded. */
export function matchableText(text: string): string {
  return UNUSUAL.test(text) ? foldForSearch(text) : text;
}

/** Ideographs and Hangul, which follow, have one spelling each. */
const LAST_KANA = 0x30ff;

let variants: Map<string, string> | undefined;

function findVariants(): Map<string, string> {
  const found = new Map<string, string>();
  for (const range of EVERYDAY) {
    for (let code = range.charCodeAt(0); code <= Math.min(range.charCodeAt(2), LAST_KANA); code++) {
      const variant = String.fromCharCode(code);
      const plain = foldForSearch(variant);
      if (plain !== variant) found.set(plain, (found.get(plain) ?? "") + variant);
    }
  }
  return found;
}

/** A folded character, and the everyday ones that fold to it: "eEÈÉ…". */
export function spellingsOf(plain: string): string {
  return plain + ((variants ??= findVariants()).get(plain) ?? "");
}
