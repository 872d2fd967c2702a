import { foldForSearch } from "./fold";

// Folding a whole diary would be most of a first search's work, and most days don't need it: where each character
// folds to one other or to none, a pattern can list the spellings instead. These are such everyday characters.
// Keep to 16 ranges in all: with more, V8 takes twice as long over text that is not Latin.
// prettier-ignore
const WITH_VARIANTS = [
  "\0-\x7f", "À-Å", "Ç-Þ", "à-å", "ç-ı", "Ά-џ", "\u061b-\u0652", "\u0900-\u0950", "\u200b-\u2022", "ァ-ー", "！-～",
];
const WITHOUT_VARIANTS = ["\u060c", "、-】", "ぁ-ゖ", "\u4e00-\u9fff", "가-힣"];

const UNUSUAL = new RegExp(`[^${[...WITH_VARIANTS, ...WITHOUT_VARIANTS].join("")}]`);

/** The text itself if it has only everyday characters, and otherwise folded. */
export function matchableText(text: string): string {
  return UNUSUAL.test(text) ? foldForSearch(text) : text;
}

let variants: Map<string, string> | undefined;

function findVariants(): Map<string, string> {
  const found = new Map<string, string>();
  for (const range of WITH_VARIANTS) {
    for (let code = range.charCodeAt(0); code <= range.charCodeAt(2); code++) {
      const variant = String.fromCharCode(code);
      const plain = foldForSearch(variant);
      if (plain !== variant) found.set(plain, (found.get(plain) ?? "") + variant);
    }
  }
  return found;
}

/** A folded character, and the everyday ones that fold to it: "eEÈÉ…". For "", those that fold to none. */
export function spellingsOf(plain: string): string {
  return plain + ((variants ??= findVariants()).get(plain) ?? "");
}
