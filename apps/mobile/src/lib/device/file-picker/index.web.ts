import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "./types";

export const pickFile: FilePicker = async () => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
};
