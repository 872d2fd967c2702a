export { type Merge, mergeDays, type StoredDays } from "./merge";
export { MOOD_SCORES } from "./moods";
export { openDiaryFile } from "./open";
export { type ProgressCallback, progressOfStep } from "./progress";
export { Refusal, type RefusalReason } from "./refusal";
export { SCORE_SCALES } from "./spreadsheet";
export type * from "./types";
export { type ByteSource, MAX_FILE_MB, MAX_TEXT_MB } from "./unpack";
