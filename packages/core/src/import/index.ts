export type { ByteSource } from "./file/bytes";
export { type Merge, mergeDays, type MergedDay } from "./merge";
export { openDiaryFile } from "./open";
export { forEachWithProgress, type ProgressCallback, progressOfStep } from "./progress";
export { Refusal, type RefusalReason } from "./refusal";
export type * from "./types";
