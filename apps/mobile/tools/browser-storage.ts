import type { Page } from "@playwright/test";

import { BLANK_PATH } from "./browser";

// expo-sqlite keeps a pool of files in the origin's private storage. Each starts with a header that names its content.
const POOL = "expo-sqlite";
const HEADER_BYTES = 4096;
/** A long diary is more than the browser takes in one message. */
const MESSAGE_BYTES = 8 << 20;

interface PoolFile {
  name: string;
  bytes: Buffer;
}

/** Leaves the app, and reads every file that it keeps. */
export async function readPool(page: Page): Promise<PoolFile[]> {
  await page.goto(BLANK_PATH);
  const files = await page.evaluate(async (pool) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool);
    const found: [string, string][] = [];
    for await (const name of folder.keys()) {
      const file = await (await folder.getFileHandle(name)).getFile();
      found.push([name, new Uint8Array(await file.arrayBuffer()).toBase64()]);
    }
    return found;
  }, POOL);
  return files.map(([name, base64]) => ({ name, bytes: Buffer.from(base64, "base64") }));
}

export const SPARE = "spare.db";

/** Without a `name`, the diary in use: each repair goes on under a higher number. */
async function findDatabase(page: Page, name?: string): Promise<PoolFile> {
  const files = await readPool(page);
  const repairs = await page.evaluate(() => Number(localStorage.getItem("diaries-set-aside")));
  const wanted = name ?? (repairs === 0 ? "diary.db" : `diary-${repairs + 1}.db`);
  const file = files.find(({ bytes }) => bytes.subarray(0, HEADER_BYTES).includes(`/${wanted}\0`));
  if (!file) throw new Error("The browser holds no such database.");
  return file;
}

export async function readDatabase(page: Page, name?: string): Promise<Buffer> {
  return (await findDatabase(page, name)).bytes.subarray(HEADER_BYTES);
}

/** Lets a fresh app create its database, then swaps the file's content. The app needs no code for seeding. */
export async function plantDatabase(page: Page, database: Buffer): Promise<void> {
  await page.goto("/");
  await page.getByTestId("onboarding-skip").waitFor();
  await overwriteDatabase(page, database);
}

/** Leaves the app, and replaces the content of a database that it has. */
export async function overwriteDatabase(page: Page, database: Buffer, databaseName?: string): Promise<void> {
  const { name, bytes } = await findDatabase(page, databaseName);
  const whole = Buffer.concat([bytes.subarray(0, HEADER_BYTES), database]);
  const parts = await page.evaluateHandle((): BlobPart[] => []);
  for (let start = 0; start < whole.length; start += MESSAGE_BYTES) {
    const base64 = whole.toString("base64", start, start + MESSAGE_BYTES);
    await parts.evaluate((parts, base64) => parts.push(Uint8Array.fromBase64(base64)), base64);
  }
  await parts.evaluate(
    async (parts, { pool, name }) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool);
      const handle = await folder.getFileHandle(name);
      // The app's worker keeps the file for a moment after its page has gone.
      for (let tries = 0; ; tries++) {
        try {
          const stream = await handle.createWritable();
          for (const part of parts) await stream.write(part);
          return await stream.close();
        } catch (error) {
          if (tries === 1000) throw error;
        }
      }
    },
    { pool: POOL, name },
  );
  await parts.dispose();
}
