// The files in a backup folder: what they are called, which of them stay, and which one to restore.
import { type BackupFile, EXPORT_FORMAT, monthOf } from "@diary/core";

import type { Folder, FolderFile } from "@/lib/device/folders/types";
import type { PickedFile } from "@/lib/device/file-picker/types";

const DAYS_KEPT = 7;
const MONTHS_KEPT = 12;
/** Exports that were saved there by hand match too. */
const EXPORT_NAME = /^one-sentence-diary-\d{4}-\d\d-\d\d.*\.json$/;

/** In UTC, so that names sort by age wherever the diarist travels. */
export function newBackupName(time: number, taken: readonly FolderFile[]): string {
  const name = `one-sentence-diary-${new Date(time).toISOString().slice(0, 19).replaceAll(":", "-")}Z.json`;
  return taken.some((file) => file.name === name) ? newBackupName(time + 1000, taken) : name;
}

/** Of `files`, oldest first: the last whole one of each of the latest days, and of each of the latest months. */
export function worthKeeping(files: readonly BackupFile[]): BackupFile[] {
  const whole = files.filter(({ isWhole }) => isWhole);
  const lastOfEach = (period: (file: BackupFile) => string, count: number): BackupFile[] =>
    whole
      .filter(
        (file, at) =>
          !whole
            .slice(at + 1)
            .map(period)
            .includes(period(file)),
      )
      .slice(-count);
  return [
    ...lastOfEach(({ date }) => date, DAYS_KEPT),
    ...lastOfEach(({ date }) => monthOf(date), MONTHS_KEPT),
  ];
}

export async function newestReadable(folder: Folder): Promise<PickedFile | null> {
  const exports = (await folder.list()).filter(({ name }) => EXPORT_NAME.test(name));
  for (const { id } of exports.sort((a, b) => (a.name < b.name ? 1 : -1))) {
    const text = await folder.read(id).catch(() => "");
    if (!isReadable(text)) continue;
    const bytes = new TextEncoder().encode(text);
    return {
      size: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
      close() {},
    };
  }
  return null;
}

function isReadable(text: string): boolean {
  try {
    const file = JSON.parse(text) as { format: string; version: number; dayEntries: unknown[] };
    return (
      file.format === EXPORT_FORMAT.format &&
      file.version <= EXPORT_FORMAT.version &&
      file.dayEntries.length > 0
    );
  } catch {
    return false;
  }
}
