import { clear, get, set } from "idb-keyval";

import { logFailure } from "@/lib/log";

import type { Folder, Folders } from "./types";

const TO_WRITE = { mode: "readwrite" } as const;

/** Chromium's additions, which TypeScript's DOM types lack. */
interface Handle extends FileSystemDirectoryHandle {
  queryPermission(options: typeof TO_WRITE): Promise<PermissionState>;
  requestPermission(options: typeof TO_WRITE): Promise<PermissionState>;
}
const browser = globalThis as { showDirectoryPicker?(options: typeof TO_WRITE): Promise<Handle> };

/** Turns one kind of failure into null. */
const unless =
  (name: string) =>
  (error: Error): null => {
    if (error.name !== name) throw error;
    return null;
  };

function folderOf(handle: Handle): Folder {
  return {
    async list() {
      const files = [];
      for await (const name of handle.keys()) files.push({ id: name, name });
      return files;
    },
    create: async (name) => (await handle.getFileHandle(name, { create: true })).name,
    write: async (name, text) =>
      new Blob([text]).stream().pipeTo(await (await handle.getFileHandle(name)).createWritable()),
    read: async (name) => (await (await handle.getFileHandle(name)).getFile()).text(),
    remove: (name) => handle.removeEntry(name),
  };
}

const withPicker: Folders = {
  async pick() {
    const handle = await browser.showDirectoryPicker?.(TO_WRITE).catch(unless("AbortError"));
    if (!handle) return null;
    // Only IndexedDB can keep a handle.
    const key = crypto.randomUUID();
    await clear();
    await set(key, handle);
    return { key, name: handle.name };
  },

  async open(key, mayAsk) {
    const handle = await get<Handle>(key);
    if (!handle) return "gone";
    const permission = await (mayAsk ? handle.requestPermission(TO_WRITE) : handle.queryPermission(TO_WRITE));
    if (permission !== "granted") return "denied";
    return (await handle.keys().next().catch(unless("NotFoundError"))) ? folderOf(handle) : "gone";
  },

  forget: () => void clear().catch((error: unknown) => logFailure("Forgetting the folder", error)),
};

export const folders: Folders | null = browser.showDirectoryPicker ? withPicker : null;
