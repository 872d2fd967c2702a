// `TOUR=fr,ko` tours other languages. With `SCREENSHOTS` set to a folder, each screen leaves a picture there.
import { readFileSync } from "node:fs";

import { translated } from "../test/translated";
import { overwriteDatabase, plantDatabase } from "../tools/browser-storage";
import { damagedAround, withDatabase } from "../tools/database-file";
import { exportFile } from "../tools/export-file";
import { diaryFile, inventDays } from "../tools/seed";
import { expect, test, TODAY } from "./app";
import { clippedText } from "./clipped-text";
import { chooseFile } from "./import";

const SMALL_PHONE = { width: 320, height: 640 };
const TALLEST_PICTURE = 1800;

const fixture = (name) => readFileSync(`${__dirname}/../../../packages/core/test/imports/${name}`);

/** Each calls `check(name, testId)` on a screen, or `checkSheet(name, testId)` on the control that opens a sheet. */
const WALKS = {
  async writing({ app, page, days, sentence, check }) {
    await page.goto("/");
    await check("first-launch", "onboarding-skip");
    await app.id("onboarding-skip").tap();
    await check("today-empty", "sentence-field");
    await app.tab("timeline");
    await check("timeline-empty", "search-field");
    await app.tab("progress");
    await check("progress-empty", "contribution-grid");

    await overwriteDatabase(page, diaryFile(days));
    await page.goto("/");
    await check("today", "export-offer");
    await app.field.fill("Tired. Slept early.");
    await check("today-hint", "sentence-suggestion");
    await app.field.fill("Saw P!nk");
    await check("today-stray-mark", "sentence-hint");
    await app.id("streak-day-2027-01-05").tap();
    await check("past-day", "day-previous");
    await app.field.fill("");
    await check("undo", "undo");

    await app.setTime("2027-01-07T12:00:00Z");
    await page.goto("/");
    await check("today-unsaved-day", "today-notice");
    await page.goto(`/day/${TODAY}`);
    await check("kept-text", "kept-text");
    await overwriteDatabase(page, diaryFile(days.slice(0, -1)));
    await page.goto("/");
    await check("today-blank-yesterday", "write-yesterday");
    await app.setTime("2027-01-07T00:40:00Z");
    await page.reload();
    await app.field.fill(sentence);
    await check("today-after-midnight", "write-yesterday");
    await app.id("write-yesterday").tap();
    await check("today-moved", "undo");
    await page.goto("/day/2027-02-01");
    await check("future-day");
  },

  async "looking back"({ app, page, days, sentence, check, checkSheet }) {
    await app.open(days, "/calendar");
    await check("calendar", "calendar-title");
    await checkSheet("day-sheet", `calendar-day-${TODAY}`);
    await checkSheet("month-picker", "calendar-title");
    await app.tab("timeline");
    await check("timeline", `timeline-card-${TODAY}`);
    await app.id("search-field").fill(sentence);
    await check("search", "search-summary");
    await app.tab("progress");
    await check("progress", "best-days");
    await page.getByRole("radio").last().tap();
    await app.id("grid-period").locator("../..").getByRole("button").first().click({ clickCount: 2 });
    await expect(app.id("grid-period")).toContainText("2026");
    await check("progress-year", "score-chart");
  },

  async settings({ app, page, days, check, checkSheet }) {
    await app.open(days, "/settings");
    await app.id("reminder-add").tap();
    await app.box(app.id("sheet-close"));
    await check("reminder-time");
    await app.id("reminder-set").tap();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await check("settings");
    await checkSheet("language", "language");
    await checkSheet("backups", "backup-folder");
    await checkSheet("book", "export-book");
    await checkSheet("delete-all", "delete-all");
    await page.goto("/nowhere");
    await check("not-found");
  },

  async importing({ app, page, days, check, checkSheet }) {
    async function show(name, file, testId) {
      await page.goto("/settings");
      await chooseFile(app, file);
      await check(name, testId);
    }
    await app.open(days.slice(-30), "/import");
    await check("import");
    await show("import-refused", "{}", "import-error");
    await show("import-export", exportFile([...days.slice(-60), { date: "2027-02-30" }]), "import-confirm");
    await show("import-daylio", fixture("daylio.csv"), "import-confirm");
    await show(
      "import-table",
      "Date,Text,Score\n2024-03-14,Wow! 42 km.,80\n2024-03-15,Zzz,65",
      "import-confirm",
    );
    await checkSheet("import-columns", "import-column-score");
    await app.id("import-confirm").tap();
    await check("import-done", "import-done");
  },

  async repairing({ app, page, days, check }) {
    const file = diaryFile([...days, { date: "2020-01-01", sentence: "Lost" }]);
    await plantDatabase(page, withDatabase(file, (db) => db.exec("PRAGMA user_version = 99")).bytes);
    await page.goto("/");
    await check("newer-diary");
    await overwriteDatabase(page, damagedAround(file, `${TODAY}T20`));
    await page.goto("/");
    await check("damaged", "repair");
    await app.id("repair").tap();
    await app.box(app.id("sheet-close"));
    await check("repaired", "repair-report");
  },
};

/** Shows as much of a page that scrolls as a picture can hold. */
async function takePicture(page, path) {
  const hidden = await page.evaluate(() => {
    const parts = [...(document.querySelector("[role=dialog]") ?? document).querySelectorAll("div")];
    const scrollers = parts.filter(
      (each) =>
        getComputedStyle(each).overflowY === "auto" && each.checkVisibility({ visibilityProperty: true }),
    );
    return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
  });
  await page.setViewportSize({
    ...SMALL_PHONE,
    height: Math.min(SMALL_PHONE.height + hidden, TALLEST_PICTURE),
  });
  await page.waitForTimeout(400);
  await page.screenshot({ path });
  await page.setViewportSize(SMALL_PHONE);
}

for (const language of (process.env.TOUR ?? "de,ru,ja").split(",")) {
  test.describe(language, () => {
    test.use({ locale: language, viewport: SMALL_PHONE });

    for (const [title, walk] of Object.entries(WALKS)) {
      test(`${title}: nothing is clipped`, async ({ app, page }) => {
        const sentence = translated(language, "“Rain all day, but the soup was good.”").slice(1, -1).trim();
        const days = inventDays(700, TODAY, true).map((day) => ({
          ...day,
          sentence: day.sentence && sentence,
        }));

        async function check(name, testId) {
          await (testId ? app.id(testId) : page.getByRole("heading")).first().waitFor();
          await expect(page.locator("html")).toHaveAttribute("lang", language);
          if (process.env.SCREENSHOTS)
            await takePicture(page, `${process.env.SCREENSHOTS}/${language}/${name}.png`);
          // Polled, as text may still be sliding into place.
          await expect
            .configure({ soft: true })
            .poll(() => page.evaluate(clippedText, sentence), { message: name, timeout: 5000 })
            .toEqual([]);
        }

        async function checkSheet(name, testId) {
          await app.id(testId).tap();
          await app.box(app.id("sheet-close"));
          await check(name, "sheet-close");
          await app.box(app.id("sheet-close"));
          await app.closeSheet();
        }

        await walk({ app, page, days, sentence, check, checkSheet });
      });
    }
  });
}

test("the tour notices each way in which text can fail to fit", async ({ page }) => {
  await page.setContent(`
    <div><div dir="auto">Passt</div></div>
    <div><div dir="auto" style="margin-left: -20px">Links</div></div>
    <div><div dir="auto" style="width: 20px; overflow: hidden">Kalender</div></div>
    <div><div dir="auto" style="width: 50px; overflow-wrap: break-word">Напоминания</div></div>
    <div><div dir="auto" style="margin-bottom: -16px">10月</div><div>11月</div></div>
    <input style="width: 20px" placeholder="Suchen">`);
  expect(await page.evaluate(clippedText, "Rain")).toEqual([
    "off the screen: Links",
    "too large for its box: Kalender",
    "broken inside a word: Напоминания",
    "over its neighbour: 10月",
    "too long for its field: Suchen",
  ]);
});
