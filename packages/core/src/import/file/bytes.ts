import type { ProgressCallback } from "../progress";
import { Refusal } from "../refusal";

declare const TextDecoder: new (
  encoding: "utf-8",
  options?: { fatal: boolean; ignoreBOM?: boolean },
) => { decode(bytes: Uint8Array, options?: { stream: boolean }): string };

export const MB = 1 << 20;

export interface ByteSource {
  size: number;
  /** It may return fewer bytes than were asked for. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** The `length` bytes from `offset`, or those up to the file's end, however many reads that takes. */
export async function readRange(file: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - offset)));
  for (let filled = 0; filled < bytes.length;) {
    const part = await file.read(offset + filled, bytes.length - filled);
    if (part.length === 0) throw new Error("The file ended before its stated size.");
    if (part.length === bytes.length) return part;
    bytes.set(part, filled);
    filled += part.length;
  }
  return bytes;
}

/** Bytes as text, whether or not they are any. */
export const looseText = (bytes: Uint8Array): string => new TextDecoder("utf-8").decode(bytes);

/** Photos and videos have control codes and runs of zeros. Text has neither, unless it is UTF-16, which has a mark. */
export function isBinary(head: Uint8Array): boolean {
  const isUtf16 = head.subarray(0, 2).every((byte) => byte >= 0xfe);
  return !isUtf16 && head.some((byte, at) => byte < 9 && (byte > 0 || head[at + 1] === 0));
}

export function looksLikeJson(text: string): boolean {
  return /^\s*(\{\s*(["}]|$)|\[\s*([{"\]]|\[\s*["[{]|\d+\s*,|$))/.test(text);
}

/** A character in UTF-8 has up to three bytes after its first. */
const MOST_FOLLOWING_BYTES = 3;
const isFollowingByte = (byte = 0): boolean => byte >> 6 === 2;

/** A megabyte from `start`, and the rest of the character that it ends in. */
async function readPiece(file: ByteSource, start: number): Promise<Uint8Array> {
  const bytes = await readRange(file, start, MB + MOST_FOLLOWING_BYTES);
  let end = MB;
  while (isFollowingByte(bytes[end])) end++;
  return bytes.subarray(0, end);
}

/** Why `bytes` can't be decoded, after the file's text so far. */
function refusalOf(bytes: Uint8Array, before: string, isLast: boolean): Refusal {
  if (looksLikeJson(before || looseText(bytes))) return new Refusal("cut-off");
  try {
    // As a stream, the last piece may end inside a character.
    const text = before + new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: isLast });
    return new Refusal("cut-off", text.split("\n").length);
  } catch {
    return new Refusal(isBinary(bytes) ? "unknown" : "not-utf-8");
  }
}

export async function readText(file: ByteSource, onProgress: ProgressCallback): Promise<string> {
  let text = "";
  for (let start = 0; start < file.size;) {
    await onProgress(start / file.size);
    const bytes = await readPiece(file, start);
    try {
      // Decoders are several times quicker on whole characters than on a stream.
      text += new TextDecoder("utf-8", { fatal: true, ignoreBOM: start > 0 }).decode(bytes);
    } catch {
      throw refusalOf(bytes, text, start + bytes.length === file.size);
    }
    start += bytes.length;
  }
  // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
  if (/^\0?([^\0]\0){3}/.test(text)) throw new Refusal("not-utf-8");
  return text;
}
