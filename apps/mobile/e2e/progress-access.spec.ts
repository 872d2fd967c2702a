import { inventDays, inventFullDays } from "../tools/seed";
import { testAccess } from "./access";
import { TODAY } from "./app";

testAccess("Progress", async ({ app, page, days, check }) => {
  await app.open(inventDays(days, TODAY, true), "/progress");
  await check("Progress");
  // An empty diary has no controls.
  if (days === 0) return;
  for (let step = 0; step < 3; step++) await app.button("Earlier year").tap();
  await page.getByRole("radio", { name: "Score" }).tap();
  await app.id("grid-figures").scrollIntoViewIfNeeded();
  await check("Progress by score");
  await app.id("score-chart").getByRole("slider").tap();
  await app.id("task-chart").scrollIntoViewIfNeeded();
  await check("Progress charts");
});

testAccess("the Calendar and its sheets", async ({ app, days, check }) => {
  const today = days > 0 ? inventFullDays(1, TODAY) : [];
  await app.open([...inventDays(days, "2027-01-05", true), ...today], "/calendar");
  await check("Calendar");
  await app.openSheet(app.id(`calendar-day-${TODAY}`));
  await check("Day sheet");
  await app.closeSheet();
  for (let step = 0; step < 4; step++) await app.button("Previous month").tap();
  await check("Calendar earlier");
  await app.openSheet(app.id("calendar-title"));
  await check("Month picker");
});
