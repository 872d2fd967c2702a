import { inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { TODAY } from "./app";

testAccess("the editor and Settings", async ({ app, page, days, check }) => {
  await page.goto("/");
  await app.id("onboarding-skip").waitFor();
  await check("First launch");
  await app.open(inventDays(days, TODAY, true));
  await app.field.fill("Tired. Slept early.");
  await check("Today");

  await app.button("Settings").tap();
  await check("Settings");

  await page.goto("/day/2027-01-05");
  await app.field.waitFor();
  await check("Day editor");

  await page.goto("/day/2027-01-07");
  await app.button("Go to Today").waitFor();
  await check("A future day");
});
