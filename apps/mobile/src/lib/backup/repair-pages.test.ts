import { contentsOf, contentsOfFile, datedDays, fullFile, repaired } from "../../../test/damage";
import { disk } from "../../../test/disk";
import { asVersion1, PAGE_BYTES } from "../../../tools/database-file";
import { hasLosses } from "./repair";

const pagesOf = (file) => Array.from({ length: file.length / PAGE_BYTES }, (_, page) => page);

const zeroed = (file, page) => Buffer.from(file).fill(0, page * PAGE_BYTES, (page + 1) * PAGE_BYTES);

/** A query meets no error on such a page; it just returns fewer rows. */
function withFewerRows(file, page) {
  const damaged = Buffer.from(file);
  const at = (page * PAGE_BYTES || 100) + 4;
  damaged[at] = damaged[at] === 0 ? 1 : damaged[at] & (damaged[at] - 1);
  return damaged;
}

describe("a three-year diary comes back whole from its spare", () => {
  const file = fullFile(datedDays(1096));
  const whole = contentsOfFile(file);

  async function expectWhole(damaged) {
    const report = await repaired(damaged, file);
    expect([contentsOf() === whole, report.wholeDays, hasLosses(report)]).toEqual([true, 1096, false]);
  }

  // Pages of a kind lie side by side, so each kind meets both sorts of damage.
  it.each(pagesOf(file))("with page %i damaged", (page) =>
    expectWhole((page % 2 === 0 ? zeroed : withFewerRows)(file, page)),
  );
  it.each([
    ["the header", 0],
    ["the second page", PAGE_BYTES],
  ])("with the first byte of %s changed", (_, at) => expectWhole(Buffer.from(file).fill(0x7f, at, at + 1)));
  it.each([0, 0.01, 0.3, 0.7, 0.999])("when cut to %f of its length", (share) =>
    expectWhole(file.subarray(0, Math.floor(file.length * share))),
  );
  it("when its file is removed", () => expectWhole(null));
});

describe("without a spare, every day is whole or owned up to", () => {
  const days = datedDays(120);
  const current = fullFile(days);
  const cases = Object.entries({ "version 1": asVersion1(current), current }).flatMap(([name, file]) =>
    pagesOf(file).map((page) => [page, name, (page % 2 === 0 ? withFewerRows : zeroed)(file, page)]),
  );

  it.each(cases)("with page %i of a %s file damaged", async (_page, _name, damaged) => {
    const { lostDates, mayBeMore } = await repaired(damaged);
    const stored = disk.rows("SELECT * FROM DayEntry");
    const harmed = days.filter(({ date, sentence, score, tasks }) => {
      const row = stored.find((each) => each.date === date);
      return row?.sentence !== sentence || row.score !== score || row.taskCount !== tasks.length;
    });
    const dates = harmed.map(({ date }) => date);
    expect(dates).toEqual(mayBeMore ? expect.arrayContaining(lostDates) : lostDates);
  });
});
