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
  await expect(app.id("import-preview")).toContainText(/Daylio3 days.*2 tasks88Long day\./);
  await option(page, "vaguely ok", "50").tap();
  await page.getByRole("switch", { name: "Add activities as tasks" }).tap();
  await expect(app.id("import-preview")).not.toContainText("2 tasks");
  await confirmImport(app);

  await app.tab("timeline");
  await app.id("search-field").fill("lovely");
  await expect(app.id(/^timeline-card/)).toHaveText([/Long day\./]);
  expect(await app.rows("SELECT score, taskCount FROM DayEntry ORDER BY date")).toEqual(
    [0, 50, 88].map((score) => ({ score, taskCount: 0 })),
  );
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
});
