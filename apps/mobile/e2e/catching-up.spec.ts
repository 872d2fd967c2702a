import { expect, test, TODAY, written } from "./app";

for (const [time, isOffered] of [
  ["00:00", true],
  ["03:59", true],
  ["04:00", false],
]) {
  test(`at ${time}, yesterday is ${isOffered ? "" : "not "}offered`, async ({ app }) => {
    await app.open(written(3, 4));
    await app.resumeAt(`${TODAY}T${time}:00Z`);
    await app.page.waitForTimeout(300);
    await expect(app.text("Still Tuesday?")).toHaveCount(Number(isOffered));
  });
}

test("the offer ends at 04:00 on an open page", async ({ app }) => {
  await app.open(written(4));
  await app.setTime(`${TODAY}T03:59:52Z`);
  await app.page.reload();
  await expect(app.text("Still Tuesday?")).toBeVisible();
  await expect(app.text("Still Tuesday?")).toHaveCount(0);
});

test("a written yesterday gets no offer", async ({ app }) => {
  await app.setTime(`${TODAY}T00:40:00Z`);
  await app.open(written(5));
  await app.write("Late");
  await expect(app.id("today-notice")).toHaveCount(0);
});

test("a missed day can be mended all day", async ({ app, page }) => {
  await app.open(written(1, 2, 3, 4));
  await expect(app.id("today-notice")).toHaveText("Tuesday is blank. Write it to make 5");
  await app.write("Today");
  await expect(app.id("today-notice")).toHaveText("Tuesday is blank. Write it to make 6");
  await expect(app.id("today-notice")).toBeInViewport({ ratio: 0.99 });
  await app.id("write-yesterday").tap();
  await expect(app.field).toBeFocused();
  await page.keyboard.type("Mended");
  await app.button("Back").tap();
  await expect(app.id("streak-current")).toHaveText("6");
  await expect(app.id("today-notice")).toHaveCount(0);
});

test("yesterday's refused text comes first, and one tap on Today saves the streak", async ({ app, page }) => {
  await app.open(written(4, 5));
  await app.field.fill("GOT THE JOB!!");
  await app.field.press("Enter");
  await app.resumeAt("2027-01-07T01:00:00Z");
  await expect(app.id("today-notice")).toHaveText("Wednesday isn't saved yetGOT THE JOB!Save");
  await app.id("kept-save").tap();
  await expect(app.id("streak-current")).toHaveText("3");
  await expect(app.id("today-notice")).toHaveCount(0);
  await expect(page).toHaveURL("/");
});

test("after New Year's midnight, the offer opens December 31 ready to type", async ({ app, page }) => {
  await app.setTime("2027-01-01T00:40:00Z");
  await app.open([{ date: "2026-12-30", sentence: "Snow" }]);
  await expect(app.text("It would make 2 in a row.")).toBeVisible();
  await app.id("write-yesterday").tap();
  await expect(app.id("editor-date")).toHaveText("December 31, 2026");
  await expect(app.field).toBeFocused();
  await page.keyboard.type("Fireworks");
  await app.button("Back").tap();
  await expect(app.id("streak-current")).toHaveText("2");
  await expect(app.id("write-yesterday")).toHaveCount(0);
});

test.describe("when the clocks change", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("the offer goes by the wall clock", async ({ app }) => {
    await app.open(written(4));
    for (const [instant, count] of [
      ["2027-03-28T03:58:00+02:00", 1],
      ["2027-03-28T04:00:00+02:00", 0],
      ["2027-10-31T03:58:00+01:00", 1],
      ["2027-10-31T04:00:00+01:00", 0],
    ]) {
      await app.resumeAt(instant);
      await expect(app.text("Still Saturday?")).toHaveCount(count);
    }
  });
});

test("a sentence written after midnight moves to yesterday", async ({ app }) => {
  await app.setTime(`${TODAY}T00:40:00Z`);
  await app.open(written(3, 4));
  await app.write("Home late.");
  await app.button("Move to Tuesday").tap();
  await expect(app.field).toHaveValue("");
  await expect(app.id("streak-current")).toHaveText("3");
  expect(await app.rows("SELECT date, sentence FROM DayEntry WHERE date > '2027-01-04'")).toEqual([
    { date: "2027-01-05", sentence: "Home late." },
  ]);
});

test("three missed days take three taps, and one Back returns", async ({ app, page }) => {
  await app.open(written(2));
  for (const [target, day] of [
    ["streak-day-2027-01-03", 3],
    ["day-next", 4],
    ["day-next", 5],
  ]) {
    await app.id(target).tap();
    await expect(app.id("editor-date")).toHaveText(`January ${day}`);
    await expect(app.field).toBeFocused();
    await page.keyboard.type(`Day ${day}`);
  }
  await app.id("day-next").tap();
  await expect(page).toHaveURL(`/day/${TODAY}`);
  await expect(app.id("day-next")).toBeDisabled();
  await expect(app.field).toBeFocused();
  await page.keyboard.type("Day 6");
  await app.button("Back").tap();
  await expect(page).toHaveURL("/");
  await expect(app.id("streak-current")).toHaveText("5");
  expect(await app.rows("SELECT date, sentence FROM DayEntry")).toEqual(written(2, 3, 4, 5, 6));
});

test("an old page steps over a month's start, and doesn't show this week", async ({ app }) => {
  await app.open([{ date: "2024-02-29", sentence: "Leap" }], "/day/2024-03-01");
  await app.id("day-previous").tap();
  await expect(app.field).toHaveValue("Leap");
  await expect(app.field).not.toBeFocused();
  await expect(app.id(`streak-day-${TODAY}`)).toHaveCount(0);
});

test("after a link to a day, the tabs under it still open days", async ({ app }) => {
  await app.open(written(4, 5), "/day/2027-01-05");
  await app.button("Back").tap();
  await app.id("streak-day-2027-01-04").tap();
  await expect(app.field).toHaveValue("Day 4");
});
