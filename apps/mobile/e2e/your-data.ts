import { readFileSync } from "node:fs";

import { readPool } from "../tools/browser-storage";
import { timeCopies } from "../tools/spare-copies";

export async function downloadExport(app, button = app.id("export-json")) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download", { timeout: 60_000 }),
    button.tap(),
  ]);
  const path = await download.path();
  return { path, name: download.suggestedFilename(), file: JSON.parse(readFileSync(path, "utf8")) };
}

export async function deleteAll(app) {
  await app.button("Delete all data").tap();
  await app.page.getByLabel("Type delete to confirm").fill("  DeLete ");
  await app.button("Delete everything").tap();
  await app.id("onboarding-skip").waitFor();
}

/** Leaves the app, and counts its files that hold `text`. */
export async function filesHolding(app, text) {
  return (await readPool(app.page)).filter(({ bytes }) => bytes.includes(text)).length;
}

/** From the next page load on, the result waits until a spare copy has been made, or has failed. */
export async function watchCopies(page) {
  await page.addInitScript(timeCopies);
  return () => page.waitForFunction(() => window.copies.length > 0);
}
