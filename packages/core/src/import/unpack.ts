import { base64 } from "@scure/base";
import { unzipSync } from "fflate";

import { EXPORT_FORMAT } from "../records";
import { type ProgressCallback, progressOfStep } from "./progress";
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
const DIARY_MEMBER = /(^|\/)[^./][^/]*\.(json|csv|daylio)$/i;
const MEDIA_MEMBER = /(^|\/)(photos|videos|audios|pdfs|assets)\//;
const WORKBOOK_MEMBER = /^(xl\/workbook\.|content\.xml$|Index\/Tables\/)/;

export interface ByteSource {
  size: number;
  /** The next `length` bytes. */
  read(length: number): Promise<Uint8Array>;
}

export function looksLikeJson(text: string): boolean {
  return /^\s*(\{\s*(["}]|$)|\[\s*([{["\]]|\d+\s*,|$))/.test(text);
}

const peek = (bytes: Uint8Array): string => new TextDecoder("utf-8").decode(bytes.subarray(0, HEAD_BYTES));

/** Photos and documents start with control codes. Text has none, unless it is UTF-16, which starts with its mark. */
function isBinary(bytes: Uint8Array): boolean {
  const isUtf16 = bytes.subarray(0, 2).every((byte) => byte >= 0xfe);
  return !isUtf16 && bytes.subarray(0, MB).some((byte) => byte > 0 && byte < 9);
}

async function decodeText(bytes: Uint8Array, onProgress: ProgressCallback): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += MB) {
    await onProgress(start / bytes.length);
    try {
      parts.push(decoder.decode(bytes.subarray(start, start + MB), { stream: start + MB < bytes.length }));
    } catch {
      if (looksLikeJson(peek(bytes))) throw new Refusal("cut-off");
      throw new Refusal(isBinary(bytes) ? "unknown" : "not-utf-8");
    }
  }
  return parts.join("");
}

/** Runs a library's decoder, whose every error means a damaged file. */
function decoded<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("cut-off");
  }
}

export const parseJson = (text: string): unknown => decoded<unknown>(() => JSON.parse(text));

/** Unpacks the members that can hold a diary, and only once their stated sizes are known to fit. */
function unzipDiaries(zip: Uint8Array): Uint8Array[] {
  const isWanted = ({ name }: { name: string }): boolean =>
    DIARY_MEMBER.test(name) && !MEDIA_MEMBER.test(name);
  let total = 0;
  unzipSync(zip, {
    filter(member) {
      if (WORKBOOK_MEMBER.test(member.name)) throw new Refusal("workbook");
      if (isWanted(member)) total += Math.max(member.size, member.originalSize);
      return false;
    },
  });
  if (total > MAX_TEXT_MB * MB) throw new Refusal("text-too-large");
  return Object.values(unzipSync(zip, { filter: isWanted }));
}

async function textOf(bytes: Uint8Array, onProgress: ProgressCallback): Promise<string> {
  // Daylio's backup is JSON in base64, whose opening brace comes out as "ew" or "ey".
  if (!/^e[wy][\w+/]{40}/.test(peek(bytes))) return decodeText(bytes, onProgress);
  const wrapped = await decodeText(bytes, progressOfStep(onProgress, 0, 0.5));
  return decodeText(
    decoded(() => base64.decode(wrapped.replace(/\s+/g, ""))),
    progressOfStep(onProgress, 0.5, 1),
  );
}

/** The texts in a file. One that is past a limit is refused before it is read. */
export async function unpack(file: ByteSource, onProgress: ProgressCallback): Promise<string[]> {
  if (file.size > MAX_FILE_MB * MB) throw new Refusal("file-too-large");
  const head = await file.read(Math.min(HEAD_BYTES, file.size));
  const isZip = /^PK[^ -~]/.test(peek(head));
  // Our export is mostly ids and timestamps, and a backup that the app wrote should restore.
  if (file.size > MAX_TEXT_MB * MB && !isZip && !OUR_EXPORT.test(peek(head)))
    throw new Refusal("text-too-large");

  const bytes = new Uint8Array(file.size);
  bytes.set(head);
  for (let start = head.length; start < file.size; start += 4 * MB) {
    await onProgress(start / file.size / 3);
    bytes.set(await file.read(Math.min(4 * MB, file.size - start)), start);
  }
  const texts: string[] = [];
  for (const member of isZip ? decoded(() => unzipDiaries(bytes)) : [bytes]) {
    texts.push(await textOf(member, progressOfStep(onProgress, 1 / 3, 1)));
  }
  return texts;
}
