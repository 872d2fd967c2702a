const NOT_ASCII = /[\u0080-\uffff]/;

// Accents, the vowel points of Hebrew and Arabic, and invisible joiners and selectors. The marks of
// Japanese, Thai and Indian scripts are not here: they make another letter.
const OPTIONAL_MARK =
  /[\u0300-\u036f\u0591-\u05bd\u05c1-\u05c2\u064b-\u0652\u0640\p{Default_Ignorable_Code_Point}]|\u05bf|\u05c7|\u0670/gu;

// Latin and Greek with accents, odd spaces and dots, ligatures, and styled, wide or narrow forms. Decomposing
// everything would split Thai's "ำ", and join Korean's "ㅋㅠ" into "큐".
const DECOMPOSABLE =
  /[\u00a0\u00e0-\u024f\u0390-\u03ce\u1e00-\u200a\u2024-\u2026\u202f\u3000\ud835\ufb00-\ufdff\ufe70-\uff9f]/;

// Lower-case ASCII, Greek and Cyrillic, Arabic's letters, Asian scripts and emoji, which need no second look.
const PLAIN = "\\0-\\x7fα-ρσ-ωа-я\\u0627-\\u063f\\u0641-\\u064a\\u0900-\\u1dff\\u3001-\\ufaff";
const NARROW_VOICED_KANA = "[\\uff66-\\uff9d][\\uff9e\\uff9f]";
const STYLED_LETTER = "\\ud835[\\udc00-\\udfff]";
const VARIANT = new RegExp(`${NARROW_VOICED_KANA}|${STYLED_LETTER}|[^${PLAIN}]`, "g");

/** What people type for characters that don't decompose to it. */
// prettier-ignore
const TYPED_AS = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ħ: "h", ı: "i", ς: "σ", ё: "е",
  "\u0622": "\u0627", "\u0623": "\u0627", "\u0625": "\u0627",
  "‘": "'", "’": "'", "ʼ": "'", "“": '"', "”": '"', "„": '"', "\u2010": "-", "\u2011": "-", "–": "-",
};

const plainForms = new Map(Object.entries(TYPED_AS));

function plainForm(variant: string): string {
  let plain = plainForms.get(variant);
  if (plain === undefined) {
    const parts = DECOMPOSABLE.test(variant) ? variant.normalize("NFKD") : variant;
    plain = parts.replace(OPTIONAL_MARK, "").toLowerCase().normalize("NFC");
    plainForms.set(variant, plain);
  }
  return plain;
}

/**
 * Text as search compares it: without case, accents or width.
 * Each character folds by itself, so a match can be traced back to the characters that made it.
 */
export function foldForSearch(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text.normalize("NFC").toLowerCase().replace(VARIANT, plainForm);
}
