import { translated } from "../test/translated";
import { expect, test, written } from "./app";
import { downloadExport } from "./your-data";

test("a chosen theme outranks the system's and survives a reload", async ({ app, page }) => {
  await app.open([], "/settings");
  await page.getByRole("radio", { name: "Dark" }).tap();
  await app.button("Back").tap();
  await app.write("Night");
  await page.reload();
  await expect(app.field).toHaveCSS("color", "rgb(250, 250, 250)");
});

test("a chosen language changes every screen at once, keeps what is typed, and leaves the export as it was", async ({
  app,
  page,
}) => {
  await app.open(written(4, 5), "/calendar");
  await app.tab("today");
  await app.field.fill("Müde. Früh ins Bett");
  await app.id("settings").tap();
  const before = (await downloadExport(app)).file;
  await app.openSheet(app.id("language"));
  await page.getByRole("radio", { name: "Deutsch" }).tap();
  await expect(page.getByRole("heading", { name: translated("de", "Settings") })).toBeVisible();
  const after = (await downloadExport(app)).file;
  expect(after).toEqual({
    ...before,
    exportedAt: after.exportedAt,
    settings: { ...before.settings, language: "de" },
  });

  await app.id("back").tap();
  await expect(app.id("editor-date")).toHaveText("6. Januar");
  await expect(app.field).toHaveValue("Müde. Früh ins Bett");
  await app.tab("calendar");
  await expect(app.id("calendar-title")).toContainText("Januar 2027");
  await page.reload();
  await expect(app.id("tab-calendar")).toHaveText(translated("de", "Calendar"));
  await expect(page.locator("html")).toHaveAttribute("lang", "de");
});
