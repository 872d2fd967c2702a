export { type Merge, mergeDays, type StoredDays } from "./merge";
export { openDiaryFile } from "./open";
export { type Pace, paceOfStep } from "./pace";
export { Refusal, type RefusalReason } from "./refusal";
export type * from "./types";
export { type ByteSource, MAX_FILE_MB, MAX_TEXT_MB } from "./unpack";
