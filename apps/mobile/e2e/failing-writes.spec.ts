import { plantDatabase } from "../tools/browser-storage";
import { asVersion1, withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { expect, test, TODAY, written } from "./app";
import { ALL_CHANGES, fileFaults } from "./file-faults";
import { deleteAll, downloadExport, filesHolding } from "./your-data";

for (const methods of [["write"], ALL_CHANGES]) {
  test(`saving resumes and lasts, at whichever step ${methods} began to fail`, async ({ app, page }) => {
    test.setTimeout(400_000);
    const faults = await fileFaults(page);
    await app.open(written(5, 6));
    let step = 0;
    for (let thrown = 1; thrown > 0; step++) {
      await app.write(`Before step ${step}`);
      await faults.fail(methods, step);
      await app.field.fill(`At step ${step}`);
      await app.field.blur();
      await expect(app.status).toHaveText(/^(Not saved|Saved)$/);
      thrown = await faults.thrown();
      await faults.mend();
      await expect(app.status).toHaveText("Saved");
      await page.reload();
      await expect(app.field).toHaveValue(`At step ${step}`);
    }
    expect(step).toBeGreaterThan(10);
    expect(await app.rows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  });
}

test("a version 1 diary migrates whole, though it is killed at one step after another", async ({
  app,
  page,
}) => {
  test.setTimeout(400_000);
  const faults = await fileFaults(page);
  const file = diaryFile(inventDays(60, TODAY, true));
  await plantDatabase(page, asVersion1(file));

  // Nothing reaches the files after the fault, which leaves them as a kill would.
  let kills = 0;
  for (; ; kills++) {
    faults.failAtLaunch(ALL_CHANGES, kills * 2);
    await page.goto("/");
    await app.button("Retry").or(app.field).waitFor();
    if (await app.field.isVisible()) break;
  }
  expect(kills).toBeGreaterThan(10);

  await page.goto("/");
  await app.field.waitFor();
  for (const sql of ["SELECT * FROM DayEntry", "SELECT * FROM Task", "PRAGMA integrity_check"]) {
    expect(await app.rows(sql)).toEqual(withDatabase(file, (db) => db.all(sql)).result);
  }
});

test("with storage full, the export holds what is pending, and Delete all works", async ({ app, page }) => {
  const faults = await fileFaults(page);
  await app.open(written(5));
  await app.write("A stored secret");
  await faults.fail(["write"]);
  await app.field.fill("A pending secret");
  await app.id("task-add").fill("Half a ta");
  await app.button("Settings").tap();

  const { file } = await downloadExport(app);
  expect(file.dayEntries.map(({ sentence }) => sentence)).toEqual(["Day 5", "A pending secret"]);
  expect(JSON.stringify(file)).toContain("Half a ta");
  await deleteAll(app);
  expect(await filesHolding(app, "secret")).toBe(0);
});

test("storage fills at each step of a commit, and the diary can be exported, also after a restart", async ({
  app,
  page,
}) => {
  test.setTimeout(400_000);
  const faults = await fileFaults(page);
  const exported = async () => (await downloadExport(app)).file.dayEntries.map(({ sentence }) => sentence);
  await app.open(written(5, 6));
  let step = 0;
  for (; ; step++) {
    await app.write(`Before step ${step}`);
    await faults.fail(["write"], step);
    await app.field.fill(`At step ${step}`);
    await app.field.blur();
    await expect(app.status).toHaveText(/^(Not saved|Saved)$/);
    if ((await app.status.textContent()) === "Saved") break;
    await app.button("Settings").tap();
    expect(await exported()).toEqual(["Day 5", `At step ${step}`]);

    faults.failAtLaunch(["write"]);
    await page.reload();
    expect(await exported()).toEqual(["Day 5", `Before step ${step}`]);
    await page.goto("/");
  }
  expect(step).toBeGreaterThan(10);
  expect(await app.rows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
});
