import { type BackupFailure, type BackupFile, exportedSettings, type Settings } from "@diary/core";

import { createQueue, isStorageFull, UnusableFileError } from "@/lib/data";
import type { Folder, Folders } from "@/lib/device/folders/types";
import type { ActionContext } from "@/lib/diary/context";
import { changeSettings } from "@/lib/diary/settings";
import { toast } from "@/lib/diary/toasts";
import type { Importer } from "@/lib/import/import";
import { logFailure } from "@/lib/log";
import type { Reminders } from "@/lib/reminders/reminders";

import { newBackupName, newestReadable, worthKeeping } from "./backup-files";
import { composeExport } from "./export-text";

/** Exports that are written by themselves, to a folder that the diarist picks once. No call rejects. */
export interface Backups {
  /** Opens the picker and backs up. Tells whether, the diary being empty, an import from the folder began instead. */
  chooseFolder(): Promise<boolean>;
  /** Backs up, unless the folder already has the diary as it is. */
  update(): Promise<void>;
  /** Tries a failing folder again and, if it still fails, goes on as `chooseFolder`. */
  mend(): Promise<boolean>;
  stop(): void;
}

const ABANDONED = new Error("The folder was changed or forgotten during a backup.");

export function createBackups(
  context: ActionContext,
  folders: Folders,
  { exclusively }: Reminders,
  importer: Importer,
): Backups {
  const { store, data, writes } = context;
  const inTurn = createQueue();
  const settings = (): Settings => store.getState().settings;

  async function update(mayAsk: boolean): Promise<void> {
    const { backupFolder, backupFailure } = settings();
    if (!backupFolder) return;

    // An import, a repair and Delete all each replace the settings, and this must not cut across them.
    const record = (change: Partial<Settings>): Promise<void> =>
      exclusively(async () => {
        if (settings().backupFolder?.key !== backupFolder.key) throw ABANDONED;
        changeSettings(context, change);
        await writes.settle();
      });

    let reason: BackupFailure["reason"] | undefined;
    try {
      const folder = await folders.open(backupFolder.key, mayAsk);
      if (typeof folder === "string") reason = folder;
      else await backUp(folder, record);
    } catch (error) {
      if (error === ABANDONED || error instanceof UnusableFileError) return;
      logFailure("Backing up", error);
      reason = isStorageFull(error) ? "full" : "failed";
    }
    if (reason === backupFailure?.reason) return;
    const since = backupFailure?.since ?? store.getState().today;
    await record({ backupFailure: reason ? { reason, since } : null }).catch(() => undefined);
  }

  async function backUp(folder: Folder, record: (change: Partial<Settings>) => Promise<void>): Promise<void> {
    const listed = await folder.list();
    const isThere = ({ id }: BackupFile): boolean => listed.some((file) => file.id === id);
    await writes.settle();
    const revision = await data.readRevision();
    const state = store.getState();
    const { backupFiles, lastBackup } = state.settings;
    const exported = { ...exportedSettings(state.settings), lastOpenedDate: null };
    // Words that could not be saved are in the backup and not in the revision, so it counts as out of date.
    const contents = state.pending.length > 0 ? "" : JSON.stringify([revision, exported]);
    const newest = backupFiles.at(-1);
    const isCurrent =
      contents !== "" && contents === lastBackup?.contents && newest?.isWhole && isThere(newest);
    if (isCurrent || state.summaries.length === 0) return;

    const at = new Date().toISOString();
    const text = (await composeExport(data.readYears, state, at)).join("");
    const earlier = backupFiles.filter(isThere);
    const file = { id: await folder.create(newBackupName(Date.parse(at), listed)), date: state.today };
    try {
      // Recorded first, so that half a file is removed after a kill.
      await record({ backupFiles: [...earlier, { ...file, isWhole: false }] });
      await folder.write(file.id, text);
      if ((await folder.read(file.id)) !== text) throw new Error("The backup does not read back as written.");
    } catch (error) {
      await remove(folder, file.id);
      throw error;
    }

    const files = [...earlier, { ...file, isWhole: true }];
    await record({ backupFiles: files, lastBackup: { at, contents } });
    const kept = worthKeeping(files);
    for (const each of files) if (!kept.includes(each)) await remove(folder, each.id);
  }

  async function chooseFolder(): Promise<boolean> {
    try {
      const backupFolder = await folders.pick();
      if (!backupFolder) return false;
      changeSettings(context, { backupFolder, lastBackup: null, backupFailure: null });
      if (store.getState().summaries.length === 0) return await offerNewest(backupFolder.key);
      await inTurn(() => update(false));
      toast({ code: settings().lastBackup ? "backed-up" : "backup-failed" });
    } catch (error) {
      logFailure("Choosing a folder", error);
      toast({ code: "folder-not-opened" });
    }
    return false;
  }

  async function offerNewest(key: string): Promise<boolean> {
    const folder = await folders.open(key, false);
    const file = typeof folder === "string" ? null : await newestReadable(folder);
    if (file) importer.open(file);
    return file !== null;
  }

  return {
    chooseFolder,
    update: () => inTurn(() => update(false)),

    async mend() {
      await inTurn(() => update(true));
      return settings().backupFailure ? chooseFolder() : false;
    },

    stop() {
      changeSettings(context, { backupFolder: null, lastBackup: null, backupFailure: null });
      folders.forget();
    },
  };
}

/** A file that stays is still on record, so the next backup tries again. */
function remove(folder: Folder, id: string): Promise<void> {
  return folder.remove(id).catch((error: unknown) => logFailure("Removing a backup", error));
}
