import { readFileSync } from "node:fs";

import { inventDays } from "../tools/seed";
import { testAccess } from "./access";
import { expect, test, TODAY } from "./app";

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent("download"), button.tap()]);
  return { name: file.suggestedFilename(), html: readFileSync(await file.path(), "utf8") };
}

test("the book is one file that shows every entry as typed, and fetches nothing", async ({
  app,
  page,
  context,
}) => {
  const typed = ["<b>hi</b> & co", "<img src=x><script>document.title=1</script>", "雨だった。", "👨‍👩‍👧‍👦 🌧️"];
  const days = inventDays(40, TODAY, false).map((day, index) => ({ ...day, sentence: typed[index % 4] }));
  await app.open(days, "/settings");
  await app.openSheet(app.id("export-book"));
  const { name, html } = await download(page, app.id("export-book-confirm"));
  expect(name).toBe("one-sentence-diary-2026-2027.html");

  const book = await context.newPage();
  const requests = [];
  book.on("request", (request) => requests.push(request.url()));
  await book.setContent(html);
  await expect(book.locator("article p:not(.tasks)")).toHaveText(days.map((day) => day.sentence));
  await expect(book.locator("bdi")).toHaveText(days.flatMap((day) => day.tasks));
  await expect(book.locator("thead h2")).toHaveText(["November 2026", "December 2026", "January 2027"]);
  await expect(book.locator("article").first()).toHaveCSS("break-inside", "avoid");
  expect(String(await book.pdf({ preferCSSPageSize: true }))).toContain("/MediaBox [0 0 612 792]");
  expect(requests).toEqual([]);
});

test("one year is saved on the chosen paper, which is remembered", async ({ app, page }) => {
  await app.open(inventDays(400, TODAY, false), "/settings");
  await app.openSheet(app.id("export-book"));
  await page.getByRole("radio", { name: "2026" }).tap();
  await page.getByRole("radio", { name: "A4" }).tap();
  const { name, html } = await download(page, app.button("Save the book"));
  expect([name, html.match(/<article>/g).length]).toEqual(["one-sentence-diary-2026.html", 365]);
  expect(html).toContain("size: A4");
  await page.reload();
  await app.openSheet(app.id("export-book"));
  await expect(page.getByRole("radio", { name: "A4" })).toBeChecked();
});

testAccess("the book's choices", async ({ app, days, check }) => {
  await app.open(inventDays(days || 1, TODAY, true), "/settings");
  await app.id("export-book").scrollIntoViewIfNeeded();
  await check("Book row");
  await app.openSheet(app.id("export-book"));
  await check("Book sheet");
});
