// The zip libraries that read by random access need compression streams, which Hermes lacks.
// The offsets below are those of PKWARE's APPNOTE, section 4.3.
import { buf as crc32 } from "crc-32";
import { Inflate } from "fflate";

import type { ProgressCallback } from "../progress";
import { decoded, Refusal } from "../refusal";
import { type ByteSource, looseText, MB, readRange } from "./bytes";

const SIGNATURES = { end: 0x06054b50, zip64Locator: 0x07064b50, member: 0x02014b50 };
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
/** A size or offset that is too large for its field, and stands among the member's extra fields. */
const IN_ZIP64 = 0xffffffff;
const LARGEST_DIRECTORY = 64 * MB;
const [STORED, DEFLATED] = [0, 8];
/** A piece can grow a thousandfold before its size is checked. */
const PIECE_BYTES = 16 << 10;
const READ_AHEAD_BYTES = 128 << 10;

export interface ZipMember {
  name: string;
  /** Once unpacked. */
  size: number;
  unpack(onProgress: ProgressCallback): Promise<Uint8Array>;
}

interface DirectoryEntry extends Pick<ZipMember, "name" | "size"> {
  packedSize: number;
  offset: number;
  method: number;
  checksum: number;
  isEncrypted: boolean;
}

type Read = (offset: number, length: number) => Promise<DataView>;

const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;
const bytesOf = (view: DataView): Uint8Array => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

function assertSound(isSound: boolean): void {
  if (!isSound) throw new Refusal("cut-off");
}

/** Reads a little ahead, since a zip of daily notes has thousands of tiny members side by side. */
function readerOf(file: ByteSource): Read {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return async (offset, length) => {
    assertSound(offset + length <= file.size);
    if (offset < start || offset + length > start + held.length) {
      held = await readRange(file, offset, Math.max(length, READ_AHEAD_BYTES));
      start = offset;
    }
    return new DataView(held.buffer, held.byteOffset + offset - start, length);
  };
}

async function readDirectory(read: Read, fileSize: number): Promise<DataView> {
  const tailSize = Math.min(fileSize, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await read(fileSize - tailSize, tailSize);
  let end = tailSize - END_BYTES;
  while (end >= 0 && u32(tail, end) !== SIGNATURES.end) end--;
  assertSound(end >= 0);

  const locator = end - LOCATOR_BYTES;
  const isZip64 = locator >= 0 && u32(tail, locator) === SIGNATURES.zip64Locator;
  const end64 = isZip64 && (await read(u64(tail, locator + 8), 56));
  const size = end64 ? u64(end64, 40) : u32(tail, end + 12);
  assertSound(size <= LARGEST_DIRECTORY);
  return read(end64 ? u64(end64, 48) : u32(tail, end + 16), size);
}

function listEntries(directory: DataView): DirectoryEntry[] {
  const entries: DirectoryEntry[] = [];
  for (let at = 0; at < directory.byteLength;) {
    assertSound(u32(directory, at) === SIGNATURES.member);
    const extras = at + 46 + u16(directory, at + 28);
    const comment = extras + u16(directory, at + 30);
    let zip64 = extras;
    while (zip64 + 4 <= comment && u16(directory, zip64) !== 1) zip64 += 4 + u16(directory, zip64 + 2);
    let largeFields = 0;
    const field = (place: number): number =>
      u32(directory, place) === IN_ZIP64
        ? u64(directory, zip64 + 4 + 8 * largeFields++)
        : u32(directory, place);

    entries.push({
      name: looseText(bytesOf(directory).subarray(at + 46, extras)),
      isEncrypted: (u16(directory, at + 8) & 1) === 1,
      method: u16(directory, at + 10),
      checksum: u32(directory, at + 16),
      size: field(at + 24),
      packedSize: field(at + 20),
      offset: field(at + 42),
    });
    at = comment + u16(directory, at + 32);
    assertSound(at <= directory.byteLength);
  }
  return entries;
}

async function unpack(read: Read, entry: DirectoryEntry, onProgress: ProgressCallback): Promise<Uint8Array> {
  const { size, packedSize, offset, method } = entry;
  if (entry.isEncrypted || (method !== STORED && method !== DEFLATED)) throw new Refusal("locked-zip");
  const header = await read(offset, 30);
  // No checksum covers the name, which can be a note's date.
  assertSound(looseText(bytesOf(await read(offset + 30, u16(header, 26)))) === entry.name);
  const start = offset + 30 + u16(header, 26) + u16(header, 28);

  const bytes = new Uint8Array(size);
  let filled = 0;
  function add(part: Uint8Array): void {
    assertSound(filled + part.length <= size);
    bytes.set(part, filled);
    filled += part.length;
  }
  const inflate = method === DEFLATED ? new Inflate(add) : { push: add };
  for (let done = 0; done < packedSize; done += PIECE_BYTES) {
    await onProgress(done / packedSize);
    const piece = bytesOf(await read(start + done, Math.min(PIECE_BYTES, packedSize - done)));
    decoded(() => inflate.push(piece, done + PIECE_BYTES >= packedSize));
  }
  assertSound(filled === size && crc32(bytes) >>> 0 === entry.checksum);
  return bytes;
}

/** Lists a zip's members from the directory at its end. No member is read until it is unpacked. */
export async function openZip(file: ByteSource): Promise<ZipMember[]> {
  const read = readerOf(file);
  const directory = await readDirectory(read, file.size);
  return decoded(() => listEntries(directory)).map((entry) => ({
    name: entry.name.replaceAll("\\", "/"),
    size: entry.size,
    unpack: (onProgress) => unpack(read, entry, onProgress),
  }));
}
