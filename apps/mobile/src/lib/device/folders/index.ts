import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { diarySystem } from "@/lib/device/diary-system";

import type { Folder, FolderFile, Folders } from "./types";

interface Addresses {
  keyOf(directory: Directory): string;
  directoryAt(key: string): Directory | null;
  idOf(file: File): string;
  fileAt(directory: Directory, id: string): File;
  list(directory: Directory): FolderFile[];
}

/** Access to a picked address lasts. A provider's addresses need not contain the files' names. */
const ANDROID: Addresses = {
  keyOf: ({ uri }) => uri,
  directoryAt: (uri) => new Directory(uri),
  idOf: ({ uri }) => uri,
  fileAt: (_, uri) => new File(uri),
  list(directory) {
    const names = directory.info().files;
    return directory.list().map(({ uri, name }, index) => ({ id: uri, name: names?.[index] ?? name }));
  },
};

/** Access ends with the app, unless a bookmark brings it back. That also follows a folder that has moved. */
const IOS: Addresses = {
  keyOf: ({ uri }) => diarySystem().bookmarkFolder(uri),
  directoryAt(bookmark) {
    const uri = diarySystem().openBookmark(bookmark);
    return uri ? new Directory(uri) : null;
  },
  idOf: ({ name }) => name,
  fileAt: (directory, name) => new File(directory, name),
  list: (directory) => directory.list().map(({ name }) => ({ id: name, name })),
};

const addresses = (): Addresses => (Platform.OS === "ios" ? IOS : ANDROID);

function folderOf(directory: Directory): Folder {
  const { list, idOf, fileAt } = addresses();
  return {
    list: async () => list(directory),
    create: async (name) => idOf(directory.createFile(name, "application/json")),
    write: async (id, text) => fileAt(directory, id).write(text),
    read: async (id) => fileAt(directory, id).text(),
    remove: async (id) => fileAt(directory, id).delete(),
  };
}

export const folders: Folders | null = {
  async pick() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      // Android puts the volume first, as in "primary:Backups".
      return { key: addresses().keyOf(directory), name: directory.name.replace(/^[\w-]+:(?=.)/, "") };
    } catch (error) {
      if (/cancelled/.test(String(error))) return null;
      throw error;
    }
  },

  async open(key) {
    try {
      const directory = addresses().directoryAt(key);
      if (!directory) return "denied";
      return directory.exists ? folderOf(directory) : "gone";
    } catch {
      // The bookmark of a deleted folder leads nowhere.
      return "gone";
    }
  },

  // The key is all that the app holds.
  forget() {},
};
