import { expect, test, written } from "./app";

/** As a slow phone does while it draws the next screen. */
function stallAfterNextTap(page, duration) {
  return page.evaluate((duration) => {
    const stall = () => {
      for (const end = performance.now() + duration; performance.now() < end;);
    };
    document.addEventListener("click", () => requestAnimationFrame(stall), { capture: true, once: true });
  }, duration);
}

for (const gap of [120, 250]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    async function doubleTap(app, target, across = 0.5) {
      const { x, y, width, height } = await app.box(target);
      const cdp = await app.page.context().newCDPSession(app.page);
      const touchPoints = [{ x: x + width * across, y: y + height / 2 }];
      // A finger does not wait for the page to answer.
      const tap = () =>
        Promise.all([
          cdp.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints }),
          cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
        ]);
      await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, gap)).then(tap)]);
      await app.page.waitForTimeout(800);
    }

    for (const stall of [0, 600]) {
      test(`on a Timeline card open its day and no more, when drawing stalls for ${stall} ms`, async ({
        app,
      }) => {
        await app.open(
          written(1, 2, 3, 4, 5, 6).map((day) => ({ ...day, score: 97 })),
          "/timeline",
        );
        for (const day of [5, 4, 3]) {
          await stallAfterNextTap(app.page, stall);
          await doubleTap(app, app.id(`timeline-card-2027-01-0${day}`), 0.85);
          await expect(app.id("editor-date")).toHaveText(`January ${day}`);
          await expect(app.id("score-value")).toHaveText("97");
          await app.button("Back").tap();
        }
      });
    }

    test("on Not now stay on Today, and on a Calendar day leave its sheet open", async ({ app, page }) => {
      await page.goto("/");
      await doubleTap(app, app.id("onboarding-skip"), 0.6);
      await expect(app.field).toBeVisible();
      await app.tab("calendar");
      await doubleTap(app, app.id("calendar-day-2027-01-05"));
      await expect(app.id("day-sheet")).toBeVisible();
    });

    test("in Settings delete one reminder, make one file and accept nothing", async ({ app, page }) => {
      await app.open(written(6), "/settings");
      for (const time of ["07:00", "08:00"]) {
        await app.openSheet(app.button("Add a reminder"));
        await page.getByLabel("Time", { exact: true }).fill(time);
        await app.button("Set reminder").tap();
      }
      const bins = page.getByRole("button", { name: /^Delete the/ });
      await doubleTap(app, bins.first());
      await expect(bins).toHaveCount(1);

      const files = [];
      page.on("download", (file) => files.push(file));
      await doubleTap(app, app.id("export-json"));
      await expect.poll(() => files.length).toBe(1);

      await app.openSheet(page.getByRole("button", { name: "Delete all data" }));
      await page.getByLabel("Type delete to confirm").fill("delete");
      await doubleTap(app, app.button("Delete everything"));
      await expect(app.id("onboarding-skip")).toBeEnabled();
    });
  });
}
