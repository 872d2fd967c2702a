import { expect, test, written } from "./app";
import { cellsByShade } from "./grid";

/** How many cells each shade has. */
const shades = async (app) => (await cellsByShade(app)).map((cells) => cells.length);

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
  await expect(app.id("score-chart")).toHaveText("Score a day to start the line.");
  await expect(app.id("task-chart")).toHaveText("Add something you did, and it is counted here.");
});

for (const [width, bands, firstWeekday, first] of [
  [320, 3, "Sunday", "2026-01-04"],
  [390, 3, "Monday", "2026-01-05"],
  [1280, 1, "Sunday", "2026-01-04"],
]) {
  test(`at ${width} points the grid has ${bands} × 7 rows in view, and a cell opens its day`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.open([], "/settings");
    await page.getByRole("radio", { name: firstWeekday }).tap();
    await app.button("Back").tap();
    await app.tab("progress");
    await expect(app.id("contribution-grid")).toBeInViewport({ ratio: 0.999 });
    const [cells] = await cellsByShade(app);
    expect(new Set(cells.map(({ y }) => y)).size).toBe(bands * 7);

    const format = new Intl.DateTimeFormat("en-US", { dateStyle: "full", timeZone: "UTC" });
    for (const cell of [0, 125, 126, 252, 360]) {
      await app.openSheet(app.id("contribution-grid"), cells[cell]);
      await expect(app.id("day-sheet")).toContainText(format.format(Date.parse(first) + cell * 864e5));
      await app.closeSheet();
    }
  });
}

test("a first week shows its figures in place of empty plots, and leaves tomorrow out", async ({
  app,
  page,
}) => {
  const days = [40, 60, 100].map((score, index) => ({
    date: `2027-01-0${index + 5}`,
    score,
    tasks: ["Gym"],
  }));
  await app.open(days, "/progress");
  await expect(app.id("score-chart")).toContainText("50.0Your first week");
  await expect(app.id("task-chart")).toContainText("Week of Jan 32From next week");
  await page.getByRole("radio", { name: "Score" }).tap();
  await expect(app.id("grid-figures")).toHaveText("Average score 50.0");
  await expect(app.id("best-days")).toHaveCount(0);
});

test("the chosen year drives the charts and the best days", async ({ app }) => {
  const year = [50, 99, 50, 50, 50, 100, 50, 99, 99, 10].map((score, index) => ({
    date: `2024-${String(index + 1).padStart(2, "0")}-14`,
    sentence: `Month ${index + 1}`,
    score,
    tasks: ["Gym"],
  }));
  await app.open(year, "/progress");
  await expect(app.id("best-days")).toHaveCount(0);
  await app.button("Earlier year").tap();
  await expect(app.id("score-chart")).toContainText("October 202410.0");
  await app.id("task-chart").getByRole("slider").press("Home");
  await expect(app.id("task-chart")).toContainText("January 20241");
  const best = app.id("best-days").getByRole("button");
  await expect(best).toHaveText(["Friday, June 14100Month 6", /Month 9/, /Month 8/]);
  await app.openSheet(best.first());
  await expect(app.id("day-sheet")).toContainText("June 14, 2024");
});

test("a gap is filled from the grid, and a future cell opens nothing", async ({ app, page }) => {
  await app.open(written(1, 2, 3, 5, 6), "/progress");
  const [blank, , shaded] = await cellsByShade(app);
  const today = shaded.at(-1);
  await app.id("contribution-grid").tap({ position: { ...today, y: today.y + 19 } });
  await page.waitForTimeout(400);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await app.openSheet(app.id("contribution-grid"), blank.at(-1));
  await expect(app.id("day-sheet")).toContainText("Monday, January 4");
  await app.button("Write").tap();
  await app.write("Filled");
  await app.button("Back").tap();
  await expect(app.id("streak-current")).toHaveText("6");
  await expect(app.id("streak-longest")).toHaveText("6");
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
  await shows("Last 53 weeks", "2 days written");
  await expect(app.button("Later year")).toBeDisabled();
  await app.button("Earlier year").tap();
  await shows("2027", "1 day written");
  expect(await shades(app)).toEqual([5, 0, 1]);
  await app.button("Earlier year").tap();
  await app.button("Earlier year").tap();
  await shows("2024", "3 days written");
  await expect(app.button("Earlier year")).toBeDisabled();
  expect(await shades(app)).toEqual([362, 1, 2, 1]);

  await page.getByRole("radio", { name: "Score" }).tap();
  await shows("2024", "Average score 36.7");
  expect(await shades(app)).toEqual([363, 1, 1, 0, 1]);
  await expect(app.id("entries-total")).toHaveText("8");

  await app.openSheet(app.id("contribution-grid"), (await cellsByShade(app))[2][0]);
  await expect(app.id("day-sheet")).toContainText("Thursday, February 29, 2024");
  await app.button("Edit").tap();
  await app.field.fill("");
  await app.button("Back").tap();
  await page.getByRole("radio", { name: "Written" }).tap();
  await shows("2024", "2 days written");
  await app.button("Later year").tap();
  await shows("2026", "1 day written");
});

test("a year of 54 columns reaches its first and last day, and no further", async ({ app, page }) => {
  await app.open([{ date: "2000-12-31", sentence: "Alone in its column" }], "/progress");
  await app.button("Earlier year").tap();
  const grid = app.id("contribution-grid");
  await expect.poll(() => shades(app)).toEqual([365, 0, 1]);
  for (const key of ["Home", "ArrowLeft"]) await grid.press(key);
  await expect(grid).toHaveAttribute("aria-valuetext", "Saturday, January 1, 2000: no entry");
  for (const key of ["End", "ArrowRight", "Enter"]) await page.keyboard.press(key);
  await expect(app.id("day-sheet")).toContainText("Alone in its column");

  await app.button("Edit").tap();
  await app.field.fill("");
  await app.button("Back").tap();
  await expect(grid).toHaveAccessibleName("Last 53 weeks: 0 days with a sentence");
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
  await app.drag(plot, { y: 90 });
  expect((await plot.boundingBox()).y).not.toBe(y);
  await expect(chart).toContainText("Week of Dec 2774.5");

  await app.drag(plot, { x: -180 });
  await expect(chart).toContainText("Week of Oct 1810.0");
  await plot.tap({ position: { x: 340, y: 40 } });
  await expect(chart).toContainText("Week of Jan 3–");
});
