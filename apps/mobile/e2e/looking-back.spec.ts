import { expect, test } from "./app";

test("the day sheet reopens after every way of closing", async ({ app, page }) => {
  await app.open(
    [{ date: "2027-01-05", sentence: "First snow.", score: 64, tasks: ["Library"] }],
    "/calendar",
  );
  const ways = [
    () => page.touchscreen.tap(195, 40),
    () => app.drag(app.text("First snow."), { y: 170 }),
    () => page.keyboard.press("Escape"),
    () => app.button("Close").tap(),
  ];
  for (const close of [...ways, ways[0]]) {
    await app.openSheet(app.id("calendar-day-2027-01-05"));
    await expect(app.id("day-sheet")).toHaveText("Tuesday, January 564First snow.LibraryEdit");
    await close();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
});
