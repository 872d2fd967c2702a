import { inventDays } from "../tools/seed";
import { expect, test, TODAY } from "./app";
import { datesInView, jumpTo, scrollBy, topDate } from "./timeline";

test("ten years mount only what is near, and an edit keeps the place after a jump", async ({ app, page }) => {
  await app.open(inventDays(3650, TODAY, false), "/timeline");
  for (const [month, date] of [
    ["January 2017", "2017-01-31"],
    ["June 2022", "2022-06-30"],
    ["January 2027", TODAY],
  ]) {
    await jumpTo(app, month);
    await expect.poll(() => topDate(page)).toBe(date);

    await app.id(`timeline-card-${date}`).tap();
    await app.write(`Edited in ${month}, and shown at once`);
    await app.button("Back").tap();
    await expect(app.id(`timeline-card-${date}`)).toContainText(`Edited in ${month}`);
    await expect.poll(() => topDate(page)).toBe(date);
    expect(await page.getByTestId(/^timeline-card-/).count()).toBeLessThan(40);
  }
});

for (const [shape, every] of [
  ["most days", 1],
  ["a day or two a month", 17],
]) {
  test(`jumps back and forth each land on the month's heading, with ${shape} written`, async ({
    app,
    page,
  }) => {
    const days = inventDays(3650, TODAY, true).filter((_, index) => index % every === 0);
    await app.open(days, "/timeline");
    for (const [name, month] of [
      ["August 2016", "2016-08"],
      ["April 2021", "2021-04"],
      ["July 2021", "2021-07"],
      ["November 2026", "2026-11"],
      ["February 2017", "2017-02"],
    ]) {
      await jumpTo(app, name);
      await expect(app.id("running-head")).toHaveText(name);
      await page.waitForTimeout(600);
      expect(Math.abs((await app.id(`timeline-month-${month}`).boundingBox()).y), name).toBeLessThan(2);
    }
  });
}

test("reading upwards from a jump passes every day and reaches the header", async ({ app, page }) => {
  const days = inventDays(400, TODAY, true);
  await app.open(days, "/timeline");
  await jumpTo(app, "May 2026");
  await expect(app.id("running-head")).toHaveText("May 2026");
  await page.waitForTimeout(300);

  const seen = new Set();
  while (await app.id("running-head").isVisible()) {
    await scrollBy(page, -400);
    (await datesInView(page)).forEach((date) => seen.add(date));
  }
  expect(days.map(({ date }) => date).filter((date) => date > "2026-06" && !seen.has(date))).toEqual([]);
});

test("the picker opens on the month being read, and the tab returns to the top", async ({ app, page }) => {
  await app.open(inventDays(400, TODAY, false), "/timeline");
  await scrollBy(page, 1500);
  await expect(app.id("search-field")).not.toBeInViewport();
  await expect(app.id("running-head")).toHaveText("December 2026");
  await app.openSheet(app.button("Jump to month"));
  await expect(page.getByRole("radio", { name: "2026" })).toBeChecked();
  await app.button("March 2026").tap();
  await expect.poll(() => topDate(page)).toBe("2026-03-31");

  await app.tab("timeline");
  await expect(app.id("search-field")).toBeInViewport();
  await expect.poll(() => topDate(page)).toBe(TODAY);
});

test("writing today shows at the top, and leaves a reader further down in place", async ({ app, page }) => {
  await app.open(inventDays(400, "2026-12-30", false), "/timeline");
  await app.tab("today");
  await app.write("Newest");
  await app.tab("timeline");
  await expect(app.id("search-field")).toBeInViewport();
  await expect.poll(() => topDate(page)).toBe(TODAY);

  for (const move of [() => scrollBy(page, 1000), () => jumpTo(app, "March 2026")]) {
    await move();
    await page.waitForTimeout(600);
    const place = await topDate(page);
    for (const sentence of ["", "Written again"]) {
      await app.tab("today");
      await app.field.fill(sentence);
      await expect(app.id("streak-current")).toHaveText(sentence ? "1" : "0");
      await app.tab("timeline");
      await page.waitForTimeout(300);
      expect(await topDate(page)).toBe(place);
    }
  }
});

for (const [how, query, sentence] of [
  ["emptied", "", ""],
  ["edited out of the results", "rain", "Sun"],
]) {
  test(`the month above the list follows when its only card is ${how}`, async ({ app, page }) => {
    const month = (last) => inventDays(20, last, false).map(({ date }) => date);
    const dates = [...month("2022-03-31"), "2022-04-10", ...month("2022-05-31")];
    await app.open(
      dates.map((date) => ({ date, sentence: "Rain" })),
      "/timeline",
    );
    await app.id("search-field").fill(query);
    // A jump has to land on a slow phone too.
    const cdp = await page.context().newCDPSession(page);
    await cdp.send("Emulation.setCPUThrottlingRate", { rate: 6 });
    await jumpTo(app, "April 2022");
    await page.waitForTimeout(2000);
    await expect(app.id("running-head")).toHaveText("April 2022");
    await cdp.send("Emulation.setCPUThrottlingRate", { rate: 1 });
    await app.id("timeline-card-2022-04-10").tap();
    await app.write(sentence);
    await app.button("Back").tap();
    const headAndCard = async () => `${await app.id("running-head").textContent()} ${await topDate(page)}`;
    await expect.poll(headAndCard).toMatch(/^(March 2022 2022-03|May 2022 2022-05)/);
  });
}
