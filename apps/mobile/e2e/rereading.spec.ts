import { inventDays, inventFullDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY } from "./app";
import { datesInView, jumpTo, scrollBy, topDate } from "./timeline";

const PRIYA = [
  { date: "2023-05-09", sentence: "Met Priya at the pottery class.", score: 84 },
  { date: "2023-05-24", sentence: "Called nobody and it was fine.", tasks: ["Gym", "Post Priya’s book"] },
  { date: "2024-03-14", sentence: "Walked the coast path with Príya until the light went.", score: 91 },
];

test("search marks its matches as you type, and counts the days", async ({ app, page }) => {
  await app.open([...PRIYA, ...inventDays(800, TODAY, false)], "/timeline");
  await app.id("search-field").pressSequentially("priya");
  await expect(app.id("search-count")).toHaveText("3 days");
  await expect(app.id("search-field")).toBeFocused();
  expect(await datesInView(page)).toEqual(["2024-03-14", "2023-05-24", "2023-05-09"]);
  await expect(app.id("timeline-card-2024-03-14").getByTestId("search-match")).toHaveText("Príya");
  await expect(app.id("timeline-card-2023-05-24")).toHaveText(
    "Wednesday 242 tasksCalled nobody and it was fine.Post Priya’s book",
  );

  await app.id("search-field").pressSequentially("nka");
  await expect(app.id("search-count")).toHaveText("0 days");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await app.button("Clear search").tap();
  await expect.poll(() => topDate(page)).toBe(TODAY);
});

test("a search compares its scores with the usual, and jumps only to its own months", async ({
  app,
  page,
}) => {
  const art = [1, 2, 3, 4, 5].map((day) => ({
    date: `2025-03-0${day}`,
    sentence: "Art class",
    score: 79 + day,
  }));
  const parties = ["2025-04-01", "2026-01-01"].map((date) => ({ date, sentence: "A party", score: 10 }));
  await app.open([...art, ...parties], "/timeline");
  await app.id("search-field").fill("party");
  await expect(app.id("search-summary")).toHaveText("2 days");
  await app.id("search-field").fill("“art”");
  await expect(app.id("search-summary")).toHaveText("5 days · average 82.0, usually 61.4");
  await app.openSheet(app.button("Jump to month"));
  await expect(page.getByRole("radio")).toHaveText(["2025"]);
  await expect(app.button("March 2025")).toBeEnabled();
  await expect(app.button("April 2025")).toBeDisabled();
});

test("opening a result and coming back keeps the query and the place", async ({ app, page }) => {
  const days = inventDays(3650, TODAY, false);
  const count = days.filter(({ sentence }) => sentence.includes("soup")).length;
  await app.open(days, "/timeline");
  await app.id("search-field").fill("soup");
  await expect(app.id("search-count")).toHaveText(`${count} days`);
  await jumpTo(app, "June 2022");
  await expect.poll(() => topDate(page)).toMatch(/^2022-06/);
  const [place, opened] = await datesInView(page);

  await app.id(`timeline-card-${opened}`).tap();
  await app.write("It was stew after all");
  await app.button("Back").tap();
  await expect(app.id("search-field")).toHaveValue("soup");
  await expect(app.id("search-count")).toHaveText(`${count - 1} days`);
  expect(await topDate(page)).toBe(place);
  expect(await datesInView(page)).not.toContain(opened);
});

test("quick typing and deleting ends on the results of the last query", async ({ app, page }) => {
  const days = inventFullDays(1500, TODAY);
  await app.open(days, "/timeline");
  await app.id("search-field").focus();
  // As on a busy machine, rows report their sizes after later keys have changed the list.
  await page.evaluate(() => {
    const prompt = setTimeout;
    window.setTimeout = (run, ms) => prompt(run, ms || 40);
  });
  for (const [delay, query] of ["zantormin", "kettle quixoyu", "bacedi", "soupx", "selzan bread"].entries()) {
    await page.keyboard.type(query, { delay: delay * 5 });
    for (let left = query.length; left > 0; left--) await page.keyboard.press("Backspace");
  }
  await page.keyboard.type("kettle");
  const dates = days.filter(({ sentence }) => sentence.includes("kettle")).map(({ date }) => date);
  await expect(app.id("search-count")).toHaveText(`${dates.length} days`);
  expect(await topDate(page)).toBe(dates.at(-1));
});

testAccess("the Timeline and search", async ({ app, page, days, check }) => {
  await app.open(days ? [...PRIYA, ...inventDays(days, TODAY, true)] : [], "/timeline");
  await check("Timeline");
  await app.id("search-field").fill("priya");
  await check("Search");
  if (!days) return;
  await app.button("Clear search").tap();
  await jumpTo(app, "March 2026");
  await check("Timeline, after a jump");
  await scrollBy(page, -300);
  await check("Timeline, between months");
});

const EARLIER_YEARS = [
  {
    date: "2024-01-06",
    sentence: "ذهبت إلى السوق مع أمي",
    tasks: ["Gym", "Call Gran about the weekend's train times"],
  },
  { date: "2025-01-06", sentence: "Signed for the flat.", tasks: ["Gym", "Groceries"] },
  { date: "2026-01-06", sentence: "First snow, and the bus never came, so we walked the whole way." },
  { date: TODAY, sentence: "Rain all day." },
];

test("a line of On this day opens its day and follows an edit, and the switch hides them", async ({
  app,
  page,
}) => {
  await app.open(EARLIER_YEARS);
  await expect(app.id("on-this-day")).toBeInViewport({ ratio: 1 });
  await app.button("2 more years").tap();
  await app.text("Signed for the flat.").tap();
  await expect(app.id("editor-date")).toHaveText("January 6, 2025");
  await app.write("Got the keys.");
  await app.button("Back").tap();
  await expect(app.id("on-this-day")).toContainText("2 years agoGot the keys.");

  await app.button("Settings").tap();
  await page.getByRole("switch", { name: "On this day" }).tap();
  await app.button("Back").tap();
  await expect(app.field).toHaveValue("Rain all day.");
  await expect(app.id("on-this-day")).toHaveCount(0);
});

test("Back from another year returns to the day that it was opened from", async ({ app }) => {
  await app.open(EARLIER_YEARS, "/timeline");
  await app.id("timeline-card-2024-01-06").tap();
  await app.id("on-this-day").getByText("Signed for the flat.").tap();
  await expect(app.id("editor-date")).toHaveText("January 6, 2025");
  await app.id("day-next").tap();
  await expect(app.id("editor-date")).toHaveText("January 7, 2025");
  await app.button("Back").tap();
  await expect(app.id("editor-date")).toHaveText("January 6, 2024");
  await app.button("Back").tap();
  await expect(app.id("search-field")).toBeVisible();
});

test("a suggested title is added in place of the letters typed, by finger or mouse", async ({ app }) => {
  await app.open(EARLIER_YEARS);
  for (const [title, press] of [
    ["Gym", "tap"],
    ["Groceries", "click"],
  ]) {
    await app.id("task-add").fill("g");
    await app.button(`Add ${title}`)[press]();
    await expect(app.id("task-add")).toHaveValue("");
    await expect(app.id("task-add")).toBeFocused();
  }
  await expect(app.status).toHaveText("Saved");
  expect(await app.rows(`SELECT title FROM Task WHERE date = '${TODAY}' ORDER BY position`)).toEqual([
    { title: "Gym" },
    { title: "Groceries" },
  ]);
});

testAccess("On this day, suggestions and an excerpt", async ({ app, check }) => {
  await app.open(EARLIER_YEARS);
  await app.id("on-this-day").scrollIntoViewIfNeeded();
  await check("On this day");
  await app.id("task-add").fill("g");
  await app.box(app.button("Add Groceries"));
  await check("Suggestions");

  await app.field.fill(
    "A long wait at the clinic, with nothing to read. Saw Dr. Lee and the scan was clear.",
  );
  await app.tab("timeline");
  await app.id("search-field").fill("scan");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText(
    "… to read. Saw Dr. Lee and the scan was clear.",
  );
  await check("Excerpt");
});
