import type { ProgressCallback } from "../progress";
import { Refusal } from "../refusal";

declare const TextDecoder: new (
  encoding: "utf-8",
  options?: { fatal: boolean },
) => { decode(bytes?: Uint8Array, options?: { stream: boolean }): string };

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

export async function readText(file: ByteSource, onProgress: ProgressCallback): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < file.size; start += MB) {
    await onProgress(start / file.size);
    const bytes = await readRange(file, start, MB);
    try {
      parts.push(decoder.decode(bytes, { stream: true }));
    } catch {
      if (looksLikeJson(parts[0] ?? looseText(bytes))) throw new Refusal("cut-off");
      throw new Refusal(isBinary(bytes) ? "unknown" : "not-utf-8");
    }
  }
  const text = parts.join("");
  // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
  if (/^\0?([^\0]\0){3}/.test(text)) throw new Refusal("not-utf-8");
  try {
    return text + decoder.decode();
  } catch {
    // It ends inside a character.
    throw new Refusal("cut-off", looksLikeJson(text) ? undefined : text.split("\n").length);
  }
}
