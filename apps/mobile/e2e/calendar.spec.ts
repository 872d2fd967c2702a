import { expect, test, TODAY, written } from "./app";

const title = (app) => app.id("calendar-title");

test("a swipe turns the month, stops at this one, and opens no day", async ({ app, page }) => {
  await app.open(written(6), "/calendar");
  const swipe = (x) => app.drag(app.id("calendar-month"), { x });
  const home = await app.box(app.id(`calendar-day-${TODAY}`));
  await swipe(-150);
  await swipe(30);
  await expect.poll(() => app.id(`calendar-day-${TODAY}`).boundingBox()).toEqual(home);

  await swipe(150);
  await expect(title(app)).toHaveText("December 2026");
  await swipe(150);
  await expect(title(app)).toHaveText("November 2026");

  const { x, y } = await app.box(app.id("calendar-day-2026-11-19"));
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 130, y + 20, { steps: 30 });
  await page.mouse.up();
  await expect(title(app)).toHaveText("December 2026");
  await page.waitForTimeout(400);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("in a hundred years, any month is three taps away and this month one", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const century = Array.from({ length: 100 }, (_, year) => ({ date: `${1927 + year}-07-01`, score: 50 }));
  await app.open(century, "/calendar");
  await expect(app.button("This month")).toHaveCount(0);
  await app.openSheet(title(app));
  await expect(app.button("February 2027")).toBeDisabled();
  await page.getByRole("radio", { name: "1951" }).tap();
  await app.button("May 1951").tap();
  await expect(title(app)).toHaveText("May 1951");

  await app.openSheet(title(app));
  await expect(page.getByRole("radio", { name: "1951", checked: true })).toBeInViewport({ ratio: 0.99 });
  const months = await page.getByRole("dialog").getByRole("button", { name: /1951/ }).all();
  expect(months).toHaveLength(12);
  for (const month of months) await expect(month).toBeInViewport({ ratio: 0.99 });
  const edges = await Promise.all(months.map(async (month) => (await month.boundingBox()).x));
  expect(new Set(edges).size).toBe(3);

  await app.closeSheet();
  await app.button("This month").tap();
  await expect(title(app)).toHaveText("January 2027");
});

test("the arrows stay put through a year of names at 360 points and 130% text", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.open([], "/calendar");
  await page.evaluate(() => (document.documentElement.style.fontSize = "130%"));
  const { x, y } = await app.box(app.button("Previous month"));
  for (let count = 0; count < 12; count++) await page.touchscreen.tap(x + 22, y + 22);
  await expect(title(app)).toHaveText("January 2026");
});

for (const [reducedMotion, slides] of [
  ["no-preference", true],
  ["reduce", false],
]) {
  test(`a month ${slides ? "slides in" : "appears at once with reduce-motion"}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open([], "/calendar");
    await app.id("calendar-month").evaluate(({ firstElementChild: month }) => {
      globalThis.slid = false;
      const note = () => (globalThis.slid ||= month.getBoundingClientRect().x < 0);
      new MutationObserver(note).observe(month, { attributes: true });
    });
    await app.button("Previous month").tap();
    await app.box(app.id("calendar-day-2026-12-01"));
    expect(await page.evaluate(() => globalThis.slid)).toBe(slides);
  });
}

test("the day sheet keeps Edit in view under 30 tasks, and wraps unbroken words", async ({ app, page }) => {
  const tasks = Array.from({ length: 30 }, (_, index) => `${index}`.padEnd(80, "w"));
  await app.open([{ date: TODAY, sentence: "W".repeat(140), tasks }], "/calendar");
  await app.openSheet(app.id(`calendar-day-${TODAY}`));
  await expect(app.button("Edit")).toBeInViewport({ ratio: 1 });
  for (const text of ["W".repeat(140), tasks[0]]) {
    const right = await app.text(text).evaluate((each) => each.getBoundingClientRect().x + each.scrollWidth);
    expect(right).toBeLessThanOrEqual(370);
  }

  await app.text(tasks[0]).hover();
  await page.mouse.wheel(0, 9000);
  const { y: footer } = await app.button("Edit").boundingBox();
  const bottom = async () => (({ y, height }) => y + height)(await app.text(tasks[29]).boundingBox());
  await expect.poll(bottom).toBeLessThanOrEqual(footer);
});

test("cells are square, the arrows are level with the title, and the month's scores lie beneath", async ({
  app,
}) => {
  const days = written(4, 5, 6, 7).map((day, index) => ({ ...day, score: [80, 80, 51, 100][index] }));
  await app.open(days, "/calendar");
  const cell = await app.box(app.id(`calendar-day-${TODAY}`));
  expect(cell.height).toBeCloseTo(cell.width, 0);
  expect((await app.box(app.button("Previous month"))).y).toBe((await app.box(title(app))).y);
  await expect(app.id("month-average")).toHaveText("70.3");
  await expect(app.id("month-best")).toHaveText("Best dayTuesday, January 580Day 5");
  await app.button("Previous month").tap();
  await expect(app.id("month-average")).toHaveCount(0);
});

test("arrow keys move through the days and months, and Enter opens one with no ring in its sheet", async ({
  app,
  page,
}) => {
  await app.open([], "/calendar");
  await app.id(`calendar-day-${TODAY}`).focus();
  for (const [key, date] of [
    ["ArrowRight", TODAY],
    ["ArrowLeft", "2027-01-05"],
    ["ArrowUp", "2026-12-29"],
    ["ArrowRight", "2026-12-30"],
    ["ArrowDown", TODAY],
  ]) {
    await page.keyboard.press(key);
    await expect(app.id(`calendar-day-${date}`)).toBeFocused();
  }
  await page.keyboard.press("Enter");
  await expect(app.id("day-sheet")).toBeFocused();
  await expect(app.id("day-sheet")).toHaveCSS("outline-style", "none");
  await app.box(app.button("Close"));
  await app.closeSheet();
  await expect(app.id(`calendar-day-${TODAY}`)).toBeFocused();
});
