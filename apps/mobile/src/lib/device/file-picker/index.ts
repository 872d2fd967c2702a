import { getDocumentAsync } from "expo-document-picker";
import { File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker } from "./types";

export const pickFile: FilePicker = async () => {
  // The picker would copy a file of any size, before it could be refused.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;

  // iOS hands over a copy. Android hands over the original, whose provider may not allow reading in parts.
  const picked = new File(asset.uri);
  const copy = Platform.OS === "ios" ? picked : new File(Paths.cache, "DocumentPicker", "import");
  let handle: FileHandle | undefined;

  async function open(): Promise<FileHandle> {
    if (!handle && copy !== picked) {
      copy.parentDirectory.create({ idempotent: true });
      await picked.copy(copy, { overwrite: true });
    }
    return (handle ??= copy.open(FileMode.ReadOnly));
  }

  return {
    size: asset.size ?? (await open()).size ?? 0,
    read: async (length) => (await open()).readBytes(length),
    close() {
      handle?.close();
      if (copy.exists) copy.delete();
    },
  };
};
