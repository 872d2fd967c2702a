import { collectGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

import { countCharacters, LINE_BREAKS, MAX_CODE_UNITS } from "./characters";
import { SENTENCE_LIMIT } from "./sentence";

export interface TextRange {
  start: number;
  end: number;
}

export interface FittedEdit {
  text: string;
  /** Where the caret belongs, or null when the edit passed untouched and the caret must be left alone. */
  caret: number | null;
  /** The edit was over `MAX_CODE_UNITS`, so `text` is what the field held before. */
  refused: boolean;
}

const HAS_BREAK = new RegExp(`[${LINE_BREAKS}]`);
const PIECES = new RegExp(`([${LINE_BREAKS}]+)|[^${LINE_BREAKS}]{1,${MAX_CODE_UNITS}}`, "g");

/**
 * Fits an edit of the sentence field to one line and to the limit. Only the inserted text is ever cut.
 * `selection` is what was selected before the edit; it tells a paste from the old text that it resembles.
 */
export function fitEdit(before: string, typed: string, selection?: TextRange): FittedEdit {
  if (typed.length <= MAX_CODE_UNITS && !HAS_BREAK.test(typed) && countCharacters(typed) <= SENTENCE_LIMIT) {
    return { text: typed, caret: null, refused: false };
  }

  const { start, end } = selection && explains(selection, before, typed) ? selection : diff(before, typed);
  const head = before.slice(0, start);
  const tail = before.slice(end);
  const inserted = oneLine(typed.slice(start, typed.length - tail.length));

  const lead = longestLead(head, inserted, tail);
  if (lead === null) return { text: before, caret: end, refused: false };
  if (lead.length + tail.length > MAX_CODE_UNITS) return { text: before, caret: end, refused: true };
  return { text: lead + tail, caret: lead.length, refused: false };
}

function explains({ start, end }: TextRange, before: string, typed: string): boolean {
  return (
    end <= before.length &&
    typed.length >= before.length - (end - start) &&
    typed.startsWith(before.slice(0, start)) &&
    typed.endsWith(before.slice(end))
  );
}

/** The smallest range of whole characters in `before` that the edit can have replaced. */
function diff(before: string, typed: string): TextRange {
  const characters = collectGraphemes(before);
  let start = 0;
  for (const character of characters) {
    if (!typed.startsWith(character, start)) break;
    start += character.length;
  }
  let kept = 0;
  for (const character of characters.reverse()) {
    const fits = start + kept + character.length <= Math.min(before.length, typed.length);
    if (!fits || !typed.endsWith(character, typed.length - kept)) break;
    kept += character.length;
  }
  return { start, end: before.length - kept };
}

/** Stops once past `MAX_CODE_UNITS`, so a huge paste costs the same as a short one. */
function oneLine(text: string): string {
  let line = "";
  for (const [piece, breaks] of text.matchAll(PIECES)) {
    line += breaks ? " " : piece;
    if (line.length > MAX_CODE_UNITS + 1) break;
  }
  return line;
}

/** `head` with as much of `inserted` as leaves room for `tail`. Counts the whole, since edges can join. */
function longestLead(head: string, inserted: string, tail: string): string | null {
  const leads = [head];
  let lead = "";
  for (const character of splitGraphemes(head + inserted)) {
    lead += character;
    if (lead.length > head.length) leads.push(lead);
    if (leads.length > SENTENCE_LIMIT) break;
  }
  return leads.reverse().find((each) => countCharacters(each + tail) <= SENTENCE_LIMIT) ?? null;
}
