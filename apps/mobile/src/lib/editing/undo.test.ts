import { suggestRewrite } from "@diary/core";

import { launch, messages, pass, restart, TODAY, undo } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { fieldText, keptBesideFields, NEW_TASK } from "./fields";

const PAST = "2027-01-05";
const WHOLE = "Rain all day, but the soup was good.";
const scores = () => disk.rows("SELECT score FROM DayEntry").map(({ score }) => score);

const kept = () => disk.rows("SELECT text FROM KeptText ORDER BY date, position").map(({ text }) => text);
const page = ({ store }, date) => [
  fieldText(store.getState(), date),
  ...keptBesideFields(store.getState(), date).map(({ text }) => text),
];
const rewrite = (diary, date) => diary.sentences.rewrite(date, suggestRewrite(page(diary, date)[0]));

async function write(diary, date, ...texts) {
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

  it("comes back as it was last written", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Sun" }]);
    await write(diary, TODAY, WHOLE);
    expect(messages()).toEqual([]);
    await write(diary, TODAY, "Rain", "");
    await undo("Sentence cleared");
    expect(disk.sentences()[TODAY]).toBe(WHOLE);
  });

  it.each([TODAY, PAST])("comes back on %s, and the words typed since are kept", async (date) => {
    const diary = await launch([{ date, sentence: "Rain" }]);
    await write(diary, date, "");
    diary.sentences.type(date, "Sun");
    diary.undo();
    await pass(2000);
    expect([disk.sentences()[date], kept(), page(diary, date)]).toEqual(["Rain", ["Sun"], ["Rain", "Sun"]]);
  });

  it("comes back after four deleted tasks, one Undo at a time", async () => {
    const diary = await launch([{ date: TODAY, sentence: WHOLE, tasks: [..."ABCDE"] }]);
    const before = disk.rows("SELECT * FROM Task ORDER BY position");
    await write(diary, TODAY, "");
    for (const place of [1, 3, 0, 4]) diary.tasks.remove(TODAY, before[place].id);
    for (const title of "EADB") await undo(`Deleted “${title}”`);
    await undo("Sentence cleared");
    expect(disk.rows("SELECT * FROM Task ORDER BY position")).toEqual(before);
    expect([disk.sentences()[TODAY], messages()]).toEqual([WHOLE, []]);
  });
});

it("offers today's sentence back when a slip replaces it, but not after a correction", async () => {
  const diary = await launch([{ date: TODAY, sentence: "Rain all day, but the suop was good." }]);
  await write(diary, TODAY, WHOLE);
  expect(messages()).toEqual([]);
  await write(diary, TODAY, "x");
  await undo("Sentence changed");
  expect([disk.sentences()[TODAY], kept()]).toEqual([WHOLE, []]);
});

describe("a past sentence that is typed over", () => {
  it.each([
    [["x"], []],
    [["x", "x "], []],
    [["Rain all", "Rain"], []],
    [["S", "Sun at last"], ["Sun at last"]],
    [["Sun", "Sun. At last."], ["Sun. At last."]],
    [[`${WHOLE.slice(0, -1)} too`, "Sun"], ["Sun"]],
  ])("with %j comes back as the day was opened, and %j is kept", async (texts, left) => {
    const diary = await launch([{ date: PAST, sentence: WHOLE }]);
    await write(diary, PAST, ...texts);
    await undo("Sentence changed");
    expect([disk.sentences()[PAST], page(diary, PAST), messages()]).toEqual([WHOLE, [WHOLE, ...left], []]);
  });

  it("comes back with one Undo after a rewrite", async () => {
    const diary = await launch([{ date: PAST, sentence: WHOLE }]);
    await write(diary, PAST, "Tired.", "Tired. Slept.");
    rewrite(diary, PAST);
    await undo("Sentence changed");
    expect([page(diary, PAST), messages()]).toEqual([[WHOLE, "Tired — Slept."], []]);
  });

  it("needs no Undo while words are only added", async () => {
    await write(await launch([{ date: PAST, sentence: "Rain." }]), PAST, "Rai", WHOLE);
    expect(messages()).toEqual([]);
  });

  it("keeps its Undo until the day has been left", async () => {
    const diary = await launch([{ date: PAST, sentence: WHOLE, tasks: ["Gym"] }]);
    await write(diary, PAST, "Sun");
    diary.tasks.remove(PAST, disk.rows("SELECT id FROM Task")[0].id);
    diary.expireUndos(PAST);
    diary.leaveDay();
    expect(messages()).toEqual(["Sentence changed"]);
    diary.expireUndos(TODAY);
    expect(messages()).toEqual([]);
  });
});

it.each([TODAY, PAST])("undoes fixing continued text on %s, which had another sentence", async (date) => {
  await write(await launch([{ date, sentence: "Rain" }]), date, "Saw Dr. Lee");
  const diary = await restart();
  diary.sentences.continueKept(date, keptBesideFields(diary.store.getState(), date)[0]);
  await write(diary, date, "Saw Dr Lee");
  await undo("Sentence changed");
  expect(page(diary, date)).toEqual(["Rain", "Saw Dr Lee"]);
});

it("shows a later write to a day that was typed on, and leaves it alone", async () => {
  const diary = await launch([]);
  await write(diary, TODAY, "Typed");
  diary.apply({ [TODAY]: { sentence: "Written later" } });
  diary.leaveDay();
  await pass(2000);
  expect([page(diary, TODAY), disk.sentences()[TODAY]]).toEqual([["Written later"], "Written later"]);
});

it("undoes a rewrite, back to the typed text and the sentence behind it", async () => {
  const diary = await launch([]);
  await write(diary, TODAY, "Tired.", "Tired. Slept.");
  rewrite(diary, TODAY);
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
  [PAST, [10, 45], "Score changed from 97"],
  [PAST, [10, null, 45], "Score changed from 97"],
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

describe("moving an entry to yesterday", () => {
  const entries = () => disk.rows("SELECT date, sentence, score, taskCount FROM DayEntry");

  it("takes refused text, the score and the tasks, in one transaction and with one Undo", async () => {
    const diary = await launch([{ date: TODAY, score: 70, tasks: ["Gym"] }]);
    await write(diary, TODAY, "Ran ", "Ran 3.5 km with Anna");
    const before = [entries(), disk.rows("SELECT * FROM Task"), disk.rows("SELECT * FROM KeptText")];
    disk.log = [];
    diary.days.move(TODAY, PAST);
    await pass();
    expect([entries(), disk.transactions()]).toEqual([
      [{ date: PAST, sentence: "Ran", score: 70, taskCount: 1 }],
      1,
    ]);
    expect([page(diary, PAST), page(diary, TODAY)]).toEqual([["Ran 3.5 km with Anna"], [""]]);

    await undo("Moved to Tuesday");
    expect([entries(), disk.rows("SELECT * FROM Task"), disk.rows("SELECT * FROM KeptText")]).toEqual(before);
    expect([page(diary, PAST), page(diary, TODAY)]).toEqual([[""], ["Ran 3.5 km with Anna"]]);
  });

  it("takes what is still being typed", async () => {
    const diary = await launch([]);
    diary.sentences.type(TODAY, "Late");
    diary.tasks.typeTitle(TODAY, NEW_TASK, "Gym");
    diary.days.move(TODAY, PAST);
    await pass(2000);
    expect([entries(), kept()]).toEqual([[{ date: PAST, sentence: "Late", score: null, taskCount: 1 }], []]);
  });

  it.each([
    [1, 0, "It has a score, so this one stayed."],
    [null, 29, "It had no room for 1 task, which stayed."],
    [1, 30, "It had no room for the score and 2 tasks, which stayed."],
  ])("leaves what has no room beside the score %s and %i tasks, and says so", async (score, count, words) => {
    const diary = await launch([
      { date: PAST, score, tasks: Array(count).fill("Old") },
      { date: TODAY, sentence: WHOLE, score: 2, tasks: ["A", "B"] },
    ]);
    diary.days.move(TODAY, PAST);
    await pass();
    expect(entries()).toEqual([
      { date: PAST, sentence: WHOLE, score: score ?? 2, taskCount: Math.min(30, count + 2) },
      { date: TODAY, sentence: null, score: score && 2, taskCount: Math.max(0, count - 28) },
    ]);
    expect(messages()).toEqual([`Moved to Tuesday. ${words}`]);
  });

  it("can be undone after more typing, which is kept", async () => {
    const diary = await launch([{ date: TODAY, sentence: WHOLE }]);
    diary.days.move(TODAY, PAST);
    await write(diary, TODAY, "x");
    await undo("Moved to Tuesday");
    expect([disk.sentences(), page(diary, TODAY)]).toEqual([{ [TODAY]: WHOLE }, [WHOLE, "x"]]);
  });

  it("does not clear today unless yesterday is written", async () => {
    const diary = await launch([{ date: TODAY, sentence: WHOLE }]);
    disk.fail((_, params) => params.join().includes(PAST));
    diary.days.move(TODAY, PAST);
    diary.days.setScore(TODAY, 5);
    await pass(5000);
    await restart();
    expect(disk.sentences()).toEqual({ [TODAY]: WHOLE });
  });

  it("never overwrites one", async () => {
    const diary = await launch([
      { date: PAST, sentence: "Sun" },
      { date: TODAY, sentence: WHOLE },
    ]);
    diary.days.move(TODAY, PAST);
    await pass();
    expect(disk.sentences()).toEqual({ [PAST]: "Sun", [TODAY]: WHOLE });
  });
});
