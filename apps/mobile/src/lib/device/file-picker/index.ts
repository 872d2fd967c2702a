import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker, PickedFile } from "./types";

/** Android holds a few copies of a file while it reads it whole. */
const MOST_BYTES_AT_ONCE = 32 << 20;

/** Each read has its own handle: on Android, a document's is closed under it at the next garbage collection. */
function readInParts(file: File): PickedFile["read"] {
  return async (offset, length) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  };
}

export const pickFile: FilePicker = async () => {
  // The picker would copy gigabytes of photos that are never read.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  // iOS hands over a copy, and Android the original.
  if (Platform.OS === "ios") return { size: file.size, read: readInParts(file), close: () => file.delete() };

  const close = (): void => undefined;
  if (asset.size && asset.size > MOST_BYTES_AT_ONCE)
    return { size: asset.size, read: readInParts(file), close };
  // A cloud drive may only stream its file, which a handle and `copy` both take for empty.
  const bytes = await file.bytes();
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close,
  };
};
