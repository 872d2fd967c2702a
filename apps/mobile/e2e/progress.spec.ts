import { inventDays } from "../tools/seed";
import { expect, test, TODAY, written } from "./app";

const cell = (column, row) => ({ x: column * 24 + 12, y: row * 24 + 12 });

test("the empty grid invites a start, and is a handful of shapes", async ({ app }) => {
  await app.open([], "/progress");
  await expect(app.text("Write today to start")).toBeVisible();
  expect(await app.id("contribution-grid").locator("svg *").count()).toBeLessThan(10);
  expect(await app.id("contribution-grid").boundingBox()).toMatchObject({ width: 53 * 24, height: 7 * 24 });
});

test("the grid opens at today, and the miniature moves it", async ({ app, page }) => {
  await app.open(inventDays(400, TODAY, true), "/progress");
  const rightEdge = async (id) => (({ x, width }) => x + width)(await app.id(id).boundingBox());
  await expect.poll(() => rightEdge("contribution-grid")).toBeLessThan(390);
  await expect.poll(() => rightEdge("year-frame")).toBeGreaterThan(345);

  await app.id("year-miniature").tap({ position: { x: 4, y: 20 } });
  await expect.poll(() => rightEdge("year-frame")).toBeLessThan(130);
  const { x, y } = await app.id("contribution-grid").boundingBox();
  await page.touchscreen.tap(x + 12, y + 12);
  await expect(app.id("day-sheet")).toContainText("Sunday, January 4, 2026");
});

test("a gap is filled from the grid, and a future cell opens nothing", async ({ app, page }) => {
  await app.open(written(1, 2, 3, 5, 6), "/progress");
  await app.id("contribution-grid").tap({ position: cell(52, 4) });
  await page.waitForTimeout(400);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await app.openSheet(app.id("contribution-grid"), cell(52, 1));
  await expect(app.id("day-sheet")).toContainText("Monday, January 4");
  await app.button("Edit").tap();
  await app.write("Filled");
  await app.button("Back").tap();
  await expect(app.id("streak-current")).toHaveText("6");
  await expect(app.id("streak-longest")).toHaveText("6");
  expect((await app.id("contribution-grid").boundingBox()).x).toBeLessThan(-900);
});

test("the keyboard steps through the grid", async ({ app, page }) => {
  await app.open([], "/progress");
  await app.id("contribution-grid").focus();
  for (const key of ["ArrowLeft", "ArrowUp", "Enter"]) await page.keyboard.press(key);
  await expect(app.id("day-sheet")).toContainText("Tuesday, December 29, 2026");
});

test("the Calendar and the weekly charts follow the first weekday", async ({ app, page }) => {
  const days = [40, 80, 60].map((score, index) => ({ date: `2027-01-0${index + 2}`, score, tasks: ["Gym"] }));
  await app.open([{ date: "2026-12-10", score: 0 }, ...days], "/progress");
  const week = (label) => expect(page.getByLabel(`Week of ${label}`, { exact: true })).toBeVisible();
  await week("December 6, 2026: average score 0.0");
  await week("December 20, 2026: no score");
  await week("December 27, 2026: average score 40.0");
  await week("January 3: average score 70.0");
  await week("January 3: 2 tasks");
  await expect(app.id("score-line").locator("line")).toHaveCount(1);

  await app.tab("today");
  await app.button("Settings").tap();
  await page.getByRole("radio", { name: "Monday" }).tap();
  await app.button("Back").tap();
  await app.tab("progress");
  await week("December 28, 2026: average score 60.0");
  await week("January 4: average score 60.0");
  await app.tab("calendar");
  await expect(app.text("3 days with entries")).toBeVisible();
  expect((await app.box(app.id("calendar-day-2027-01-04"))).x).toBeLessThan(20);
  await app.button("Previous month").tap();
  await expect(app.text("1 day with an entry")).toBeVisible();
});
