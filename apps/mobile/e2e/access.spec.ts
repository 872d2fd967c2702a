import { inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { TODAY } from "./app";

testAccess("the editor and Settings", async ({ app, page, days, check }) => {
  await page.goto("/");
  await app.id("onboarding-skip").waitFor();
  await check("First launch");
  await app.open(inventDays(days, TODAY, true));
  await check("Today");
  await app.field.fill("Saw Dr. Lee and the scan was clear.");
  await app.resumeAt("2027-01-08T00:40:00Z");
  await app.field.fill("Ran 5.2 km without stopping");
  await check("The hint after midnight");

  await app.button("Settings").tap();
  await check("Settings");

  await page.goto("/day/2027-01-06");
  await app.field.waitFor();
  await check("Day editor");

  await app.setTime("2027-01-05T12:00:00Z");
  await page.reload();
  await app.button("Go to Today").waitFor();
  await check("A future day");
});
