/** U+2024 looks like a dot and is no ending mark. */
export const KEPT_DOT = "\u2024";

/** Scripts in which one character can be a word, and a sentence can follow a dot without a space. */
const EAST_ASIAN = /[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

// Only those that their shape does not give away. One in lower case also matches with a capital.
const ABBREVIATIONS = new Set(
  `Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Okt Nov Dec Dez Mon Tue Tues Wed Thu Thur Thurs Fri Sat Sun
   prof Capt Rev Gen Col Maj Adm Gov Sen Rep Pres Hon Esq Messrs Mme Mlle Sra Srta Dra Sig Dott Ing Dipl Mag Lic
   Avv Univ Inst Assoc Assn Inc Corp Bros Co Ave Av Avda Ste Sta Sto Hwy Pkwy Rte Mass Calif Fla Wash Penn
   asst supt supv exec admin dir intl natl coord apt dept govt approx appt etc incl inkl excl esp est misc min mins max sec secs oz yr yrs yd yds doz vol ca
   ex ext eg ie al usw evtl tel ul ул им гг др руб тыс стр проф ген кв см श्री प्रो`.split(/\s+/),
);

/** These lead into a name, so a capital after them says nothing. */
const TITLE = /^(mrs?|ms|dr|prof|capt|rev|sgt|lt|mt|messrs|mme|mlle|sra?|srta|dra|dott|vs|ul|ул|им|проф)$/iu;
/** Words that start a sentence far more often than they go on from an abbreviation. */
const OPENER =
  /^(I|It|We|He|She|They|The|Then|There|That|This|A|At|And|But|So|Now|Not|My|Went|Got|Had|Felt|Slept|Saw|Ate|Made|Came|Took|Ran|Did|Was|Very|Too|Still|\p{L}{3,}ed)(?![\p{L}.])/u;

const WORD_BEFORE = /[\p{L}\p{M}\p{N}'’]*$/u;
const ONE_LETTER = /^\p{L}\p{M}*$/u;
const NO_VOWEL = /^[b-df-hj-np-tv-xz]{2,5}$/i;
const LETTER_OR_DIGIT_NEXT = /^[\p{L}\p{N}]/u;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;
const REST_OF_ADDRESS = /^[!-~]*[A-Za-z\d/]/;
/** No rule looks further than this from its dot, which keeps long notes linear. */
const REACH = 60;

function isAbbreviation(word: string, after: string, usesCapitals: boolean): boolean {
  if (/\p{N}/u.test(word) || NO_VOWEL.test(word)) return true;
  if (ONE_LETTER.test(word)) return !EAST_ASIAN.test(word);
  if (ABBREVIATIONS.has(word) || ABBREVIATIONS.has(word.toLowerCase())) return true;
  // Otherwise by what follows: the sentence goes on.
  if (/^ [A-Z]/.test(after)) return false;
  const isShort = word.length <= 4;
  if (/^\s*\p{N}/u.test(after)) return isShort && /^(\p{Lu}|no$)/u.test(word);
  return (
    /^[,;:-]/.test(after) || (word !== "" && /^\s+\p{Ll}/u.test(after) && (usesCapitals || word.length <= 2))
  );
}

interface Reading {
  isEnding: boolean;
  isSure: boolean;
}

const PART_OF_WORD: Reading = { isEnding: false, isSure: true };
const ENDING: Reading = { isEnding: true, isSure: true };

/** A pattern that is anchored only at its end is tried from every character, so it gets as few as it needs. */
function endOf(text: string, pattern: RegExp): string {
  const tail = text.slice(text.lastIndexOf(" ") + 1);
  return tail.slice(tail.search(pattern));
}

/** An address, or a number that has other dots. */
function isInAddress(before: string, after: string): boolean {
  if (after[0] === " " || !REST_OF_ADDRESS.test(after)) return false;
  return /[/@]|\d\.\d/.test(`${endOf(before, /\S*$/)}${/^\S*/.exec(after)?.[0]}`);
}

const isDot = (character: string | undefined): boolean => character === "." || character === "．";

function readDot(before: string, after: string, usesCapitals: boolean): Reading {
  if (isDot(before.at(-1)) || isDot(after[0])) return isInAddress(before, after) ? PART_OF_WORD : ENDING;
  if (LETTER_OR_DIGIT_NEXT.test(after) && !EAST_ASIAN.test(after.charAt(0))) {
    if (!CAPITALISED.test(after) || isInAddress(before, after)) return PART_OF_WORD;
    const word = endOf(before, WORD_BEFORE);
    const lacksSpace = word.length > 2 && !isAbbreviation(word, after, usesCapitals);
    return lacksSpace ? { isEnding: true, isSure: false } : PART_OF_WORD;
  }
  if (isInAddress(before, after)) return PART_OF_WORD;

  const word = endOf(before, WORD_BEFORE);
  const next = after.trimStart();
  if (!isAbbreviation(word, after, usesCapitals)) {
    // No list has every abbreviation. A short word with a capital, inside the sentence, may be one.
    return { isEnding: true, isSure: !/[\p{L},] \p{Lu}\p{L}{1,5}$/u.test(before.slice(-8)) };
  }
  if (OPENER.test(next)) return { isEnding: true, isSure: false };
  if (TITLE.test(word) || (usesCapitals && !/^\p{Lu}/u.test(next) && !(/\d/.test(word) && /^\d/.test(next))))
    return PART_OF_WORD;
  return { isEnding: /^\p{Lu}{2,}$/u.test(word), isSure: false };
}

/**
 * Turns each inner dot that is probably no ending, as in a number, an abbreviation or an address, into `KEPT_DOT`.
 * The "unlikely" reading takes each doubtful dot the other way. The length stays the same.
 */
export function keepDots(text: string, reading: "likely" | "unlikely" = "likely"): string {
  const last = text.trimEnd().length - 1;
  const usesCapitals = /^\P{L}*\p{Lu}/u.test(text);
  return text.replace(/[.．]/g, (dot: string, at: number) => {
    if (at >= last) return dot;
    const [before, after] = [text.slice(Math.max(0, at - REACH), at), text.slice(at + 1, at + REACH)];
    const { isEnding, isSure } = readDot(before, after, usesCapitals);
    return isEnding === (isSure || reading === "likely") ? dot : KEPT_DOT;
  });
}
