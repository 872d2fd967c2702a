import { readFileSync } from "node:fs";

import { BLANK_PATH } from "../tools/browser";
import { readPool } from "../tools/browser-storage";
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

const JOURNAL_START = Buffer.from("d9d505f920a163d7", "hex");

/** Runs in SQLite's worker. It stops there before the write that passes `bytes`, and tells the page. */
function stopAtWrite(bytes) {
  const files = self.FileSystemSyncAccessHandle.prototype;
  const { write } = files;
  const channel = new BroadcastChannel("stopped");
  files.write = function (...args) {
    if ((bytes -= args[0].byteLength) > 0) return write.apply(this, args);
    channel.postMessage("");
    for (;;);
  };
}

for (const kilobytes of [600, 1800]) {
  test(`a restore that is killed after ${kilobytes} KB leaves none of the file, and says so`, async ({
    app,
    page,
  }) => {
    test.setTimeout(120_000);
    await app.open(written(6), "/settings");
    await chooseFile(app, exportFile(inventFullDays(700, "2027-01-05")));
    await app.id("import-confirm").waitFor();
    await page
      .workers()
      .at(-1)
      .evaluate(stopAtWrite, kilobytes * 1000);
    // Leaving the page ends the worker where it is.
    await page.evaluate((path) => {
      new BroadcastChannel("stopped").onmessage = () => location.replace(path);
    }, BLANK_PATH);
    await app.id("import-confirm").tap();
    await page.waitForURL(BLANK_PATH);

    // The kill came in the midst of the commit: the database has some of the new rows, and its journal is still there.
    const pool = await readPool(page);
    const file = (name) => pool.find(({ bytes }) => bytes.subarray(0, 512).includes(`${name}\0`)).bytes;
    expect(file("diary.db").includes("Email report")).toBe(true);
    expect(file("diary.db-journal").includes(JOURNAL_START)).toBe(true);

    // The old worker can hold the file a moment longer.
    await expect(async () => {
      await page.goto("/");
      await page.getByRole("heading").first().waitFor();
      await expect(app.field).toHaveValue("Day 6", { timeout: 500 });
    }).toPass({ timeout: 60_000 });
    await expect(page.getByText("The last import didn't finish")).toBeVisible();
    expect(
      await app.rows(
        `SELECT (SELECT count(*) FROM DayEntry) AS entries, (SELECT count(*) FROM Task) AS tasks,
           (SELECT * FROM pragma_integrity_check) AS integrity`,
      ),
    ).toEqual([{ entries: 1, tasks: 0, integrity: "ok" }]);
  });
}

/** Runs in SQLite's worker. One write of several pages fails: the first, or the shorter one that ends the run. */
function failBatch(which) {
  const files = self.FileSystemSyncAccessHandle.prototype;
  const { write } = files;
  let longest = 0;
  files.write = function (bytes, options) {
    longest = Math.max(longest, bytes.byteLength);
    if (bytes.byteLength <= 4096 || (which === "last" && bytes.byteLength === longest))
      return write.call(this, bytes, options);
    files.write = write;
    throw new DOMException("Full", "QuotaExceededError");
  };
}

for (const which of ["first", "last"]) {
  test(`a restore whose ${which} batch of pages fails says so, and is whole at the next try`, async ({
    app,
    page,
  }) => {
    const days = inventFullDays(300, "2027-01-05");
    await app.open(written(6), "/settings");
    // With the same ids in each run, the pages fall into the same batches.
    const file = JSON.parse(exportFile(days));
    file.tasks.forEach((task, index) => (task.id = `${index}`.padStart(36, "0")));
    await chooseFile(app, JSON.stringify(file));
    await page.workers().at(-1).evaluate(failBatch, which);
    await app.id("import-confirm").tap();
    await expect(page.getByText("nothing was imported")).toBeVisible();

    await confirmImport(app);
    const stored = await app.rows("SELECT title FROM Task ORDER BY date, position");
    expect(stored.map(({ title }) => title)).toEqual(days.flatMap(({ tasks }) => tasks));
    expect(await app.rows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  });
}
