import { EXPORT_FORMAT } from "../../records";
import { MAX_EXPORT_MB, MAX_TEXT_MB } from "../limits";
import { type ProgressCallback, progressOfStep } from "../progress";
import { decoded, Refusal } from "../refusal";
import {
  type ByteSource,
  isBinary,
  looksLikeJson,
  looseText,
  MB,
  readRange,
  readText,
  sourceOf,
} from "./bytes";
import { openZip, type ZipMember } from "./zip";

const HEAD_BYTES = 4096;
/** A file up to this size is read in one go, since each read waits its turn behind the screen. */
const READ_AT_ONCE = 16 * MB;
const OUR_EXPORT = new RegExp(`^\\{\\s*"format":\\s*"${EXPORT_FORMAT.format}"`);
const HIDDEN_OR_MEDIA = /(^|\/)(\.[^/]|(photos|videos|audios|pdfs|assets)\/)/;
/** A part of an OpenDocument, Numbers, Word or binary Excel file. */
const OTHER_DOCUMENT = /^(content\.xml|Index\/.*\.iwa|word\/document\.xml|xl\/workbook\.bin)$/;
/** The start of an .xls or .doc file, and of a workbook that has a password. */
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

export interface NamedText {
  /** Its path in the zip. Empty for a file that is no zip. */
  name: string;
  text: string;
}

/** What a file holds, for each format to look through. */
export interface Contents {
  /** A zip's members, but for media and hidden files. */
  members: ZipMember[];
  /** Unpacks the members whose names match. A file that is no zip gives its own text, unless that is JSON. */
  texts(names: RegExp): Promise<NamedText[]>;
  /** The file, or each JSON member, parsed. */
  json: unknown[];
  onProgress: ProgressCallback;
}

export const parseJson = (text: string): unknown => decoded<unknown>(() => JSON.parse(text));

async function zipContents(file: ByteSource, onProgress: ProgressCallback): Promise<Contents> {
  const members = (await openZip(file)).filter(({ name }) => !HIDDEN_OR_MEDIA.test(name));
  if (members.some(({ name }) => OTHER_DOCUMENT.test(name))) throw new Refusal("other-document");

  async function texts(names: RegExp): Promise<NamedText[]> {
    const wanted = members.filter(({ name }) => names.test(name));
    if (wanted.reduce((sum, { size }) => sum + size, 0) > MAX_TEXT_MB * MB)
      throw new Refusal("text-too-large");
    const found: NamedText[] = [];
    for (const [index, { name, unpack }] of wanted.entries()) {
      const step = progressOfStep(onProgress, index / wanted.length, (index + 1) / wanted.length);
      const bytes = await unpack(progressOfStep(step, 0, 0.5));
      found.push({ name, text: await readText(sourceOf(bytes), progressOfStep(step, 0.5, 1)) });
    }
    return found;
  }
  const json = (await texts(/\.json$/i)).flatMap(({ text }) =>
    looksLikeJson(text) ? [parseJson(text)] : [],
  );
  return { members, texts, json, onProgress };
}

/** Whatever is past a limit is refused before it is read. */
export async function openContents(source: ByteSource, onProgress: ProgressCallback): Promise<Contents> {
  const file = source.size <= READ_AT_ONCE ? sourceOf(await readRange(source, 0, source.size)) : source;
  const head = await readRange(file, 0, HEAD_BYTES);
  if (/^PK[^ -~]/.test(looseText(head))) return zipContents(file, onProgress);
  if (OLD_OFFICE.every((byte, at) => head[at] === byte)) throw new Refusal("other-document");
  if (OUR_EXPORT.test(looseText(head))) {
    if (file.size > MAX_EXPORT_MB * MB) throw new Refusal("export-too-large");
  } else if (file.size > MAX_TEXT_MB * MB) throw new Refusal(isBinary(head) ? "unknown" : "text-too-large");

  const text = await readText(file, onProgress);
  if (!/\S/.test(text)) throw new Refusal("empty");
  if (looksLikeJson(text)) return { members: [], texts: async () => [], json: [parseJson(text)], onProgress };
  return { members: [], texts: async () => [{ name: "", text }], json: [], onProgress };
}
