import { expect, test, written } from "./app";

/** How many looks the element behind `selector` goes through, frame by frame, once `act` has begun. */
async function countLooks(page, selector, act) {
  await page.evaluate((selector) => {
    const looks = (window.looks = new Set());
    const watch = () => {
      let look = "";
      for (let each = document.querySelector(selector); each; each = each.parentElement) {
        const { opacity, transform, left } = getComputedStyle(each);
        look += opacity + transform + left;
      }
      if (look) looks.add(look);
      if (window.looks === looks) requestAnimationFrame(watch);
    };
    watch();
  }, selector);
  await act();
  await page.waitForTimeout(700);
  return page.evaluate(() => window.looks.size);
}

test("with reduce-motion, the hint, a task, the streak and a segment change at once", async ({
  app,
  page,
}) => {
  await app.open(written(5));
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.write("Rain");
  const changes = {
    "[data-testid=streak-current]": () => app.write(""),
    "[data-testid=sentence-hint]": () => app.field.fill("Tired. Slept"),
    "[aria-label=Gym]": () => app.addTask("Gym"),
  };
  // At most before, between and after.
  for (const [selector, act] of Object.entries(changes)) {
    expect([1, 2, 3], selector).toContain(await countLooks(page, selector, act));
  }
  await app.button("Settings").tap();
  const dark = page.getByRole("radio", { name: "Dark" });
  await app.box(dark);
  expect([1, 2, 3]).toContain(await countLooks(page, "[aria-label=Theme] > :not([role])", () => dark.tap()));
});

test("a button fades under a finger, and with reduce-motion does so at once", async ({ app, page }) => {
  await app.open(written(5));
  const button = app.button("Settings");
  await button.hover();
  await page.mouse.down();
  await expect(button).toHaveCSS("opacity", "0.7");
  await expect(button).toHaveCSS("transition-duration", "0.15s");
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect(button).toHaveCSS("transition-duration", "0s");
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await expect(button).toHaveCSS("opacity", "1");
});
