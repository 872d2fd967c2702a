import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./app";

/** Text that pokes out of the screen. */
function overflowingText() {
  const texts = [...document.querySelectorAll("[dir=auto]")].filter((each) => each.checkVisibility());
  return texts
    .filter(
      (each) => each.getBoundingClientRect().right > innerWidth + 1 || each.getBoundingClientRect().left < -1,
    )
    .map((each) => each.textContent);
}

const SETUPS = [
  { name: "light, empty", days: 0, textSize: "100%", colorScheme: "light" },
  { name: "light, two years", days: 730, textSize: "100%", colorScheme: "light" },
  { name: "dark, two years", days: 730, textSize: "100%", colorScheme: "dark" },
  { name: "320 wide, 200% text", days: 730, textSize: "200%", viewport: { width: 320, height: 640 } },
];

/**
 * Runs `walk` in each set-up. It calls `check(name)` on each screen, which must pass axe and fit.
 * With `SCREENSHOTS` set to a folder, each check leaves a picture there.
 */
export function testAccess(title, walk) {
  SETUPS.forEach(({ name, days, textSize, ...use }, index) => {
    test.describe(name, () => {
      test.use(use);

      test(`${title}: passes axe and fits`, async ({ app, page }) => {
        test.setTimeout(240_000);
        await page.addInitScript(
          (size) => addEventListener("load", () => (document.documentElement.style.fontSize = size)),
          textSize,
        );
        const check = async (screen) => {
          await page.waitForTimeout(500);
          const folder = process.env.SCREENSHOTS;
          if (folder) await page.screenshot({ path: `${folder}/${screen}-${index}.png` });
          const { violations } = await new AxeBuilder({ page }).analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              screen,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
        };
        await walk({ app, page, days, check });
      });
    });
  });
}
