import { inventDays } from "../tools/seed";
import { expect, test, TODAY } from "./app";

for (const [locale, date, time, firstWeekday, total] of [
  ["en-US", "January 6", "9:00 PM", "Sunday", "1,000"],
  ["en-GB", "6 January", "21:00", "Monday", "1,000"],
  // Languages that the app lacks.
  ["nl-NL", "6 January", "21:00", "Monday", "1.000"],
  // Its digits are Arabic, and its week starts on Saturday.
  ["ar-EG", "6 January", "9:00 PM", "Sunday", "1,000"],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a new diary reads ${date} and ${time}, and starts its week on ${firstWeekday}`, async ({
      app,
      page,
    }) => {
      await page.goto("/");
      await app.button(`Remind me at ${time}`).tap();
      await expect(app.id("editor-date")).toHaveText(date);
      await app.button("Settings").tap();
      await expect(page.getByLabel(`Reminder at ${time}`)).toBeChecked();
      await expect(page.getByRole("radio", { name: firstWeekday })).toBeChecked();
    });

    test(`a stored diary counts ${total} and keeps its first weekday`, async ({ app, page }) => {
      await app.open(inventDays(1000, TODAY), "/progress");
      await expect(app.id("entries-total")).toHaveText(total);
      await page.goto("/settings");
      await expect(page.getByRole("radio", { name: "Sunday" })).toBeChecked();
    });
  });
}
