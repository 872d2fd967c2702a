import { shiftMonth } from "@diary/core";

import { launch, pass, TODAY, undo } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf, importFile } from "../../../test/import";
import { inventDays } from "../../../tools/seed";
import { NEW_TASK } from "@/lib/editing/fields";
import { storedDay } from "./store";

const YEARS = inventDays(1500, TODAY, false);
const loaded = (diary) => Object.keys(diary.store.getState().months).sort();

async function readThrough2023And2024(diary) {
  for (let index = 0; index < 24; index++) {
    const release = diary.months.hold(`${shiftMonth("2023-01", index)}-01`);
    await pass();
    release();
  }
}

it("drops the months that were read, but none that is today's, shown or being edited", async () => {
  const diary = await launch(YEARS);
  diary.months.hold("2026-01-01");
  for (const month of ["01", "02", "03", "04", "05"]) await diary.months.load(`2026-${month}-01`);
  disk.fail((sql) => sql.startsWith("INSERT"));
  diary.days.setScore("2026-02-01", 1);
  diary.sentences.type("2026-03-01", "Half. Typed");
  diary.tasks.typeTitle("2026-04-01", NEW_TASK, "Call the pl");

  await readThrough2023And2024(diary);
  expect(loaded(diary).slice(0, 1)).toEqual(["2024-04"]);
  expect(loaded(diary).slice(9)).toEqual(["2026-01", "2026-02", "2026-03", "2026-04", "2027-01"]);
});

it("keeps the month of a change that can be undone", async () => {
  const diary = await launch([{ date: "2026-02-01", score: 70, tasks: ["Gym"] }]);
  await diary.months.load("2026-02-01");
  diary.days.setScore("2026-02-01", null);
  await readThrough2023And2024(diary);
  await undo("Score cleared");
  expect(storedDay(diary.store.getState(), "2026-02-01")).toMatchObject({
    score: 70,
    tasks: [{ title: "Gym" }],
  });
});

it("has each month in memory when its load resolves, however many are asked for at once", async () => {
  const diary = await launch(YEARS);
  const months = Array.from({ length: 40 }, (_, index) => shiftMonth("2023-01", index));
  const arrived = months.map((month) =>
    diary.months.load(`${month}-01`).then(() => loaded(diary).includes(month)),
  );
  expect(await Promise.all(arrived)).not.toContain(false);
});

it("reads a shown month again after an import", async () => {
  const file = await exportOf(await launch([{ date: "2020-05-05", sentence: "Restored" }]));
  const diary = await launch([]);
  diary.months.hold("2020-05-01");
  await importFile(diary, JSON.stringify(file));
  expect(storedDay(diary.store.getState(), "2020-05-05").sentence).toBe("Restored");
});
