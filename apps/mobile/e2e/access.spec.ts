import AxeBuilder from "@axe-core/playwright";

import { inventDays } from "../tools/seed";
import { expect, test, TODAY } from "./app";

/** Text that pokes out of the screen, apart from the grid's, which scrolls sideways. */
function overflowingText() {
  const grid = document.querySelector("[data-testid=contribution-grid]")?.parentElement;
  const texts = [...document.querySelectorAll("[dir=auto]")].filter(
    (each) => each.checkVisibility() && !grid?.contains(each),
  );
  return texts
    .filter(
      (each) => each.getBoundingClientRect().right > innerWidth + 1 || each.getBoundingClientRect().left < -1,
    )
    .map((each) => each.textContent);
}

for (const { name, days, textSize, ...use } of [
  { name: "light, empty", days: 0, textSize: "100%", colorScheme: "light" },
  { name: "dark, a year", days: 365, textSize: "100%", colorScheme: "dark" },
  {
    name: "light, a year, 320 wide, 200% text",
    days: 365,
    textSize: "200%",
    viewport: { width: 320, height: 640 },
  },
]) {
  test.describe(name, () => {
    test.use(use);

    test("every screen passes axe, fits, and asks for nothing but the app's own files", async ({
      app,
      page,
    }) => {
      test.setTimeout(180_000);
      await page.addInitScript(
        (size) => addEventListener("load", () => (document.documentElement.style.fontSize = size)),
        textSize,
      );
      const check = async (screen) => {
        await page.waitForTimeout(400);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
      };

      await page.goto("/");
      await app.id("onboarding-skip").waitFor();
      await check("First launch");
      await app.open(inventDays(days, TODAY, true));
      await app.field.fill("Tired. Slept early.");
      await check("Today");

      await app.tab("calendar");
      await check("Calendar");
      await app.openSheet(app.id("calendar-day-2027-01-05"));
      await check("Day sheet");
      await app.button("Edit").tap();
      await check("Day editor");
      await app.button("Back").tap();

      await app.tab("timeline");
      await check("Timeline");
      if (days > 0) {
        await app.openSheet(app.button("Jump to month"));
        await check("Jump to month");
        await app.closeSheet();
      }
      await app.tab("progress");
      await check("Progress");

      await app.tab("today");
      await app.button("Settings").tap();
      await app.openSheet(app.button("Add a reminder"));
      await check("Reminder time");
      await app.button("Set reminder").tap();
      await app.button("Delete all data").tap();
      await check("Settings");

      await page.goto("/day/2027-01-07");
      await app.button("Go to Today").waitFor();
      await check("A future day");
    });
  });
}
