import { expect, test } from "./app";

test("a chosen theme outranks the system's and survives a reload", async ({ app, page }) => {
  await app.open([], "/settings");
  await page.getByRole("radio", { name: "Dark" }).tap();
  await app.button("Back").tap();
  await app.write("Night");
  await page.reload();
  await expect(app.field).toHaveCSS("color", "rgb(250, 250, 250)");
});
