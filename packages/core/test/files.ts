import { openDiaryFile, Refusal } from "../src/import";

export const TODAY = "2027-01-06";
export const noPause = () => {};

export const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : new TextEncoder().encode(typeof content === "string" ? content : JSON.stringify(content));

/** A file of bytes, text or JSON, which counts how much of it has been read. */
export function fileOf(content, size) {
  const bytes = bytesOf(content);
  const file = {
    size: size ?? bytes.length,
    bytesRead: 0,
    read: async (length) => bytes.subarray(file.bytesRead, (file.bytesRead += length)),
  };
  return file;
}

/** The file's diary, or its refusal. */
export async function read(content, options = {}) {
  const reader = await openDiaryFile(fileOf(content), noPause);
  if (reader instanceof Refusal) return reader;
  return reader({ today: TODAY, timeZone: "UTC", answers: {}, pace: noPause, ...options });
}
