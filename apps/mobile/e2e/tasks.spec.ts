import { expect, test, TODAY } from "./app";

const titles = async (app) =>
  (await app.rows("SELECT title FROM Task ORDER BY position")).map((row) => row.title);
const committed = async (app, text) => {
  await app.tab("timeline");
  await expect(app.id(`timeline-card-${TODAY}`)).toContainText(text);
};

test("a long press reorders, and the order survives a reload", async ({ app, page }) => {
  await app.open([{ date: TODAY, tasks: ["A", "B", "C"] }]);
  await app.drag(app.button("A"), { y: 100, hold: 700 });
  await page.waitForTimeout(500);
  await app.write("Reordered");
  await page.reload();
  const tops = [];
  for (const title of ["B", "C", "A"]) tops.push((await app.box(app.button(title))).y);
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  expect(await titles(app)).toEqual(["B", "C", "A"]);
});

test("a row that is held at the screen's edge scrolls a long day, and a quick drag only scrolls", async ({
  app,
  page,
}) => {
  const tasks = Array.from({ length: 20 }, (_, index) => `Task ${index}`);
  await app.open([{ date: TODAY, tasks }]);
  const { x, y } = await app.box(app.button("Task 0"));
  await page.mouse.move(x + 100, y + 20);
  await page.mouse.down();
  await expect(app.text("Task 0")).toHaveCount(2);
  await page.mouse.move(x + 100, 770, { steps: 5 });
  await expect(app.id("task-add")).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect(app.text("Task 0")).toHaveCount(1);

  await app.drag(app.button("Task 12"), { y: 200 });
  await expect(app.id("task-add")).not.toBeInViewport();
  await app.write("Reordered");
  expect(await titles(app)).toEqual([...tasks.slice(1), tasks[0]]);
});

test("one toast undoes three deleted tasks, and then a cleared sentence", async ({ app }) => {
  await app.open([{ date: TODAY, sentence: "Rain", tasks: ["A", "B", "C"] }]);
  await app.write("");
  for (const title of "BAC") {
    await app.drag(app.button(title), { x: -150 });
    await expect(app.text(title)).toHaveCount(0);
  }
  for (const message of ["Deleted “C”", "Deleted “A”", "Deleted “B”", "Sentence cleared"]) {
    await expect(app.text(message)).toBeVisible();
    await app.id("undo").tap();
  }
  await expect(app.status).toHaveText("Saved");
  await expect(app.field).toHaveValue("Rain");
  expect(await titles(app)).toEqual(["A", "B", "C"]);
});

test("a tap edits, and a deletion can be undone", async ({ app, page }) => {
  await app.open([{ date: TODAY, tasks: ["A", "B"] }]);
  await app.button("B").tap();
  await expect(page.getByLabel("Task title")).toBeFocused();
  await page.keyboard.type("read");
  await page.keyboard.press("Enter");
  await app.drag(app.button("A"), { x: -150 });
  await expect(app.button("A")).toHaveCount(0);
  await app.button("Undo").tap();
  await app.box(app.button("A"));
  await committed(app, "2 tasks");
  expect(await titles(app)).toEqual(["A", "Bread"]);
});

test("a refusal says why and keeps the text", async ({ app }) => {
  await app.open([{ date: TODAY, tasks: Array.from({ length: 29 }, (_, index) => `Task ${index}`) }]);
  for (const [title, reason] of [
    ["  ", "A task needs a title."],
    ["x".repeat(81), "A task can have up to 80 characters."],
  ]) {
    await app.addTask(title);
    await expect(app.text(reason)).toBeVisible();
    await expect(app.id("task-add")).toHaveValue(title);
  }
  await app.addTask("👍🏽".repeat(80));
  await expect(app.id("task-add")).toBeFocused();
  await app.addTask("One more");
  await expect(app.text("A day can have up to 30 tasks.")).toBeVisible();
  await expect(app.id("task-add")).toHaveValue("One more");
  await committed(app, "30 tasks");
});

test("the keyboard moves, edits and deletes a row", async ({ app, page }) => {
  await app.open([{ date: TODAY, tasks: ["A", "B", "C"] }]);
  await app.id("score-slider").press("Tab");
  for (const key of ["ArrowDown", "ArrowDown", "ArrowUp", "Enter"]) {
    await expect(app.button("A")).toBeFocused();
    await page.keyboard.press(key);
  }
  await expect(page.getByLabel("Task title")).toBeFocused();
  await page.keyboard.type("rt\n");
  await expect(app.button("Art")).toBeFocused();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Delete");
  await committed(app, "2 tasks");
  expect(await titles(app)).toEqual(["B", "Art"]);
});
