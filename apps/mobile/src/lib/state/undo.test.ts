import { launch, messages, pass, restart, TODAY, undo } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { fieldText } from "./drafts";

const PAST = "2027-01-05";
const WHOLE = "Rain all day, but the soup was good.";
const scores = () => disk.rows("SELECT score FROM DayEntry").map(({ score }) => score);

async function write(diary, date, ...texts) {
  diary.sentences.focus(date);
  for (const text of texts) {
    diary.sentences.type(date, text);
    await pass(600);
  }
}

describe("a cleared sentence", () => {
  it.each([
    ["at once", WHOLE, [""]],
    ["by slow backspacing", WHOLE, ["Rain all", "Rain", ""]],
    ["as soon as it was written", null, ["Rain", WHOLE, "Rain", ""]],
  ])("comes back whole when it went %s", async (_, sentence, texts) => {
    const diary = await launch(sentence ? [{ date: TODAY, sentence }] : []);
    await write(diary, TODAY, ...texts);
    expect(disk.sentences()).toEqual({});
    await undo("Sentence cleared");
    expect([disk.sentences()[TODAY], fieldText(diary.store.getState(), TODAY), messages()]).toEqual([
      WHOLE,
      WHOLE,
      [],
    ]);
  });

  it("comes back as it was at the latest focus", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Sun" }]);
    await write(diary, TODAY, WHOLE);
    expect(messages()).toEqual([]);
    await write(diary, TODAY, "Rain", "");
    await undo("Sentence cleared");
    expect(disk.sentences()[TODAY]).toBe(WHOLE);
  });

  it("withdraws the Undo once new words are typed", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    await write(diary, TODAY, "");
    diary.sentences.type(TODAY, "S");
    expect(messages()).toEqual([]);
  });
});

it("undoes typing over a past day, but says nothing while words are only added", async () => {
  const diary = await launch([{ date: PAST, sentence: "Rain" }]);
  await write(diary, PAST, WHOLE);
  expect(messages()).toEqual([]);
  await write(diary, PAST, "S", "Sun");
  await undo("Sentence changed");
  expect([disk.sentences()[PAST], messages()]).toEqual([WHOLE, []]);
});

it("undoes a rewrite, back to the typed text and the sentence behind it", async () => {
  const diary = await launch([]);
  await write(diary, TODAY, "Tired.", "Tired. Slept.");
  diary.sentences.rewrite(TODAY, "Tired — Slept.");
  await pass();
  expect([disk.sentences()[TODAY], disk.rows("SELECT * FROM KeptText")]).toEqual(["Tired — Slept.", []]);
  await undo("Sentence rewritten");
  expect([disk.sentences()[TODAY], fieldText(diary.store.getState(), TODAY)]).toEqual([
    "Tired.",
    "Tired. Slept.",
  ]);
  expect(disk.rows("SELECT text FROM KeptText")).toEqual([{ text: "Tired. Slept." }]);
});

it.each([
  [PAST, [22], "Score changed from 97"],
  [PAST, [96, 95, 94], "Score changed from 97"],
  [PAST, [null], "Score cleared"],
  [TODAY, [null], "Score cleared"],
])("undoes a score on %s that went to %j", async (date, values, message) => {
  const diary = await launch([{ date, score: 97 }]);
  for (const value of values) diary.days.setScore(date, value);
  await pass();
  expect(scores()).not.toEqual([97]);
  await undo(message);
  expect([scores(), messages()]).toEqual([[97], []]);
});

it.each([["AB"], ["BA"], ["ABD"], ["DAB"], ["BDA"]])(
  "undoes deleted tasks in the order %s",
  async (order) => {
    const diary = await launch([{ date: TODAY, tasks: [..."ABCD"] }]);
    const before = disk.rows("SELECT * FROM Task ORDER BY position");
    for (const { id, title } of before) if (order.includes(title)) diary.tasks.remove(TODAY, id);
    for (const title of order) await undo(`Deleted “${title}”`);
    expect(disk.rows("SELECT * FROM Task ORDER BY position")).toEqual(before);
  },
);

it("deletes an entry that was written under a wrong clock, with Undo", async () => {
  const date = "2099-01-01";
  const diary = await launch([{ date, sentence: "Rain", score: 5, tasks: ["Gym"] }]);
  await diary.months.load(date);
  diary.days.remove(date);
  await pass();
  expect([disk.sentences(), diary.store.getState().summaries]).toEqual([{}, []]);
  await undo("Entry deleted");
  expect(disk.rows("SELECT sentence, score, title FROM DayEntry JOIN Task USING (date)")).toEqual([
    { sentence: "Rain", score: 5, title: "Gym" },
  ]);
});

describe("moving a sentence to yesterday", () => {
  it("leaves the scores where they are, and can be undone", async () => {
    const diary = await launch([
      { date: PAST, score: 1 },
      { date: TODAY, sentence: WHOLE, score: 2 },
    ]);
    diary.sentences.move(TODAY, PAST);
    await pass();
    expect([disk.sentences(), scores()]).toEqual([{ [PAST]: WHOLE, [TODAY]: null }, [1, 2]]);
    await undo("Moved to Tuesday");
    expect([disk.sentences(), messages()]).toEqual([{ [PAST]: null, [TODAY]: WHOLE }, []]);
  });

  it("does not clear today until yesterday has been written", async () => {
    const diary = await launch([{ date: TODAY, sentence: WHOLE }]);
    disk.fail((_, params) => params.includes(PAST));
    diary.sentences.move(TODAY, PAST);
    await pass(5000);
    await restart();
    expect(disk.sentences()).toEqual({ [TODAY]: WHOLE });
  });

  it("never overwrites one", async () => {
    const diary = await launch([
      { date: PAST, sentence: "Sun" },
      { date: TODAY, sentence: WHOLE },
    ]);
    diary.sentences.move(TODAY, PAST);
    await pass();
    expect(disk.sentences()).toEqual({ [PAST]: "Sun", [TODAY]: WHOLE });
  });
});
