export { countCharacters, holdsWords, MAX_CODE_UNITS, startOfText, storable, storedText } from "./characters";
export * from "./direction";
export { keepDots } from "./dots";
export { type InnerMark, judgeSentence, SENTENCE_LIMIT, type Verdict } from "./sentence";
export * from "./suggestion";
export * from "./title";
export * from "./typing";
