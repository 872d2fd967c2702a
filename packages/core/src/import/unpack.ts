import { EXPORT_FORMAT } from "../records";
import { type Pace, paceOfStep } from "./pace";
import { Refusal } from "./refusal";

declare const TextDecoder: new (
  encoding: "utf-8",
  options?: { fatal: boolean },
) => { decode(bytes?: Uint8Array, options?: { stream: boolean }): string };

export const MAX_FILE_MB = 200;
export const MAX_TEXT_MB = 64;

const MB = 1 << 20;
const HEAD_BYTES = 256;
const OUR_EXPORT = new RegExp(`^\\{\\s*"format":\\s*"${EXPORT_FORMAT.format}"`);

export interface ByteSource {
  size: number;
  /** The next `length` bytes. */
  read(length: number): Promise<Uint8Array>;
}

export function looksLikeJson(text: string): boolean {
  return /^\s*(\{\s*(["}]|$)|\[\s*([{["\]]|\d+\s*,|$))/.test(text);
}

const peek = (bytes: Uint8Array): string => new TextDecoder("utf-8").decode(bytes.subarray(0, HEAD_BYTES));

async function decodeText(bytes: Uint8Array, pace: Pace): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += MB) {
    await pace(start / bytes.length);
    try {
      parts.push(decoder.decode(bytes.subarray(start, start + MB), { stream: start + MB < bytes.length }));
    } catch {
      if (looksLikeJson(peek(bytes))) throw new Refusal("cut-off");
      throw new Refusal("not-utf-8");
    }
  }
  return parts.join("");
}

/** The texts in a file. One that is past a limit is refused before it is read. */
export async function unpack(file: ByteSource, pace: Pace): Promise<string[]> {
  if (file.size > MAX_FILE_MB * MB) throw new Refusal("file-too-large");
  const head = await file.read(Math.min(HEAD_BYTES, file.size));
  // Our export is mostly ids and timestamps, and a backup that the app wrote should restore.
  if (file.size > MAX_TEXT_MB * MB && !OUR_EXPORT.test(peek(head))) throw new Refusal("text-too-large");

  const bytes = new Uint8Array(file.size);
  bytes.set(head);
  for (let start = head.length; start < file.size; start += 4 * MB) {
    await pace(start / file.size / 3);
    bytes.set(await file.read(Math.min(4 * MB, file.size - start)), start);
  }
  return [await decodeText(bytes, paceOfStep(pace, 1 / 3, 1))];
}
