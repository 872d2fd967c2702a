import { LAUNCH } from "../tools/browser";
import { expect, test } from "./app";

// People's browsers have this cache, and Playwright turns it off.
test.use({
  launchOptions: { ...LAUNCH, ignoreDefaultArgs: ["--disable-back-forward-cache"] },
  timezoneId: "UTC",
});

test("a page that is kept for Back doesn't lock the next one out", async ({ app, page }) => {
  await app.install();
  await app.write("Followed a link.");

  await page.goto("/timeline");
  await expect(app.text("Followed a link.")).toBeVisible();

  await page.goBack();
  await app.write("And came back.");
});
