// These have an entry of their own, so that a screen can name them without loading the readers.

export const MAX_TEXT_MB = 64;
/** Our export is mostly ids and timestamps, and a backup that the app wrote should restore. */
export const MAX_EXPORT_MB = 200;
/** Once unpacked. */
export const MAX_WORKBOOK_MB = 32;
/** More than a spreadsheet holds. Each row costs memory, even an empty one. */
export const MOST_ROWS = 1_100_000;
/** Columns past these are not looked at. */
export const MOST_COLUMNS = 200;
/** The five levels of mood, worst to best. */
export const MOOD_SCORES = [0, 25, 50, 75, 100] as const;
