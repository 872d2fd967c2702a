import { plantDatabase } from "../tools/browser-storage";
import { withDatabase } from "../tools/database-file";
import { diaryFile } from "../tools/seed";
import { expect, test, TODAY } from "./app";

const SCAN = "Dr. Lee said the scan was clear";

test("refused words outlive a restart, and are found again the next day", async ({ app, page }) => {
  await app.install();
  await app.field.fill(SCAN);
  await app.id("task-add").fill("x".repeat(85));
  await app.setVisible(false);
  await page.waitForTimeout(2000);
  await app.setTime("2027-01-07T12:00:00Z");
  await page.reload();

  await app.text("Wednesday isn't saved yet").tap();
  await expect(app.id("kept-text")).toContainText(SCAN);
  await expect(app.id("task-add")).toHaveValue("x".repeat(85));
  await expect(app.field).toHaveValue("");
  await app.id("kept-discard").tap();
  await expect(app.id("kept-text")).toHaveCount(0);
  await app.button("Undo").tap();
  await app.id("kept-continue").tap();
  await expect(app.field).toBeFocused();
  await app.id("sentence-suggestion").tap();
  await expect(app.status).toHaveText("Saved");
  await page.reload();
  await expect(app.field).toHaveValue(SCAN.replace(".", "\u2024"));
  await expect(app.id("kept-text")).toHaveCount(0);
});

test("refused text shows in the Timeline, and one tap on its sheet saves it", async ({ app, page }) => {
  await app.open([]);
  await app.write("Saw Dr.");
  await app.field.fill("Saw Dr. Lee today");
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText("Not saved yet");
  await page.goto("/");
  await expect(app.id("kept-text")).toHaveText(
    "Not saved yetSaw Dr. Lee todaySave as writtenContinueDiscard",
  );
  await app.tab("calendar");
  await app.openSheet(app.id(`calendar-day-${TODAY}`));
  await app.id("day-sheet").getByTestId("kept-save").tap();
  await expect(app.id("day-sheet")).not.toContainText("Not saved yet");
  expect(await app.rows("SELECT sentence FROM DayEntry")).toEqual([{ sentence: "Saw Dr\u2024 Lee today" }]);
});

test("the Undo of a sentence that was replaced from a sheet waits until the sheet closes", async ({
  app,
  page,
}) => {
  await app.open([]);
  await app.write("A quiet day");
  await app.field.fill("Tired. Slept early.");
  await app.tab("calendar");
  await app.openSheet(app.id(`calendar-day-${TODAY}`));
  await app.id("day-sheet").getByTestId("kept-save").tap();
  await page.waitForTimeout(9000);
  await app.closeSheet();
  await app.id("undo").tap();
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText("A quiet day");
});

test("a 5 MB note shows its start, and more on request", async ({ app, page }) => {
  const note = Array.from({ length: 500_000 }, (_, index) => `word${index}`).join(" ");
  const { bytes } = withDatabase(diaryFile([]), (db) =>
    db.run("INSERT INTO KeptText VALUES ('a', ?, 0, 'original', NULL, '', ?)", [TODAY, note]),
  );
  await plantDatabase(page, bytes);
  await page.goto("/");
  await expect(app.id("kept-text")).toHaveText(/^Originalword0 .{900,1000}Show more/);
  await app.button("Show more").tap();
  await expect(app.id("kept-text")).toContainText(note.slice(0, 20_000));
});

test("a visit to another app does not split a task", async ({ app, page }) => {
  await app.install();
  await app.id("task-add").fill("Call the den");
  await app.setVisible(false);
  await app.id("task-add").blur();
  await app.setVisible(true);
  await app.id("task-add").press("End");
  await page.keyboard.type("tist\n");
  await app.write("Done");
  expect(await app.rows("SELECT title FROM Task")).toEqual([{ title: "Call the dentist" }]);
});

test("a 1.2 MB paste never reaches a field whole", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.install();
  await page.evaluate(() => {
    window.longest = 0;
    addEventListener(
      "input",
      ({ target }) => (window.longest = Math.max(window.longest, target.value.length)),
      true,
    );
    return navigator.clipboard.writeText("word\n".repeat(240_000));
  });
  await app.field.press("ControlOrMeta+V");
  await expect(app.field).toHaveValue("word ".repeat(28));
  await app.id("task-add").fill("Gym");
  await app.id("task-add").press("ControlOrMeta+V");
  await expect(page.getByText("That text wasn't added.")).toBeVisible();
  await expect(app.id("task-add")).toHaveValue("Gym");
  expect(await page.evaluate(() => window.longest)).toBeLessThanOrEqual(8000);
});

test("an entry from a wrong clock can be deleted", async ({ app }) => {
  await app.setTime("2099-01-01T12:00:00Z");
  await app.install();
  await app.write("From the future");
  await app.resumeAt(`${TODAY}T12:00:00Z`);
  await app.tab("timeline");
  await app.id("timeline-card-2099-01-01").tap();
  await app.button("Delete this entry").tap();
  await expect(app.text("From the future")).toHaveCount(0);
  await app.button("Undo").tap();
  await expect(app.text("From the future")).toBeVisible();
});
