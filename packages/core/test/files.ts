import { readFileSync } from "node:fs";
import { join } from "node:path";

import { zipSync } from "fflate";

import { openDiaryFile, Refusal } from "../src/import";

const TODAY = "2027-01-06";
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
  return reader({ today: TODAY, timeZone: "UTC", answers: {}, onProgress: noPause, ...options });
}

export const fixture = (name) => new Uint8Array(readFileSync(join(__dirname, "imports", name)));

export const zipOf = (members) =>
  zipSync(Object.fromEntries(Object.entries(members).map(([name, content]) => [name, bytesOf(content)])));

export const daylioBackup = (json) =>
  zipOf({ "backup.daylio": Buffer.from(bytesOf(json)).toString("base64").replace(/.{76}/g, "$&\n") });

/** Each day as its date, sentence and score, then any task titles and kept texts. */
export const brief = ({ days }) =>
  days.map(({ date, sentence, score, tasks, kept }) => [
    date,
    sentence,
    score,
    ...tasks.map(({ title }) => title),
    ...kept.map(({ kind, text }) => `${kind}: ${text}`),
  ]);
