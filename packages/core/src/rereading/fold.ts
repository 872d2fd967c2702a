const NOT_ASCII = /[\u0080-\uffff]/;

/** Thai, Lao, Burmese, Khmer, Japanese and Chinese put no space before a word. */
export const UNSPACED_LETTER =
  "[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30ff\\u3400-\\u9fff]";

// But for Hindi's nukta, the marks of Japanese, Thai and Indian scripts are not optional: they make another letter.
const ACCENTS = "\\u0300-\\u036f\\u093c";
const HEBREW_POINTS = "\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7";
const ARABIC_VOWELS = "\\u064b-\\u0652\\u0670";
const SELECTORS_AND_JOINERS =
  "\\ufe00-\\ufe0f\\u00ad\\u061c\\u0640\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff";
const OPTIONAL_MARK = new RegExp(`[${ACCENTS}${HEBREW_POINTS}${ARABIC_VOWELS}${SELECTORS_AND_JOINERS}]`, "g");

// Latin and Greek with accents, odd spaces and dots, ligatures, and styled, wide or narrow forms. Decomposing
// everything would split Thai's "ำ", and join Korean's "ㅋㅠ" into "큐".
const DECOMPOSABLE =
  /[\u00a0\u00e0-\u024f\u0390-\u03ce\u1e00-\u200a\u2024-\u2026\u202f\u3000\ud835\ufb00-\ufdff\ufe70-\uff9f]/;

// Most of lower-case ASCII, Greek and Cyrillic, of Arabic, Asian scripts and emoji, which need no second look.
const PLAIN =
  "\\0-\\x7fα-ρσ-ωа-я\\u0627\\u0628\\u062a-\\u063f\\u0641-\\u0648\\u064a" +
  "\\u0904-\\u0928\\u092a-\\u0930\\u0935-\\u093b\\u093d-\\u0965\\u0970-\\u1dff\\u3001-\\u30a0\\u30f7-\\ufaff";
const NARROW_VOICED_KANA = "[\\uff66-\\uff9d][\\uff9e\\uff9f]";
const STYLED_LETTER = "\\ud835[\\udc00-\\udfff]";
const VARIANT = new RegExp(`${NARROW_VOICED_KANA}|${STYLED_LETTER}|[^${PLAIN}]`, "g");

/** What people type for characters that don't decompose to it. */
// prettier-ignore
const TYPED_AS: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ħ: "h", ı: "i", ς: "σ", ё: "е",
  // Arabic and Persian: the forms of alef, heh, kaf and yeh.
  "\u0622": "\u0627", "\u0623": "\u0627", "\u0625": "\u0627", "\u0671": "\u0627",
  "\u0629": "\u0647", "\u06a9": "\u0643", "\u0649": "\u064a", "\u06cc": "\u064a",
  // Hindi: the two nasal signs, and the letters that have a nukta built in.
  "\u0901": "\u0902", "\u0929": "\u0928", "\u0931": "\u0930", "\u0934": "\u0933",
  "‘": "'", "’": "'", "ʼ": "'", "ʻ": "'", "´": "'", "“": '"', "”": '"', "„": '"', "«": '"', "»": '"',
  "\u2010": "-", "\u2011": "-", "\u2012": "-", "–": "-", "—": "-", "\u2015": "-", "\u2212": "-",
};

/** Runs that fold to another run: katakana to hiragana, and Arabic, Persian and Hindi digits to Latin ones. */
const TYPED_AS_RUNS = [
  { first: "ァ", last: "ヶ", typed: "ぁ" },
  { first: "\u0660", last: "\u0669", typed: "0" },
  { first: "\u06f0", last: "\u06f9", typed: "0" },
  { first: "०", last: "९", typed: "0" },
];

function typedAs(character: string): string {
  const run = TYPED_AS_RUNS.find(({ first, last }) => character >= first && character <= last);
  if (!run) return TYPED_AS[character] ?? character;
  return String.fromCharCode(run.typed.charCodeAt(0) + character.charCodeAt(0) - run.first.charCodeAt(0));
}

const plainForms = new Map<string, string>();

function plainForm(variant: string): string {
  let plain = plainForms.get(variant);
  if (plain === undefined) {
    const parts = DECOMPOSABLE.test(variant) ? variant.normalize("NFKD") : variant;
    plain = Array.from(parts.replace(OPTIONAL_MARK, "").toLowerCase().normalize("NFC"), typedAs).join("");
    plainForms.set(variant, plain);
  }
  return plain;
}

/**
 * Text as search compares it: without case, accents, width or the spellings that people mix.
 * Each character folds by itself, so a match can be traced back to the characters that made it.
 */
export function foldForSearch(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text.normalize("NFC").toLowerCase().replace(VARIANT, plainForm);
}
