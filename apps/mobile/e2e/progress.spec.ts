import { inventDays } from "../tools/seed";
import { expect, test, TODAY, written } from "./app";

const cell = (column, row) => ({ x: column * 24 + 12, y: row * 24 + 12 });

/** How many cells each of the four shades has. */
const shades = (app) =>
  app
    .id("contribution-grid")
    .locator("path")
    .evaluateAll((paths) =>
      paths.slice(0, 4).map((path) => (path.getAttribute("d") ?? "").split("M").length - 1),
    );

/** What a chart says of its last `count` weeks as the keyboard steps back through them. */
async function readWeeks(app, chart, count) {
  const plot = app.id(chart).getByRole("slider");
  const weeks = [];
  for (let back = 0; back < count; back++) {
    await expect(plot).toHaveAttribute("aria-valuenow", String(11 - back));
    weeks.push((await plot.getAttribute("aria-valuetext")).replace("Week of ", ""));
    await plot.press("ArrowLeft");
  }
  return weeks;
}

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
  await app.button("Write").tap();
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
  expect((await readWeeks(app, "score-chart", 5)).join("; ")).toBe(
    "January 3: 70.0; December 27, 2026: 40.0; December 20, 2026: no score; " +
      "December 13, 2026: no score; December 6, 2026: 0.0",
  );
  expect(await readWeeks(app, "task-chart", 2)).toEqual(["January 3: 2", "December 27, 2026: 1"]);
  await expect(page.getByTestId("score-line")).toHaveCount(1);

  await app.tab("today");
  await app.button("Settings").tap();
  await page.getByRole("radio", { name: "Monday" }).tap();
  await app.button("Back").tap();
  await app.tab("progress");
  expect(await readWeeks(app, "score-chart", 2)).toEqual(["January 4: 60.0", "December 28, 2026: 60.0"]);
  await app.tab("calendar");
  await expect(app.text("3 days with entries")).toBeVisible();
  expect((await app.box(app.id("calendar-day-2027-01-04"))).x).toBeLessThan(20);
  await app.button("Previous month").tap();
  await expect(app.text("1 day with an entry")).toBeVisible();
});

test("steps through the years that have entries, with each one's figures and scores", async ({
  app,
  page,
}) => {
  await app.open(
    [
      { date: "2024-01-01", sentence: "Flat", score: 0 },
      { date: "2024-02-29", sentence: "Leapt", score: 40, tasks: ["Gym"] },
      { date: "2024-03-01", score: 70 },
      { date: "2024-03-02", sentence: "Unscored" },
      { date: "2026-12-31", sentence: "Last", score: 91 },
      ...written(6, 7),
      { date: "2099-01-01", sentence: "Wrong clock", score: 1 },
    ],
    "/progress",
  );
  const shows = async (period, figures) => {
    await expect(app.id("grid-period")).toHaveText(period);
    await expect(app.id("grid-figures")).toHaveText(figures);
  };
  await shows("Last 53 weeks", "2 days written · average score 91.0");
  await expect(app.button("Later year")).toBeDisabled();
  await app.button("Earlier year").tap();
  await shows("2027", "1 day written");
  expect(await shades(app)).toEqual([5, 0, 1, 0]);
  await app.button("Earlier year").tap();
  await app.button("Earlier year").tap();
  await shows("2024", "3 days written · average score 36.7");
  await expect(app.button("Earlier year")).toBeDisabled();
  expect(await shades(app)).toEqual([362, 1, 2, 1]);

  await page.getByRole("radio", { name: "Score" }).tap();
  await expect(app.text("70–100")).toBeVisible();
  expect(await shades(app)).toEqual([363, 1, 1, 1]);
  await expect(app.id("entries-total")).toHaveText("8");

  // The year opened on its last entry, so this cell is on the screen.
  const { x, y } = await app.id("contribution-grid").boundingBox();
  await page.touchscreen.tap(x + cell(8, 4).x, y + cell(8, 4).y);
  await expect(app.id("day-sheet")).toContainText("Thursday, February 29, 2024");
  await app.button("Edit").tap();
  await app.field.fill("");
  await app.button("Back").tap();
  await shows("2024", "2 days written · average score 36.7");
  await app.button("Later year").tap();
  await shows("2026", "1 day written · average score 91.0");
});

test("a year of 54 columns reaches its first and last day, and no further", async ({ app, page }) => {
  await app.open([{ date: "2000-12-31", sentence: "Alone in its column" }], "/progress");
  await app.button("Earlier year").tap();
  const grid = app.id("contribution-grid");
  await expect.poll(async () => (await grid.boundingBox()).width).toBe(54 * 24);
  await expect.poll(async () => (await grid.boundingBox()).x + 54 * 24).toBeLessThan(360);
  for (const key of ["Home", "ArrowLeft"]) await grid.press(key);
  await expect(grid).toHaveAttribute("aria-valuetext", "Saturday, January 1, 2000: no entry");
  await expect(app.text("Jan 2000")).toBeInViewport({ ratio: 1 });
  for (const key of ["End", "ArrowRight", "Enter"]) await page.keyboard.press(key);
  await expect(app.id("day-sheet")).toContainText("Alone in its column");

  await app.button("Edit").tap();
  await app.field.fill("");
  await app.button("Back").tap();
  await expect(app.id("grid-period")).toHaveText("Last 53 weeks");
});

test("a chart names the latest week with a value, then the one under the finger", async ({ app }) => {
  await app.open(
    [
      { date: "2026-10-18", score: 10 },
      { date: "2026-12-28", score: 74 },
      { date: "2026-12-29", score: 75 },
    ],
    "/progress",
  );
  const chart = app.id("score-chart");
  const plot = chart.getByRole("slider");
  await expect(chart).toContainText("Week of Dec 2774.5");
  const { y } = await app.box(plot);
  await app.drag(plot, { y: y > 700 ? -90 : 90 });
  expect((await plot.boundingBox()).y).not.toBe(y);
  await expect(chart).toContainText("Week of Dec 2774.5");

  await app.drag(plot, { x: -180 });
  await expect(chart).toContainText("Week of Oct 1810.0");
  await plot.tap({ position: { x: 310, y: 40 } });
  await expect(chart).toContainText("Week of Jan 3–");
});
