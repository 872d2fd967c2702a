import type { Paper } from "./book/paper";
import { type DiaryDate, isDiaryDate, type WeekStart } from "./calendar/dates";
import { type Language, LANGUAGES } from "./languages";

interface Setting<Value> {
  initial: Value;
  /** The value that a database or a file stands for, or undefined if it can't be one. */
  read: (found: unknown) => Value | undefined;
}

function oneOf<const Value>(initial: Value, ...others: Value[]): Setting<Value> {
  return { initial, read: (found) => [initial, ...others].find((value) => value === found) };
}

/** SQLite stores these as 0 and 1. */
function toggle(initial: boolean): Setting<boolean> {
  const values: unknown[] = [true, false, 1, 0];
  return { initial, read: (found) => (values.includes(found) ? Boolean(found) : undefined) };
}

function checked<Value>(initial: Value, isValid: (found: unknown) => boolean): Setting<Value> {
  return { initial, read: (found) => (isValid(found) ? (found as Value) : undefined) };
}

/** Null, or an object with text under each of `keys`. */
function record<Value>(...keys: (keyof Value)[]): Setting<Value | null> {
  return checked<Value | null>(null, (found) => hasText(found, keys));
}

function hasText(found: unknown, keys: PropertyKey[]): boolean {
  return keys.every((key) => typeof (Object(found) as Record<PropertyKey, unknown>)[key] === "string");
}

export interface BackupFolder {
  /** What the device needs to open the folder again. */
  key: string;
  name: string;
}

export interface BackupFile {
  id: string;
  date: DiaryDate;
  /** It has been read back as it was written. */
  isWhole: boolean;
}

export interface BackupFailure {
  reason: "gone" | "full" | "denied" | "failed";
  since: DiaryDate;
}

/** These travel with an export. To add a setting, add a line to this list or the next. */
const EXPORTED = {
  theme: oneOf("system", "light", "dark"),
  language: oneOf<"system" | Language>("system", ...LANGUAGES),
  weekStart: oneOf<WeekStart>(0, 1),
  onboarded: toggle(false),
  lastOpenedDate: checked<DiaryDate>(
    "1970-01-01",
    (found) => typeof found === "string" && isDiaryDate(found),
  ),
  showOnThisDay: toggle(true),
};

const SETTINGS = {
  ...EXPORTED,
  lock: toggle(false),
  /** The paper that the last book was made for. Until then it follows the region. */
  paper: oneOf<Paper | null>(null, "A4", "Letter"),
  /** Set from the confirmation of an import until its commit, so that the next launch knows of one cut short. */
  isImporting: toggle(false),
  lastExportAt: checked<string | null>(null, (found) => typeof found === "string"),
  /** How many entries there were at the last export. */
  exportOfferBase: checked<number>(0, Number.isInteger),
  /** After "Not now", how many entries it takes for an export to be offered again. */
  exportOfferFrom: checked<number>(0, Number.isInteger),
  /** As of the last visit. It lets a repair count the days of which nothing else is left. */
  entryCount: checked<number>(0, Number.isInteger),
  backupFolder: record<BackupFolder>("key", "name"),
  /** The backups that this install wrote, oldest first. No other file is ever removed. */
  backupFiles: checked<readonly BackupFile[]>(
    [],
    (found) => Array.isArray(found) && found.every((file) => hasText(file, ["id", "date"])),
  ),
  /** `contents` tells whether the diary has changed since. */
  lastBackup: record<{ at: string; contents: string }>("at", "contents"),
  backupFailure: record<BackupFailure>("reason", "since"),
};

export type Settings = { [Name in keyof typeof SETTINGS]: (typeof SETTINGS)[Name]["initial"] };
export type ExportedSettings = Pick<Settings, keyof typeof EXPORTED>;
export type ThemeChoice = Settings["theme"];

export const INITIAL_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([name, { initial }]) => [name, initial]),
) as Settings;

/** The settings for which `found` has a valid value. */
export function validSettings(found: unknown): Partial<Settings> {
  const values = Object(found) as Record<string, unknown>;
  const read = Object.entries(SETTINGS).map(([name, setting]) => [name, setting.read(values[name])]);
  return Object.fromEntries(read.filter(([, value]) => value !== undefined)) as Partial<Settings>;
}

export function exportedSettings(settings: Partial<Settings>): Partial<ExportedSettings> {
  return Object.fromEntries(Object.entries(settings).filter(([name]) => name in EXPORTED));
}
