import { launch, pass, restart, TODAY } from "../../../test/diary";

const WEEK_AGO = { date: "2026-12-30", sentence: "Snow" };

it("has the sentence that Today recalls at launch, but only if today is written", async () => {
  const recalledWith = async (...days) => (await launch(days)).store.getState().recalled;
  expect(await recalledWith(WEEK_AGO, { date: TODAY, sentence: "Rain" })).toEqual({
    [WEEK_AGO.date]: "Snow",
  });
  expect(await recalledWith(WEEK_AGO, { date: TODAY, score: 50 })).toEqual({});
});

it("reads no sentence at launch with On this day turned off", async () => {
  const diary = await launch([WEEK_AGO, { date: TODAY, sentence: "Rain" }]);
  diary.changeSettings({ showOnThisDay: false });
  await pass();
  expect((await restart()).store.getState().recalled).toEqual({});
});

it("forgets that sentence once its day changes", async () => {
  const diary = await launch([WEEK_AGO, { date: TODAY, sentence: "Rain" }]);
  await diary.months.load(WEEK_AGO.date);
  diary.apply({ [WEEK_AGO.date]: { sentence: "Sleet" } });
  await pass();
  expect(diary.store.getState().recalled).toEqual({});
});
