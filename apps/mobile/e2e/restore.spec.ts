import { readFileSync } from "node:fs";

import { BLANK_PATH } from "../tools/browser";
import { exportFile } from "../tools/export-file";
import { inventFullDays } from "../tools/seed";
import { expect, test, TODAY, written } from "./app";
import { chooseFile, confirmImport } from "./import";

test("a new phone gets its diary back from First launch", async ({ app, page }) => {
  const file = readFileSync("fixtures/v1/export.json", "utf8");
  await page.goto("/");
  await chooseFile(app, file);
  await app.button("Back").tap();
  await chooseFile(app, file);
  await expect(app.id("import-preview")).toContainText("February 29, 2024 to January 6, 2027");
  await confirmImport(app);

  const { dayEntries } = JSON.parse(file);
  await expect(app.field).toHaveValue(dayEntries.at(-1).sentence);
  expect(await app.rows("SELECT date, sentence, score, createdAt, updatedAt FROM DayEntry")).toEqual(
    dayEntries,
  );
});

test("screens that were open follow an import, and the same file then has nothing new", async ({ app }) => {
  const file = exportFile([...written(3, 4, 5), { date: TODAY, sentence: "Another day", score: 72 }]);
  await app.open(written(6));
  for (const tab of ["calendar", "timeline", "progress", "today"]) await app.tab(tab);
  await app.button("Settings").tap();
  await chooseFile(app, file);
  await expect(app.id("import-preview")).toContainText(
    /New days3Already hereYours stay; the others are kept/,
  );
  await confirmImport(app);

  await expect(app.field).toHaveValue("Day 6");
  await expect(app.id("score-value")).toHaveText("72");
  await expect(app.id("streak-current")).toHaveText("4");
  await app.tab("calendar");
  await expect(app.dot("2027-01-03", "filled")).toBeVisible();
  await app.tab("timeline");
  await expect(app.id("timeline-card-2027-01-04")).toContainText("Day 4");
  await app.tab("progress");
  await expect(app.id("entries-total")).toHaveText("4");

  await app.tab("today");
  await app.button("Settings").tap();
  await chooseFile(app, file);
  await expect(app.id("import-preview")).toContainText("nothing new");
  await expect(app.id("import-confirm")).toHaveCount(0);
});

test("a refused file names its cause, and another can be chosen", async ({ app }) => {
  const file = exportFile(written(5));
  await app.open([], "/settings");
  await chooseFile(app, file.slice(0, -9));
  await expect(app.id("import-error")).toContainText("cut off");
  await chooseFile(app, file, app.button("Choose another file"));
  await confirmImport(app);
  await expect(app.id("streak-current")).toHaveText("1");
});

test("closing the page during an import leaves all of the file or none", async ({ app, page }) => {
  test.setTimeout(300_000);
  const days = inventFullDays(700, "2027-01-05");
  const file = exportFile(days);
  const none = { entries: 1, tasks: 0, integrity: "ok" };
  const all = { entries: 701, tasks: days.flatMap(({ tasks }) => tasks).length, integrity: "ok" };

  await app.open(written(6), "/settings");
  await chooseFile(app, file);
  await app.id("import-confirm").waitFor();
  const start = Date.now();
  await confirmImport(app);
  const duration = Date.now() - start;

  let found = all;
  for (let kill = 0; kill < 5; kill++) {
    if (found.entries > 1) {
      await page.goto(BLANK_PATH);
      const wipe = async () =>
        (await navigator.storage.getDirectory()).removeEntry("expo-sqlite", { recursive: true });
      await expect(() => page.evaluate(wipe)).toPass();
      await app.open(written(6), "/settings");
    } else await page.goto("/settings");
    await chooseFile(app, file);
    // Leaving the page ends SQLite's worker wherever it is.
    await app
      .id("import-confirm")
      .evaluate(
        (button, [path, delay]) => void (button.click(), setTimeout(() => location.replace(path), delay)),
        [BLANK_PATH, (duration * kill) / 10],
      );
    await page.waitForURL(BLANK_PATH);

    // Opening the diary rolls back what was half written. The old worker can hold the file a moment longer.
    await expect(async () => {
      await page.goto("/");
      await page.getByRole("heading").first().waitFor();
      await expect(app.field).toHaveValue("Day 6", { timeout: 500 });
    }).toPass({ timeout: 60_000 });
    [found] = await app.rows(
      `SELECT (SELECT count(*) FROM DayEntry) AS entries, (SELECT count(*) FROM Task) AS tasks,
         (SELECT * FROM pragma_integrity_check) AS integrity`,
    );
    expect([none, all]).toContainEqual(found);
  }
});
