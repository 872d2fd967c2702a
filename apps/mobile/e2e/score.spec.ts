import { expect, test, TODAY } from "./app";

const stored = async (app) => (await app.rows("SELECT score FROM DayEntry"))[0].score;
const LONG_DAY = { date: TODAY, sentence: "Rain", score: 88, tasks: [..."ABCDEFGHIJKL"] };

test("0 is a score, and clearing it removes the entry", async ({ app }) => {
  await app.install();
  await app.id("score-slider").press("Home");
  await expect(app.id("score-value")).toHaveText("0");
  await app.tab("calendar");
  await expect(app.dot(TODAY, "outlined")).toBeVisible();
  await app.tab("today");
  await app.button("Clear score").tap();
  await expect(app.id("score-value")).toHaveText("–");
  await app.tab("calendar");
  await expect(app.dot(TODAY, "outlined")).toHaveCount(0);
});

for (const press of ["tap", "click"]) {
  test(`an unset score has a hollow knob and its ends, and a ${press} in the middle scores 50`, async ({
    app,
  }) => {
    await app.install();
    await expect(app.id("score-slider").locator("..")).toHaveText("0100");
    await expect(app.id("score-knob")).toHaveCSS("background-color", "rgb(250, 250, 250)");
    await app.id("score-slider")[press]();
    await expect(app.id("score-knob")).toHaveCSS("background-color", "rgb(24, 24, 27)");
    await app.write("Scored");
    expect(await stored(app)).toBe(50);
  });
}

test("a scroll that starts on the slider leaves the score alone", async ({ app }) => {
  await app.open([LONG_DAY]);
  const { y } = await app.box(app.id("score-slider"));
  await app.drag(app.id("score-slider"), { x: 10, y: -200 });
  expect((await app.id("score-slider").boundingBox()).y).toBeLessThan(y - 100);
  await expect(app.id("score-value")).toHaveText("88");
  expect(await stored(app)).toBe(88);
});

test("a cancelled drag shows the stored score again", async ({ app }) => {
  await app.open([LONG_DAY]);
  await app.drag(app.id("score-slider"), { x: -80, end: "touchCancel" });
  await expect(app.id("score-value")).toHaveText("88");
  await app.write("Unchanged");
  expect(await stored(app)).toBe(88);
});
