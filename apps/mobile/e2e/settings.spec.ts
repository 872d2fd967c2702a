import { readFileSync } from "node:fs";

import { readPool } from "../tools/browser-storage";
import { expect, test, TODAY } from "./app";

test("reminders are kept in the browser, which says that they won't ring", async ({ app, page }) => {
  await page.goto("/progress");
  await app.button("Remind me at 21:00").tap();
  await app.button("Settings").tap();
  await expect(app.text("Reminders ring only in the phone app.")).toBeVisible();
  for (const time of ["07:03", "21:00"]) {
    await app.openSheet(app.button("Add a reminder"));
    await page.getByLabel("Time", { exact: true }).fill(time);
    await app.button("Set reminder").tap();
  }
  await expect(app.text("You already have a reminder at 21:00")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("switch")).toHaveCount(2);
  await page.getByLabel("Reminder at 07:03").uncheck();
  await app.button("Delete the 21:00 reminder").tap();
  await expect(page.getByRole("switch")).toHaveCount(1);
});

test("a chosen theme outranks the system's and survives a reload", async ({ app, page }) => {
  await app.open([], "/settings");
  await page.getByRole("radio", { name: "Dark" }).tap();
  await app.button("Back").tap();
  await app.write("Night");
  await page.reload();
  await expect(app.field).toHaveCSS("color", "rgb(250, 250, 250)");
});

test("the export downloads the rows as they are stored", async ({ app, page }) => {
  await app.install();
  await app.addTask('Say "hi" 👍🏽');
  await app.field.fill("雨だった 🌧️ '); DROP TABLE x;--");
  await app.button("Settings").tap();
  const [download] = await Promise.all([page.waitForEvent("download"), app.id("export-json").tap()]);
  const file = JSON.parse(readFileSync(await download.path(), "utf8"));
  expect(download.suggestedFilename()).toBe(`one-sentence-diary-${TODAY}.json`);
  expect([file.dayEntries[0].sentence, file.tasks[0].title]).toEqual([
    "雨だった 🌧️ '); DROP TABLE x;--",
    'Say "hi" 👍🏽',
  ]);
  expect(file.dayEntries).toEqual(await app.rows("SELECT * FROM DayEntry"));
  expect(file.tasks).toEqual(await app.rows("SELECT * FROM Task"));
});

test("Delete all data needs the word, returns to First launch and leaves no trace", async ({ app, page }) => {
  await app.install();
  await app.write("A first secret");
  await app.write("A second secret, somewhat longer");
  await app.addTask("A secret task");
  await app.button("Settings").tap();
  await app.button("Delete all data").tap();
  await page.getByLabel("Type delete to confirm").fill("delet");
  await expect(app.button("Delete everything")).toBeDisabled();
  await page.getByLabel("Type delete to confirm").fill("  DeLete ");
  await app.button("Delete everything").tap();
  await app.id("onboarding-skip").tap();
  await expect(app.field).toHaveValue("");
  await expect(app.id("streak-current")).toHaveText("0");
  expect((await readPool(page)).filter(({ bytes }) => bytes.includes("secret"))).toEqual([]);
});
