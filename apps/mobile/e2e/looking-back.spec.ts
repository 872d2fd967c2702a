import { expect, test } from "./app";

test("the day sheet reopens after every way of closing", async ({ app, page }) => {
  await app.open(
    [{ date: "2027-01-05", sentence: "First snow.", score: 64, tasks: ["Library"] }],
    "/calendar",
  );
  const ways = [
    () => page.touchscreen.tap(195, 40),
    () => app.drag(app.id("day-sheet").getByText("First snow."), { y: 170 }),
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

test("the day sheet steps across months under a finger that stays put, and stops at today", async ({
  app,
  page,
}) => {
  await app.open([{ date: "2026-12-31", sentence: "Fireworks.", tasks: ["Gym", "Post"] }], "/calendar");
  await app.openSheet(app.id("calendar-day-2027-01-05"));
  await app.id("sheet-next").tap();
  await expect(app.id("day-sheet")).toContainText("Wednesday, January 6");
  await expect(app.id("sheet-next")).toBeDisabled();

  const { x, y } = await app.box(app.id("sheet-previous"));
  for (let count = 0; count < 6; count++) await page.touchscreen.tap(x + 22, y + 22);
  await expect(app.id("day-sheet")).toContainText("Thursday, December 31, 2026Fireworks.");
  await expect(app.text("Post")).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await app.id("sheet-previous").boundingBox()).y).toBeCloseTo(y, 0);
  await app.button("Edit").tap();
  await expect(app.field).toHaveValue("Fireworks.");
});

test("a random day is a past one with a sentence, and never the same twice running", async ({ app }) => {
  const past = ["2019-05-01", "2024-02-29"].map((date) => ({ date, sentence: "Long ago" }));
  await app.open(
    [...past, { date: "2027-01-05", score: 1 }, { date: "2027-01-06", sentence: "Now" }],
    "/timeline",
  );
  const seen = [];
  for (let count = 0; count < 3; count++) {
    await app.openSheet(app.id("random-day"));
    await expect(app.id("day-sheet")).toContainText("Long ago");
    seen.push(await app.id("day-sheet").textContent());
    await app.closeSheet();
  }
  expect([seen[1] === seen[0], seen[2] === seen[0]]).toEqual([false, true]);
});
