import { recogniseExport } from "./own-export";
import type { Pace } from "./pace";
import { Refusal } from "./refusal";
import type { Reader } from "./types";
import { type ByteSource, looksLikeJson, unpack } from "./unpack";

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("cut-off");
  }
}

function recognise([text = ""]: string[]): Reader | null {
  if (text.trim() === "") throw new Refusal("empty");
  return looksLikeJson(text) ? recogniseExport(parseJson(text)) : null;
}

/** Knows a file by its content, and returns its reader. It rejects only if `file.read` or `pace` does. */
export async function openDiaryFile(file: ByteSource, pace: Pace): Promise<Reader | Refusal> {
  try {
    return recognise(await unpack(file, pace)) ?? new Refusal("unknown");
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
