import { expect, test, TODAY, written } from "./app";

for (const [path, message] of [
  ["/day/2027-01-07", "This day hasn't come yet"],
  ["/day/2027-02-30", "There is no such day"],
  ["/day/abc", "There is no such day"],
  ["/nowhere", "There is no such page"],
]) {
  test(`${path} gives a message and a way back`, async ({ app }) => {
    await app.open([], path);
    await expect(app.text(message)).toBeVisible();
    await expect(app.field).toHaveCount(0);
    await app.button("Go to Today").tap();
    await expect(app.id("editor-date")).toHaveText("January 6");
    expect(await app.rows("SELECT * FROM DayEntry")).toEqual([]);
  });
}

test("midnight never changes the date under someone typing", async ({ app }) => {
  await app.open(written(5));
  await app.setTime(`${TODAY}T23:59:55Z`);
  await app.page.reload();
  await app.field.fill("Almost");
  await expect(app.button("It's now January 7. Turn the page")).toBeVisible();
  await app.field.pressSequentially(" midnight");
  await expect(app.id("editor-date")).toHaveText("January 6");
  await app.tab("today");
  await expect(app.id("editor-date")).toHaveText("January 7");
  await expect(app.field).toHaveValue("");
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText("Almost midnight");
});

test("a short absence over midnight keeps the page", async ({ app }) => {
  await app.setTime(`${TODAY}T23:59:00Z`);
  await app.install();
  await app.field.fill("Half a sen");
  await app.resumeAt("2027-01-07T00:00:05Z");
  await expect(app.button("It's now January 7. Turn the page")).toBeVisible();
  await expect(app.field).toHaveValue("Half a sen");
});

test("Today turns to the new date on coming back from Settings", async ({ app }) => {
  await app.install();
  await app.button("Settings").tap();
  await app.setTime("2027-01-07T00:01:00Z");
  await app.button("Back").tap();
  await expect(app.id("editor-date")).toHaveText("January 7");
});

test("a fortnight with a missed day, a backfill, a month's end and a flight", async ({
  app,
  page,
  context,
}) => {
  const cdp = await context.newCDPSession(page);
  const beIn = (timezoneId) => cdp.send("Emulation.setTimezoneOverride", { timezoneId });
  const streak = app.id("streak-current");
  await beIn("Asia/Tokyo");
  await app.install();

  for (let day = 19; day <= 31; day++) {
    if (day === 24) continue;
    await app.resumeAt(`2027-01-${day}T21:00:00+09:00`);
    await expect(app.id("editor-date")).toHaveText(`January ${day}`);
    await expect(streak).toHaveText(String(day < 24 ? day - 19 : day - 25));
    await app.write(`Day ${day}`);
  }
  await app.tab("calendar");
  await app.openSheet(app.id("calendar-day-2027-01-24"));
  await app.button("Write").tap();
  await app.field.fill("Filled in later");
  await app.button("Back").tap();

  await app.resumeAt("2027-02-01T09:00:00+09:00");
  await expect(app.text("February 2027")).toBeVisible();
  await app.tab("today");
  await app.write("Flying east");
  await expect(streak).toHaveText("14");

  await beIn("America/Los_Angeles");
  await app.resumeAt("2027-01-31T23:00:00-08:00");
  await expect(app.field).toHaveValue("Day 31");
  await app.tab("progress");
  await expect(streak).toHaveText("13");
  await expect(app.id("streak-longest")).toHaveText("14");
  await expect(app.id("entries-total")).toHaveText("14");
  await app.tab("timeline");
  await app.id("timeline-card-2027-02-01").tap();
  await expect(app.text("This day hasn't come yet")).toBeVisible();
  await expect(app.text("Flying east")).toBeVisible();

  await app.resumeAt("2027-02-01T07:00:00-08:00");
  await expect(app.field).toHaveValue("Flying east");
  await expect(streak).toHaveText("14");
});
