import { labelsFor } from "@diary/core";

import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { inventDays } from "../../../tools/seed";

const DAYS = [
  { date: "2025-12-31", sentence: "Old year" },
  { date: "2026-01-01", sentence: "New year" },
];

const WORDS = { name: "Diary", figures: () => "", gridLabel: String, levels: [], scoreNote: "" };
const begin = (diary, year = null) =>
  diary.saveBook(year, "A4", { ...WORDS, labels: labelsFor(diary.store.getState().region) });

async function save(diary, year) {
  const saved = begin(diary, year);
  await pass();
  await saved;
  return device.exportFiles.shareBook.mock.calls.at(-1);
}

it("hands over one year with its paper in whole points", async () => {
  const [stem, html, page] = await save(await launch(DAYS), "2026");
  expect(stem).toBe("one-sentence-diary-2026");
  expect([html.includes("New year"), html.includes("Old year")]).toEqual([true, false]);
  expect(page).toEqual({ width: 595, height: 842, margins: { top: 60, right: 60, bottom: 60, left: 60 } });
});

it("includes a sentence typed a moment ago", async () => {
  const diary = await launch(DAYS);
  diary.sentences.type(TODAY, "Just now");
  expect((await save(diary))[1]).toContain("Just now");
});

it.each([
  [0, "The book starts with your first entry"],
  [15_000, "Too long for one book. Choose a year at a time."],
])("refuses %i entries without reading them", async (count, message) => {
  const diary = await launch(inventDays(count, TODAY, false));
  expect(await save(diary)).toBeUndefined();
  expect([messages(), disk.log]).toEqual([[message], []]);
});

it("says so when printing fails", async () => {
  device.exportFiles.shareBook.mockRejectedValue(new Error("No space left"));
  await save(await launch(DAYS));
  expect(messages()).toEqual(["Couldn't make the book"]);
});

it("removes a book that reached the cache during Delete all", async () => {
  const diary = await launch(DAYS);
  let isCached = false;
  device.exportFiles.clear.mockImplementation(() => (isCached = false));
  device.exportFiles.shareBook.mockImplementation(() => diary.deleteAll().then(() => (isCached = true)));
  expect(await save(diary)).toBeDefined();
  expect(isCached).toBe(false);
});

describe("while printing has yet to end", () => {
  async function hang() {
    const diary = await launch(DAYS);
    device.exportFiles.shareBook.mockReturnValue(new Promise(() => {}));
    const ended = jest.fn();
    void begin(diary).then(ended);
    await pass();
    return { diary, ended, onPrinted: device.exportFiles.shareBook.mock.calls[0][3] };
  }

  it.each(["cancelBook", "deleteAll"])("%s ends the wait, and the book is discarded", async (action) => {
    const { diary, ended, onPrinted } = await hang();
    await diary[action]();
    await pass();
    expect(ended).toHaveBeenCalled();
    await pass(61_000);
    expect([onPrinted(), messages()]).toEqual(["discard", []]);
  });

  it("gives up after a minute, and says so", async () => {
    const { ended, onPrinted } = await hang();
    await pass(59_000);
    expect(ended).not.toHaveBeenCalled();
    await pass(2000);
    expect(ended).toHaveBeenCalled();
    expect(messages()).toEqual(["Making the book took too long. Try again, or choose one year."]);
    expect(onPrinted()).toBe("discard");
  });

  it("sets no deadline on the share sheet", async () => {
    expect((await hang()).onPrinted()).toBe("share");
    await pass(600_000);
    expect(messages()).toEqual([]);
  });
});
