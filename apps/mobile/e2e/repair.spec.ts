import { overwriteDatabase, plantDatabase, readDatabase, SPARE } from "../tools/browser-storage";
import { asVersion1, damagedAround, PAGE_BYTES, withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY, written } from "./app";
import { ALL_CHANGES, fileFaults } from "./file-faults";
import { deleteAll, downloadExport, filesHolding, watchCopies } from "./your-data";

const DAYS = inventDays(400, TODAY, false).map((day) => ({
  ...day,
  sentence: `On ${day.date}: ${day.sentence}`,
  tasks: [`Task of ${day.date}`],
}));
const FILE = diaryFile(DAYS);
const NO_DATABASE = Buffer.alloc(8192, "no diary");

const rowsOf = (file) =>
  withDatabase(file, (db) => ["DayEntry", "Task"].map((table) => db.all(`SELECT * FROM ${table}`))).result;

test("the app copies the diary by itself, Repair brings it back each time, and Delete all leaves no word", async ({
  app,
  page,
}) => {
  const copied = await watchCopies(page);
  await app.open(DAYS);
  await copied();
  for (const damaged of [
    Buffer.from(FILE).fill(0x7f, PAGE_BYTES, PAGE_BYTES + 1),
    Buffer.from(FILE).fill(0x7f, 0, 1),
    FILE.subarray(0, FILE.length * 0.6),
    Buffer.alloc(0),
  ]) {
    await overwriteDatabase(page, damaged);
    await page.goto("/timeline");
    await expect(app.text("Your diary is damaged")).toBeVisible();
    await app.id("repair").tap();
    await expect(page.getByText("Repaired. 400 days are back")).toBeVisible({ timeout: 60_000 });
    await expect(app.field).toHaveValue(DAYS.at(-1).sentence);
    expect(rowsOf(await readDatabase(page))).toEqual(rowsOf(FILE));
  }
  await page.goto("/settings");
  await deleteAll(app);
  expect(await filesHolding(app, "On 202")).toBe(0);
});

// Nothing reaches the files after the fault, which leaves them as a kill would.
test("a kill while copying leaves the earlier spare whole", async ({ app, page }) => {
  test.setTimeout(400_000);
  const [faults, copied] = [await fileFaults(page), await watchCopies(page)];
  // It was last opened today, so the copy is all that a launch writes.
  const change = `PRAGMA application_id = 1; UPDATE Settings SET lastOpenedDate = '${TODAY}'`;
  const changed = withDatabase(diaryFile(written(5, 6)), (db) => db.exec(change)).bytes;
  await plantDatabase(page, changed);
  let kills = 0;
  for (let isKilled = true; isKilled; kills++) {
    await overwriteDatabase(page, diaryFile(written(5)), SPARE);
    await overwriteDatabase(page, changed);
    faults.failAtLaunch(ALL_CHANGES, 8 + kills * 13);
    await page.goto("/");
    await copied();
    isKilled = (await faults.thrown()) > 0;

    await overwriteDatabase(page, NO_DATABASE);
    await page.goto("/");
    const sentences = (await downloadExport(app)).file.dayEntries.map(({ sentence }) => sentence);
    expect([isKilled && ["Day 5"], ["Day 5", "Day 6"]]).toContainEqual(sentences);
  }
  expect(kills).toBeGreaterThan(4);
});

test("a kill while repairing leads to Repair again, with nothing more lost", async ({ app, page }) => {
  test.setTimeout(400_000);
  const faults = await fileFaults(page);
  const file = diaryFile(written(5, 6));
  await plantDatabase(page, NO_DATABASE);
  await overwriteDatabase(page, file, SPARE);
  let kills = 0;
  for (; !(await app.field.isVisible()); kills++) {
    await page.goto("/");
    await app.id("repair").waitFor();
    await faults.fail(ALL_CHANGES, kills * 2);
    await app.id("repair").tap();
    await app.field.or(page.getByText(/repair again|Couldn't repair/)).waitFor();
  }
  expect([kills > 10, rowsOf(await readDatabase(page))]).toEqual([true, rowsOf(file)]);
});

test("the spare gives its space to a save when a private window's quota is used up", async ({
  app,
  page,
  site,
}) => {
  const copied = await watchCopies(page);
  await app.open(DAYS);
  await copied();
  await readDatabase(page);
  const cdp = await page.context().newCDPSession(page);
  const { usage } = await cdp.send("Storage.getUsageAndQuota", { origin: site });
  await cdp.send("Storage.overrideQuotaForOrigin", { origin: site, quotaSize: usage });
  await page.goto("/");
  await app.write("Saved in the spare's place");
  expect(await readDatabase(page, SPARE)).toHaveLength(0);
});

testAccess("The error screens", async ({ app, page, days, check }) => {
  const faults = await fileFaults(page);
  await plantDatabase(page, days > 0 ? damagedAround(FILE, `On ${TODAY}`) : NO_DATABASE);
  await page.goto("/");
  await app.id("repair").waitFor();
  await check("damaged");
  await app.openSheet(app.button("Delete all data"));
  await check("delete-all");
  await app.closeSheet();
  await app.id("repair").tap();
  await app.box(app.id("repair-done"));
  await check("repaired");
  await page.goto("/settings");
  await deleteAll(app);

  faults.failAtLaunch(["write"]);
  await page.goto("/");
  await app.text("Storage is full").waitFor();
  await check("full");

  await plantDatabase(page, asVersion1(FILE));
  faults.failAtLaunch(["write"]);
  await page.goto("/");
  await app.text("Your diary couldn't be updated").waitFor();
  await check("not-upgraded");
  await deleteAll(app);

  await plantDatabase(page, withDatabase(FILE, (db) => db.exec("PRAGMA user_version = 99")).bytes);
  await page.goto("/");
  await app.id("repair").waitFor();
  await check("newer");
});
