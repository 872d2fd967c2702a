import { BLANK_PATH } from "../tools/browser";
import { plantDatabase } from "../tools/browser-storage";
import { withDatabase } from "../tools/database-file";
import { answerFolderPicker } from "../tools/folder-picker";
import { diaryFile, inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY } from "./app";
import { confirmImport } from "./import";
import { downloadExport } from "./your-data";

const DAYS = inventDays(400, TODAY, true);

/** The folder's finished files, as names and texts. */
const readFolder = (page) =>
  page.evaluate(async () => {
    const files = await Array.fromAsync((await window.showDirectoryPicker()).entries());
    const read = async ([name, handle]) => [name, await (await handle.getFile()).text()];
    return Promise.all(files.filter(([name]) => name.endsWith(".json")).map(read));
  });

async function chooseFolder(app, opener = app.id("backup-folder")) {
  await app.openSheet(opener);
  await app.id("backup-folder-confirm").tap();
}

test("a diary is backed up, the site is wiped, and every field comes back from the folder", async ({
  app,
  page,
  site,
}) => {
  await page.addInitScript(answerFolderPicker);
  const extras =
    "UPDATE Settings SET theme = 'dark', weekStart = 1; INSERT INTO Reminder VALUES ('a', 8, 5, 0, NULL)";
  await plantDatabase(page, withDatabase(diaryFile(DAYS), (db) => db.exec(extras)).bytes);
  await page.goto("/");
  await chooseFolder(app, app.button("Back up"));
  await expect(app.text("Your diary is backed up")).toBeVisible();

  await app.write("雨だった 🌧️");
  await app.setVisible(false);
  let files;
  await expect(async () => {
    files = await readFolder(page);
    expect(files.map(([, text]) => text.includes("雨だった"))).toEqual([true]);
  }).toPass();
  await page.goto("/settings");
  await expect(app.id("backup-status")).toHaveText("Last backed up on January 6.");
  const before = (await downloadExport(app)).file;

  // The stand-in folder is wiped with the site, so its files are put back.
  await page.goto(BLANK_PATH);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send("Storage.clearDataForOrigin", { origin: site, storageTypes: "all" });
  await app.install();
  await page.evaluate(async ([[name, text]]) => {
    const file = await (await window.showDirectoryPicker()).getFileHandle(name, { create: true });
    await new Blob([text]).stream().pipeTo(await file.createWritable());
  }, files);

  await app.button("Settings").tap();
  await chooseFolder(app);
  await confirmImport(app);
  await page.goto("/settings");
  expect((await downloadExport(app)).file).toEqual({ ...before, exportedAt: expect.any(String) });
});

test("a browser that has forgotten its permission asks again at one tap", async ({ app, page }) => {
  await page.addInitScript(answerFolderPicker);
  await app.open(DAYS, "/settings");
  await chooseFolder(app);
  await expect(app.text("Your diary is backed up")).toBeVisible();
  await page.evaluate(() => (FileSystemHandle.prototype.queryPermission = async () => "prompt"));
  await app.resumeAt(`${TODAY}T13:00:00Z`);
  await expect(app.id("backup-status")).toContainText("no longer allowed");
  await page.evaluate(() => {
    const handles = FileSystemHandle.prototype;
    handles.requestPermission = () => (handles.queryPermission = async () => "granted")();
  });
  await app.id("backup-status").tap();
  await expect(app.id("backup-status")).toHaveText("Last backed up on January 6.");
});

test("a browser with no folder picker offers only the export", async ({ app, page }) => {
  await page.addInitScript(() => (window.showDirectoryPicker = undefined));
  await app.open(DAYS);
  await expect(app.id("today-notice").getByRole("button")).toHaveText(["Export", "Not now"]);
  await app.button("Settings").tap();
  await expect(app.id("export-json")).toBeVisible();
  await expect(app.id("backup-folder")).toHaveCount(0);
});

testAccess("Backups", async ({ app, page, days, check }) => {
  await page.addInitScript(answerFolderPicker);
  await app.open(inventDays(days || 14, TODAY, false));
  await check("backup-due");
  await app.button("Settings").tap();
  await app.openSheet(app.id("backup-folder"));
  await check("backup-sheet");
  await app.id("backup-folder-confirm").tap();
  await app.text("Your diary is backed up").waitFor();
  await check("backup-on");
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry("Backups", { recursive: true }),
  );
  await app.resumeAt(`${TODAY}T13:00:00Z`);
  await expect(app.id("backup-status")).toContainText("The backup folder is gone.");
  await check("backup-gone");
  await app.setTime("2027-01-09T12:00:00Z");
  await page.goto("/");
  await expect(app.id("today-notice")).toContainText("The backup folder is gone.");
  await check("backup-failing");
});
