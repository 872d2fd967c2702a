import { plantDatabase } from "../tools/browser-storage";
import { withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { App, expect, test, TODAY, written } from "./app";
import { beforeWorker } from "./file-faults";

test("the browser is asked not to evict the diary", async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await app.install();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test("a second tab names the cause, and Retry opens the diary once the first is closed", async ({
  app,
  page,
  context,
}) => {
  await app.open(written(6));
  const second = new App(await context.newPage());
  await second.page.goto(`/day/${TODAY}`);
  await expect(second.text("Your diary is open in another tab")).toBeVisible();
  await page.close();
  await second.setTime(`${TODAY}T12:00:00Z`);
  await second.button("Retry").tap();
  await expect(second.field).toHaveValue("Day 6");
});

test("a diary from a newer version is named, and left as it is", async ({ app, page }) => {
  await plantDatabase(
    page,
    withDatabase(diaryFile(written(6)), (db) => db.exec("PRAGMA user_version = 99")).bytes,
  );
  await page.goto("/");
  await expect(app.text("This diary is from a newer version")).toBeVisible();
  expect(await app.rows("SELECT sentence FROM DayEntry")).toEqual([{ sentence: "Day 6" }]);
});

for (const [browser, breakage] of Object.entries({
  "an insecure page": "delete WorkerNavigator.prototype.storage",
  "no private file system": "delete StorageManager.prototype.getDirectory",
  "no direct access to files": "delete FileSystemFileHandle.prototype.createSyncAccessHandle",
  "a private window": `navigator.storage.getDirectory = () => Promise.reject(new DOMException("No", "SecurityError"))`,
})) {
  test(`a browser with ${browser} is told that it can't store a diary`, async ({ app, page }) => {
    await beforeWorker(page, () => breakage);
    await page.goto("/");
    await expect(app.text("This browser can't store a diary")).toBeVisible();
  });
}

test("closing the page 50 times during saves loses nothing that showed Saved", async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(600_000);
  await app.open(inventDays(200, "2027-01-05", true));
  await app.write("Version 0");
  await page.close();

  let lastSaved = 0;
  let seed = 50;
  for (let round = 0; round <= 50; round++) {
    const tab = new App(await context.newPage());
    await tab.setTime(`${TODAY}T12:00:00Z`);
    await tab.page.goto("/");
    const stored = Number((await tab.field.inputValue()).split(" ")[1]);
    expect(stored).toBeGreaterThanOrEqual(lastSaved);
    if (round === 50) {
      expect(await tab.rows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
      expect(await tab.rows("SELECT count(*) AS count FROM DayEntry")).toEqual([{ count: 201 }]);
      break;
    }

    // Saves back to back, so that the page is nearly always closed in the middle of one.
    tab.page.on("console", (message) => (lastSaved = Math.max(lastSaved, Number(message.text()) || 0)));
    const firstSave = tab.page.waitForEvent("console", (message) => Number(message.text()) > stored);
    await tab.field.evaluate((field, version) => {
      const status = document.querySelector("[data-testid=save-status]");
      const next = () => {
        field.select();
        field.focus();
        document.execCommand("insertText", false, `Version ${++version}`);
        field.blur();
      };
      new MutationObserver(() => {
        if (status.textContent !== "Saved") return;
        console.log(version);
        setTimeout(next);
      }).observe(status, { childList: true, characterData: true, subtree: true });
      next();
    }, stored);
    await firstSave;
    seed = (seed * 48_271) % 2_147_483_647;
    await tab.page.waitForTimeout(seed % 170);
    await tab.page.close();
  }
  expect(lastSaved).toBeGreaterThanOrEqual(50);
});
