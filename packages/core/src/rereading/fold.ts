const NOT_ASCII = /[\u0080-\uffff]/;

// The marks of Japanese, Thai and Indian scripts are not optional: they make another letter.
const ACCENTS = "\\u0300-\\u036f";
const HEBREW_POINTS = "\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7";
const ARABIC_VOWELS = "\\u064b-\\u0652\\u0670";
const SELECTORS_AND_JOINERS =
  "\\ufe00-\\ufe0f\\u00ad\\u061c\\u0640\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff";
const OPTIONAL_MARK = new RegExp(`[${ACCENTS}${HEBREW_POINTS}${ARABIC_VOWELS}${SELECTORS_AND_JOINERS}]`, "g");

// Latin and Greek with accents, odd spaces and dots, ligatures, and styled, wide or narrow forms. Decomposing
// everything would split Thai's "ำ", and join Korean's "ㅋㅠ" into "큐".
const DECOMPOSABLE =
  /[\u00a0\u00e0-\u024f\u0390-\u03ce\u1e00-\u200a\u2024-\u2026\u202f\u3000\ud835\ufb00-\ufdff\ufe70-\uff9f]/;

// Lower-case ASCII, Greek and Cyrillic, Arabic's letters, Asian scripts and emoji, which need no second look.
const PLAIN = "\\0-\\x7fα-ρσ-ωа-я\\u0627-\\u063f\\u0641-\\u064a\\u0904-\\u1dff\\u3001-\\ufaff";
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
