import { expect, test } from "./app";

test.use({ locale: "en-GB" });

test("reminders are kept in the browser, which says that they won't ring", async ({ app, page }) => {
  await page.goto("/progress");
  await app.button("Remind me at 21:00").tap();
  await app.button("Settings").tap();
  await expect(app.text("Reminders ring only in the phone app.")).toBeVisible();
  for (const time of ["07:03", "21:00"]) {
    await app.openSheet(app.button("Add a reminder"));
    await page.getByLabel("Time", { exact: true }).fill(time);
    await app.button("Set reminder").tap();
  }
  await expect(app.text("You already have a reminder at 21:00")).toBeVisible();
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
    "That time has a reminder. Pick another.",
  );
  await page.getByLabel("Time", { exact: true }).fill("21:30");
  await expect(page.getByRole("dialog").getByText("That time")).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole("switch", { name: "Reminder at" })).toHaveCount(2);
  await page.getByLabel("Reminder at 07:03").uncheck();
  await app.button("Delete the 21:00 reminder").tap();
  await expect(page.getByRole("switch", { name: "Reminder at" })).toHaveCount(1);
  await app.button("Undo").tap();
  await expect(page.getByLabel("Reminder at 21:00", { exact: true })).toBeChecked();
});
