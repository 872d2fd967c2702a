import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { diarySystem } from "@/lib/device/diary-system";
import { logFailure } from "@/lib/log";

import type { ExportFiles } from "./types";

const EXPORTS = "exports";
/** Where expo-print and expo-document-picker put their files. */
const LIBRARY_FOLDERS = ["Print", "DocumentPicker"];

function removeCached(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** iOS copies a picked file to tmp/BUNDLE_ID-Inbox, beside Documents. */
function emptyInbox(): void {
  if (Platform.OS !== "ios") return;
  const temporary = new Directory(Paths.document.parentDirectory, "tmp");
  for (const inbox of temporary.exists ? temporary.list() : []) {
    if (inbox instanceof Directory && inbox.name.endsWith("-Inbox"))
      inbox.list().forEach((file) => file.delete());
  }
}

/** The last file is removed only now, since the app that received it may read it after the sheet closes. */
function nextFile(name: string): File {
  removeCached(EXPORTS);
  new Directory(Paths.cache, EXPORTS).create();
  return new File(Paths.cache, EXPORTS, name);
}

/** Through a handle: on iOS, `write` with `append` uses a call that ends the app when storage is full. */
function writeParts(file: File, parts: readonly string[]): void {
  const handle = file.open();
  try {
    for (const part of parts) handle.writeBytes(new TextEncoder().encode(part));
  } finally {
    handle.close();
  }
}

export const exportFiles: ExportFiles = {
  async share(name, json) {
    const file = nextFile(name);
    file.create();
    try {
      writeParts(file, json);
    } catch (error) {
      // Half an export would take the last of the space from the diary.
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async shareBook(stem, html, paper, onPrinted) {
    // Android's web view would otherwise set the book in the phone's text size.
    const { uri } = await printToFileAsync({ html, textZoom: 100, ...paper });
    if (onPrinted?.() === "discard") return new File(uri).delete();
    const file = nextFile(`${stem}.pdf`);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  clear() {
    [EXPORTS, ...LIBRARY_FOLDERS].forEach(removeCached);
    emptyInbox();
  },

  clearPicked() {
    try {
      emptyInbox();
    } catch (error) {
      logFailure("Clearing picked files", error);
    }
  },

  closeShareSheet() {
    if (Platform.OS === "ios") void diarySystem().closeShareSheet();
  },
};
