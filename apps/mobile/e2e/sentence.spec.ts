import { expect, test, TODAY, written } from "./app";

const caret = (app) => app.field.evaluate((field) => field.selectionStart);

test("a tap anywhere in the writing area starts typing", async ({ app, page }) => {
  await app.install();
  const { y } = await app.box(app.id("sentence-counter"));
  await page.touchscreen.tap(200, y - 20);
  await expect(app.field).toBeFocused();
});

test("the rewrite is shown first, applied only on a tap, and leaves the caret at its end", async ({
  app,
  page,
}) => {
  await app.install();
  await app.field.fill("Tired. Slept early.");
  await expect(app.id("sentence-hint")).toHaveText("One sentence only");
  await expect(app.id("sentence-suggestion")).toHaveText("Save asTired — Slept early.");
  await expect(app.id("sentence-alternative")).toHaveCount(0);
  await app.tab("calendar");
  await app.tab("today");
  await expect(app.field).toHaveValue("Tired. Slept early.");
  await app.id("sentence-suggestion").tap();
  await expect(app.status).toHaveText("Saved");
  await expect(app.field).toBeFocused();
  expect(await caret(app)).toBe(20);
  await page.reload();
  await expect(app.field).toHaveValue("Tired — Slept early.");
});

test("Return saves text that only needs its dots kept, and keeps the keyboard up for any other", async ({
  app,
}) => {
  await app.install();
  await app.field.fill("GOT THE JOB!!");
  await app.field.press("Enter");
  await expect(app.text("One sentence only")).toHaveCSS("color", "rgb(250, 250, 250)");
  await expect(app.status).toHaveText("Not saved");
  await expect(app.field).toBeFocused();

  await app.field.fill("Ran 3.5 km with Dr. Lee");
  await expect(app.id("sentence-suggestion")).toHaveText("Save as written");
  await app.field.press("Enter");
  await expect(app.status).toHaveText("Saved");
  await expect(app.field).not.toBeFocused();
});

test("a doubtful dot is offered both ways, and a mark in a name is pointed at", async ({ app }) => {
  await app.install();
  await app.field.fill("Paid $3.50 to see P!nk");
  await expect(app.id("sentence-hint")).toContainText("The mark in “P!nk”");
  await expect(app.id("sentence-suggestion")).toHaveCount(0);
  await app.field.fill("Watched TV. Went to bed.");
  await expect(app.id("sentence-suggestion")).toContainText("Watched TV — Went to bed.");
  await app.id("sentence-alternative").tap();
  await expect(app.field).toHaveValue("Watched TV\u2024 Went to bed.");
});

test("the hint for 140 refused characters stays above a small phone's keyboard", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.install();
  await app.field.fill("Up early and to the office. ".repeat(5));
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  for (const id of ["sentence-hint", "sentence-suggestion"])
    await expect(app.id(id)).toBeInViewport({ ratio: 0.99 });
  await expect(app.field).toBeInViewport();
});

test("a composition spans an autosave", async ({ app, page, context }) => {
  await app.install();
  await app.field.tap();
  const cdp = await context.newCDPSession(page);
  const compose = (text) =>
    cdp.send("Input.imeSetComposition", { text, selectionStart: text.length, selectionEnd: text.length });
  await page.keyboard.insertText("今日は");
  await compose("あ");
  await expect(app.status).toHaveText("Saved");
  await compose("あめ");
  await expect(app.field).toHaveValue("今日はあめ");
  await page.keyboard.insertText("雨。");
  await expect(app.status).toHaveText("Saved");
  await page.reload();
  await expect(app.field).toHaveValue("今日は雨。");
});

test("a save moves neither the caret nor a trailing space", async ({ app, page }) => {
  await app.install();
  await app.field.fill("Tred. ");
  await app.field.evaluate((field) => field.setSelectionRange(1, 1));
  await page.keyboard.type("i");
  await expect(app.status).toHaveText("Saved");
  await expect(app.field).toHaveValue("Tired. ");
  expect(await caret(app)).toBe(2);
});

test("typing in the middle of a full field changes nothing, and the caret stays", async ({ app, page }) => {
  const full = `${"a".repeat(136)} end`;
  await app.open([{ date: TODAY, sentence: full }]);
  await app.field.focus();
  await page.keyboard.press("ControlOrMeta+Home");
  await page.keyboard.press("ArrowRight");
  await page.keyboard.type("XY");
  await expect(app.field).toHaveValue(full);
  expect(await caret(app)).toBe(1);
  await page.keyboard.press("Delete");
  await page.keyboard.type("Z");
  await expect(app.field).toHaveValue(`aZ${full.slice(2)}`);
});

for (const key of ["Enter", "Shift+Enter"]) {
  test(`${key} inserts nothing, saves and leaves the field`, async ({ app }) => {
    await app.install();
    await app.field.fill("Rain");
    await app.field.press(key);
    await expect(app.field).not.toBeFocused();
    await expect(app.field).toHaveValue("Rain");
    await expect(app.status).toHaveText("Saved");
  });
}

test("pasted text becomes one line of plain text, or is refused with a reason", async ({ app, page }) => {
  await app.install();
  await app.write("<b>hi</b>\r\n\r\nthere\u2028👨‍👩‍👧‍👦");
  await expect(app.id("sentence-counter")).toHaveText("17 / 140");
  await page.keyboard.insertText(`e${"\u0301".repeat(4100)}`);
  await expect(app.id("sentence-hint")).toContainText("too many stacked accents");
  await expect(app.field).toHaveValue("<b>hi</b> there 👨‍👩‍👧‍👦");
  await page.goto("/timeline");
  await expect(app.text("<b>hi</b> there 👨‍👩‍👧‍👦")).toBeVisible();
});

/** Whether the check changes size while `text` is being saved. */
async function checkPlays(app, text) {
  await app.page.evaluate(() => {
    window.sizes = new Set();
    const watch = () => {
      const check = document.querySelector("[data-testid=save-check]");
      if (check) window.sizes.add(check.getBoundingClientRect().width);
      requestAnimationFrame(watch);
    };
    watch();
  });
  await app.write(text);
  await app.page.waitForTimeout(600);
  return app.page.evaluate(() => window.sizes.size > 1);
}

test("only the first save plays the check and fills today's cell", async ({ app }) => {
  await app.open(written(4, 5));
  await expect(app.text("Write today to make it 3")).toBeVisible();
  expect(await checkPlays(app, "Rain")).toBe(true);
  await expect(app.id(`streak-day-${TODAY}`).getByTestId("streak-cell")).toHaveCSS(
    "background-color",
    "rgb(113, 113, 122)",
  );
  await expect(app.page.getByText("Write today")).toHaveCount(0);
  expect(await checkPlays(app, "Rain again")).toBe(false);
});

test("reduce-motion is read live", async ({ app, page }) => {
  await app.install();
  await page.emulateMedia({ reducedMotion: "reduce" });
  expect(await checkPlays(app, "Rain")).toBe(false);
});

test("mostly Arabic text reads right to left, whatever its first word", async ({ app }) => {
  await app.install();
  await app.write("iPhone الجديد وصل اليوم");
  await expect(app.field).toHaveCSS("direction", "rtl");
  await expect(app.field).not.toHaveCSS("unicode-bidi", "plaintext");
});

test("clearing can be undone", async ({ app, page }) => {
  await app.open(written(6));
  await app.write("");
  await expect(app.id("streak-current")).toHaveText("0");
  await app.button("Undo").tap();
  await expect(app.id("streak-current")).toHaveText("1");
  await page.reload();
  await expect(app.field).toHaveValue("Day 6");
});
