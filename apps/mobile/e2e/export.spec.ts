import { expect, test, TODAY } from "./app";
import { deleteAll, downloadExport, filesHolding } from "./your-data";

test("the export downloads the rows as they are stored", async ({ app }) => {
  await app.install();
  await app.addTask('Say "hi" 👍🏽');
  await app.field.fill("雨だった 🌧️ '); DROP TABLE x;--");
  await app.button("Settings").tap();
  await expect(app.id("export-json")).toContainText("Never exported.");
  const { name, file } = await downloadExport(app);
  await expect(app.id("export-json")).toContainText("Last exported on January 6.");
  expect(name).toBe(`one-sentence-diary-${TODAY}.json`);
  expect([file.dayEntries[0].sentence, file.tasks[0].title]).toEqual([
    "雨だった 🌧️ '); DROP TABLE x;--",
    'Say "hi" 👍🏽',
  ]);
  expect(file.dayEntries).toEqual(
    await app.rows("SELECT date, sentence, score, createdAt, updatedAt FROM DayEntry"),
  );
  expect(file.tasks).toEqual(await app.rows("SELECT * FROM Task"));
});

test("Delete all data needs the word, returns to First launch and leaves no trace", async ({ app, page }) => {
  await app.install();
  await app.write("A first secret");
  await app.write("A second secret, somewhat longer");
  await app.addTask("A secret task");
  await app.button("Settings").tap();
  await app.button("Delete all data").tap();
  await page.getByLabel("Type delete to confirm").fill("delet");
  await expect(app.button("Delete everything")).toBeDisabled();
  await page.getByLabel("Type delete to confirm").fill("delete".repeat(200_000));
  await expect(page.getByLabel("Type delete to confirm")).toHaveValue("delete".repeat(4));
  await app.button("Cancel").tap();
  await deleteAll(app);
  await app.id("onboarding-skip").tap();
  await expect(app.field).toHaveValue("");
  await expect(app.id("streak-current")).toHaveText("0");
  expect(await filesHolding(app, "secret")).toBe(0);
});
