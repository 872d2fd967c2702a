import { readFileSync } from "node:fs";

import { exportFile } from "../tools/export-file";
import { inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY } from "./app";
import { chooseFile, confirmImport } from "./import";

const fixture = (name) => readFileSync(`../../packages/core/test/imports/${name}`);
const option = (page, group, name) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name, exact: true });
const OPEN_DATES = "Date;Note;Mood\n2/4/2021;Rain;4\n2/5/2021;Long day. Dinner was lovely.;2\n;Undated;";

test("Daylio's own moods are placed, and its activities left out, in the preview", async ({ app, page }) => {
  await page.goto("/");
  await chooseFile(app, fixture("daylio.csv"));
  await expect(app.id("import-preview")).toContainText(/Daylio3 days.*2 tasks88Long day — Dinner/);
  await option(page, "vaguely ok", "50").tap();
  await page.getByRole("switch", { name: "Add activities as tasks" }).tap();
  await expect(app.id("import-preview")).not.toContainText("2 tasks");
  await confirmImport(app);

  await app.tab("timeline");
  await app.id("search-field").fill("lovely");
  await expect(app.id(/^timeline-card/)).toHaveText([/Long day — Dinner/]);
  expect(await app.rows("SELECT score, taskCount FROM DayEntry ORDER BY date")).toEqual(
    [0, 50, 88].map((score) => ({ score, taskCount: 0 })),
  );
});

test("a table's columns are chosen in the preview, and the import is undone from Settings", async ({
  app,
  page,
}) => {
  async function choose(testId, name) {
    await app.openSheet(app.id(testId));
    await page.getByRole("dialog").getByRole("radio", { name }).tap();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  await app.open([], "/settings");
  await chooseFile(app, `Date,Morning,Evening,Vibes\n2027-01-05,Rain,Soup,12\n${TODAY},Snow,Cake,18`);
  await expect(app.id("import-confirm")).toBeDisabled();
  await choose("import-column-text", "Evening");
  await expect(app.id("import-confirm")).toBeEnabled();
  await choose("import-column-score", "Vibes");
  await choose("import-score-range", "0 to 20");
  await expect(app.id("import-preview")).toContainText("January 5, 202760SoupMorning: Rain");
  await confirmImport(app);

  await app.write("Cake with Mia");
  await app.button("Settings").tap();
  await app.id("import-undo").tap();
  await expect(page.getByText("1 day that you edited since stays")).toBeVisible();
  await expect(app.id("import-undo")).toHaveCount(0);
  expect(await app.rows("SELECT sentence FROM DayEntry")).toEqual([{ sentence: "Cake with Mia" }]);
});

test("a wrong file is undone on its last page, and the right one takes its place", async ({ app, page }) => {
  await page.goto("/");
  await chooseFile(app, `${TODAY} The wrong file`);
  await app.id("import-confirm").tap();
  await app.id("import-undo").tap();
  await chooseFile(app, `## January 6, 2027\nThe **right** file`, app.button("Choose a file"));
  await confirmImport(app);
  await expect(app.field).toHaveValue("The right file");
  await expect(app.id("kept-text")).toHaveCount(0);
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland", "UTC"]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("dates are the file's own, and open ones wait for an answer", async ({ app, page }) => {
      await page.goto("/");
      await chooseFile(app, OPEN_DATES);
      await expect(app.id("import-confirm")).toBeDisabled();
      await option(page, "Order of dates", "Month first").tap();
      await confirmImport(app);
      await app.button("Settings").tap();
      await chooseFile(app, fixture("day-one.json"));
      await confirmImport(app);
      expect(await app.rows("SELECT date FROM DayEntry ORDER BY date")).toEqual(
        ["04", "05", "13", "15", "16"].map((day) => ({ date: `2021-02-${day}` })),
      );
    });
  });
}

testAccess("Import", async ({ app, page, days, check }) => {
  async function show(name, content, testId = "import-preview") {
    await page.goto("/import");
    await chooseFile(app, content, app.button("Choose a file"));
    await app.id(testId).waitFor();
    await check(`import-${name}`);
  }

  await app.open(inventDays(days, TODAY, true));
  const restored = [...inventDays(400, "2026-12-01", false), { date: "2027-02-30" }];
  await show("restore", exportFile(restored));
  await show("daylio", fixture("daylio.csv"));
  await show("refused", "{}", "import-error");
  await show("dates", OPEN_DATES);
  await option(page, "Order of dates", "Day first").tap();
  await check("import-spreadsheet");
  await app.openSheet(app.id("import-column-text"));
  await check("import-columns");
  await app.closeSheet();
  await app.id("import-confirm").tap();
  await app.id("import-done").waitFor();
  await check("import-done");
});
