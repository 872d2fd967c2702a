import { inventDays } from "../tools/seed";
import { expect, test, TODAY, written } from "./app";

const cell = (column, row) => ({ x: column * 24 + 12, y: row * 24 + 12 });

test("the day sheet reopens after every way of closing", async ({ app, page }) => {
  await app.open(
    [{ date: "2027-01-05", sentence: "First snow.", score: 64, tasks: ["Library"] }],
    "/calendar",
  );
  const ways = [
    () => page.touchscreen.tap(195, 40),
    () => app.drag(app.text("First snow."), { y: 170 }),
    () => page.keyboard.press("Escape"),
    () => app.button("Close").tap(),
  ];
  for (const close of [...ways, ways[0]]) {
    await app.openSheet(app.id("calendar-day-2027-01-05"));
    await expect(app.id("day-sheet")).toHaveText("Tuesday, January 564First snow.LibraryEdit");
    await close();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
});

test("ten years of Timeline mount only what is near, and a jump lands on its month", async ({
  app,
  page,
}) => {
  await app.open(inventDays(3650, TODAY, false), "/timeline");
  const cards = page.getByTestId(/^timeline-card-/);
  const topCard = () =>
    page.evaluate(
      () => document.elementFromPoint(195, 130).closest("[data-testid^=timeline-card]")?.dataset.testid,
    );
  await expect.poll(topCard).toBe(`timeline-card-${TODAY}`);

  for (const [year, month, date] of [
    ["2017", "January", "2017-01-31"],
    ["2022", "June", "2022-06-30"],
    ["2027", "January", TODAY],
  ]) {
    await app.openSheet(app.button("Jump to month"));
    await page.getByRole("radio", { name: year }).tap();
    await app.button(`${month} ${year}`).tap();
    await expect(app.id(`timeline-card-${date}`)).toContainText(/, (but|and|then|so) /);
    await page.waitForTimeout(500);
    expect(await topCard()).toBe(`timeline-card-${date}`);
    expect(await cards.count()).toBeLessThan(30);

    await app.id(`timeline-card-${date}`).tap();
    await app.write(`Edited in ${year}, and shown at once`);
    await app.button("Back").tap();
    await expect(app.id(`timeline-card-${date}`)).toContainText(`Edited in ${year}`);
    await expect.poll(topCard).toBe(`timeline-card-${date}`);
    expect(await cards.count()).toBeLessThan(30);
  }
});

test("a new entry appears at the top of a Timeline that was already open", async ({ app }) => {
  await app.open(inventDays(30, "2027-01-05", false), "/timeline");
  await app.tab("today");
  await app.write("Newest");
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toBeInViewport({ ratio: 1 });
});

test("jumps back and forth over unmeasured years each land exactly", async ({ app, page }) => {
  await app.open(inventDays(3650, TODAY, true), "/timeline");
  const top = async (date) => Math.round((await app.id(`timeline-card-${date}`).boundingBox()).y);
  const listTop = await top(TODAY);
  for (const [month, date] of [
    ["August 2015", "2015-08-30"],
    ["April 2021", "2021-04-30"],
    ["July 2021", "2021-07-31"],
    ["February 2017", "2017-02-28"],
  ]) {
    await app.openSheet(app.button("Jump to month"));
    await page.getByRole("radio", { name: date.slice(0, 4) }).tap();
    await app.button(month).tap();
    await expect.poll(() => top(date)).toBe(listTop);
  }
});
