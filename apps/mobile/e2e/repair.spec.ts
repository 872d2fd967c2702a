import { plantDatabase } from "../tools/browser-storage";
import { asVersion1, damagedAround, withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY } from "./app";
import { fileFaults } from "./file-faults";
import { deleteAll, downloadExport, filesHolding } from "./your-data";

const DAYS = inventDays(400, TODAY, false).map((day) => ({
  ...day,
  sentence: `On ${day.date}: ${day.sentence}`,
  tasks: [`Task of ${day.date}`],
}));
const FILE = diaryFile(DAYS);

async function openDamaged(app, file) {
  await plantDatabase(app.page, file);
  await app.page.goto("/");
  await expect(app.text("Your diary is damaged")).toBeVisible();
  await expect(app.id("rescue-report")).toContainText("be read", { timeout: 60_000 });
}

async function startAgain(app) {
  await app.button("Start again").tap();
  await app.button("Start a new diary").tap();
}

test("a damaged diary is exported, set aside, restored and at last deleted", async ({ app, page }) => {
  await openDamaged(app, damagedAround(FILE, `Task of ${TODAY}`));
  const { path, file } = await downloadExport(app);
  expect(file.dayEntries.map(({ sentence }) => sentence)).toEqual(DAYS.map(({ sentence }) => sentence));
  await expect(app.text("400 days can still be read")).toBeVisible();
  await expect(app.text(`${400 - file.tasks.length} tasks could not be read.`)).toBeVisible();

  await startAgain(app);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.id("import-file").tap()]);
  await chooser.setFiles(path);
  await app.id("import-confirm").tap();
  await expect(app.field).toHaveValue(DAYS.at(-1).sentence);
  expect(await filesHolding(app, `On ${TODAY}`)).toBe(2);

  await page.goto("/settings");
  await deleteAll(app);
  expect(await filesHolding(app, `On ${TODAY}`)).toBe(0);
});

for (const [name, damaged] of [
  ["in a month that no screen has read", damagedAround(FILE, "On 2026-03-15")],
  ["in a version 1 file", damagedAround(asVersion1(FILE), "On 2026-03-15")],
  ["that cut the file short", FILE.subarray(0, FILE.length * 0.9)],
]) {
  test(`damage ${name} is found and counted, and Delete all still works`, async ({ app }) => {
    await openDamaged(app, damaged);
    const { file } = await downloadExport(app);
    const rescued = file.dayEntries.filter(({ sentence }) => sentence).length;
    expect([rescued > 300, rescued < 400]).toEqual([true, true]);
    await expect(app.text(`${rescued} days can still be read`)).toBeVisible();
    await deleteAll(app);
    expect(await filesHolding(app, "soup")).toBe(0);
  });
}

testAccess("The error screens", async ({ app, page, days, check }) => {
  const faults = await fileFaults(page);
  await openDamaged(app, days > 0 ? damagedAround(FILE, `On ${TODAY}`) : Buffer.alloc(8192, "no diary"));
  await check("damaged");
  await app.openSheet(app.button("Start again"));
  await check("start-again");
  await app.closeSheet();
  await app.openSheet(app.button("Delete all data"));
  await check("delete-all");
  await app.closeSheet();
  await deleteAll(app);

  faults.failAtLaunch(["write"]);
  await page.goto("/");
  await app.text("Storage is full").waitFor();
  await check("full");

  await plantDatabase(page, asVersion1(FILE));
  faults.failAtLaunch(["write"]);
  await page.goto("/");
  await app.text("400 days can still be read").waitFor();
  await check("not-upgraded");
  await deleteAll(app);

  await plantDatabase(page, withDatabase(FILE, (db) => db.exec("PRAGMA user_version = 99")).bytes);
  await page.goto("/");
  await app.button("Retry").waitFor();
  await check("newer");
});
