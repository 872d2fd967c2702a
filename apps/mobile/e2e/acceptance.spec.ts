// The specification's checks. 9 and 10 need the notification stand-in, so they are in test/reminders.test.tsx.
import { expect, test, TODAY, written } from "./app";
import { cellsByShade } from "./grid";

test("1. First sentence", async ({ app, page }) => {
  await app.install();
  await app.field.pressSequentially("Rain all day, but the soup was good.");
  await expect(app.status).toHaveText("Saved");
  await expect(app.id("streak-current")).toHaveText("1");
  await app.tab("calendar");
  await expect(app.dot(TODAY, "filled")).toBeVisible();

  await page.goto("/");
  await expect(app.field).toHaveValue("Rain all day, but the soup was good.");
  await expect(app.id("streak-current")).toHaveText("1");
});

test("2. One sentence only", async ({ app, page }) => {
  await app.open([{ date: TODAY, sentence: "Rain." }]);
  await app.field.fill("Tired. Slept early.");
  await expect(app.id("sentence-hint")).toContainText("One sentence only");
  await page.waitForTimeout(1000);
  await expect(app.status).toHaveText("Not saved");
  await page.reload();
  await expect(app.field).toHaveValue("Rain.");
});

test("3. Length limit", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.install();
  await app.field.tap();
  await page.evaluate(() => navigator.clipboard.writeText("0123456789".repeat(20)));
  await page.keyboard.press("ControlOrMeta+V");
  await expect(app.field).toHaveValue("0123456789".repeat(14));
  await expect(app.id("sentence-counter")).toHaveText("140 / 140");
  await expect(app.id("sentence-counter")).toHaveCSS("color", "rgb(220, 38, 38)");
  await expect(app.status).toHaveText("Saved");
  await page.reload();
  await expect(app.field).toHaveValue("0123456789".repeat(14));
});

test("4. Score", async ({ app, page }) => {
  await app.open(written(6));
  await expect(app.id("score-value")).toHaveText("–");
  const { width } = await app.box(app.id("score-slider"));
  await app.drag(app.id("score-slider"), { x: 0.22 * (width - 24) });
  await expect(app.id("score-value")).toHaveText("72");
  await app.tab("timeline");
  await expect(app.text("72")).toBeVisible();

  await page.goto("/");
  await expect(app.id("score-value")).toHaveText("72");
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`).getByLabel("Score 72")).toHaveText("72");
});

test("5. Tasks", async ({ app }) => {
  await app.install();
  await app.addTask("Gym");
  await app.addTask("Email report");
  await app.drag(app.button("Gym"), { x: -150 });
  await expect(app.button("Gym")).toHaveCount(0);
  await expect(app.button("Email report")).toBeVisible();
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText("1 task");
  expect(await app.rows("SELECT title FROM Task")).toEqual([{ title: "Email report" }]);
});

test("6. Past day", async ({ app }) => {
  await app.open(written(6), "/calendar");
  await app.openSheet(app.id("calendar-day-2027-01-05"));
  await app.button("Write").tap();
  await expect(app.id("editor-date")).toHaveText("January 5");
  await app.write("First snow.");
  await expect(app.id("streak-current")).toHaveText("2");
  await app.button("Back").tap();
  await expect(app.dot("2027-01-05", "filled")).toBeVisible();
});

test("7. Future lock", async ({ app, page }) => {
  await app.open([], "/calendar");
  await app.id("calendar-day-2027-01-07").tap({ force: true });
  await page.waitForTimeout(500);
  await expect(app.id("calendar-day-2027-01-07")).toBeDisabled();
  await expect(page.getByTestId("day-sheet")).toHaveCount(0);
  await expect(page).toHaveURL("/calendar");
});

test("8. Empty cleanup", async ({ app }) => {
  await app.open(written(6), "/calendar");
  await expect(app.dot(TODAY, "filled")).toBeVisible();
  await app.tab("today");
  await app.write("");
  await app.tab("calendar");
  await expect(app.text("0 days with entries")).toBeVisible();
  await expect(app.dot(TODAY, "filled")).toHaveCount(0);
  await app.tab("timeline");
  await expect(app.text("Your first sentence will appear here")).toBeVisible();
  expect(await app.rows("SELECT * FROM DayEntry")).toEqual([]);
});

test("11. Grid and streak", async ({ app }) => {
  await app.open(written(4, 5, 6));
  await app.tab("progress");
  await expect(app.id("streak-current")).toHaveText("3");
  const shaded = (await cellsByShade(app)).slice(1).flat();
  expect(shaded).toHaveLength(3);
  for (const [index, cell] of shaded.entries()) {
    await app.openSheet(app.id("contribution-grid"), cell);
    await expect(app.id("day-sheet")).toContainText(`January ${4 + index}`);
    await app.closeSheet();
  }
});

test("12. Dark mode", async ({ app, page }) => {
  await app.install();
  await expect(app.field).toHaveCSS("color", "rgb(24, 24, 27)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.field).toHaveCSS("color", "rgb(250, 250, 250)");
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(9, 9, 11)");
});
