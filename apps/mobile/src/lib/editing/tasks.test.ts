import { launch, messages, pass, TODAY, undo } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { fieldText, keptBesideFields, NEW_TASK } from "./fields";

const titles = () => disk.rows("SELECT title FROM Task ORDER BY position").map((row) => row.title);
const idOf = (title) => disk.rows("SELECT * FROM Task").find((row) => row.title === title).id;
const numbered = (count) => Array.from({ length: count }, (_, index) => `Task ${index}`);

async function submit(diary, text, id = NEW_TASK) {
  diary.tasks.typeTitle(TODAY, id, text);
  diary.tasks.submitTitle(TODAY, id);
  await pass();
}

it("makes the entry with the first score or task and removes it with the last", async () => {
  const diary = await launch([]);
  diary.days.setScore(TODAY, 0);
  await pass();
  expect(disk.rows("SELECT score FROM DayEntry")).toEqual([{ score: 0 }]);
  await submit(diary, " Gym ");
  diary.days.setScore(TODAY, null);
  await pass();
  expect([disk.sentences(), titles()]).toEqual([{ [TODAY]: null }, ["Gym"]]);
  diary.tasks.remove(TODAY, idOf("Gym"));
  await pass();
  expect([disk.sentences(), diary.store.getState().summaries]).toEqual([{}, []]);
});

it.each(["123", "null", '["a"]', "'); DROP TABLE Task;--", "雨 👍🏽 \\u0041"])(
  "stores the title %s as text",
  async (title) => {
    await submit(await launch([]), title);
    expect((await launch()).store.getState().months["2027-01"][TODAY].tasks[0].title).toBe(title);
  },
);

it("edits and reorders, keeping ids and createdAt", async () => {
  const diary = await launch([{ date: TODAY, tasks: ["A", "B", "C"] }]);
  const before = disk.rows("SELECT id, createdAt FROM Task ORDER BY id");
  await submit(diary, "Bee", idOf("B"));
  diary.tasks.move(TODAY, idOf("A"), 2);
  diary.tasks.move(TODAY, idOf("Bee"), -1);
  await pass();
  expect(titles()).toEqual(["Bee", "C", "A"]);
  expect(disk.rows("SELECT id, createdAt FROM Task ORDER BY id")).toEqual(before);
});

it("keeps a task's title when an edit leaves it empty", async () => {
  const diary = await launch([{ date: TODAY, tasks: ["A"] }]);
  await submit(diary, "  ", idOf("A"));
  expect(titles()).toEqual(["A"]);
});

it.each([
  [0, "x".repeat(81)],
  [30, "One too many"],
])("with %i tasks refuses %s and keeps the text", async (count, text) => {
  const diary = await launch([{ date: TODAY, score: 1, tasks: numbered(count) }]);
  await submit(diary, text);
  expect([titles().length, fieldText(diary.store.getState(), TODAY, NEW_TASK)]).toEqual([count, text]);
});

it("saves a title that is still being typed on leaving the screen", async () => {
  const diary = await launch([]);
  diary.tasks.typeTitle(TODAY, NEW_TASK, "Gym");
  diary.tasks.submitTitles(TODAY);
  await pass();
  expect(titles()).toEqual(["Gym"]);
});

it("undoes a deletion into the same place, or as text if the day is full", async () => {
  const diary = await launch([{ date: TODAY, tasks: numbered(30) }]);
  diary.tasks.remove(TODAY, idOf("Task 1"));
  await undo("Deleted “Task 1”");
  expect(titles()).toEqual(numbered(30));

  diary.tasks.remove(TODAY, idOf("Task 1"));
  await submit(diary, "Another");
  await undo("Deleted “Task 1”");
  expect(titles()).toHaveLength(30);
  expect(keptBesideFields(diary.store.getState(), TODAY)).toMatchObject([{ kind: "task", text: "Task 1" }]);
});

it("quotes a deleted title as it was written", async () => {
  const title = "Clean C:\\x64\\u0041 {tmp}";
  (await launch([{ date: TODAY, tasks: [title] }])).tasks.remove(TODAY, idOf(title));
  expect(messages()).toEqual([`Deleted “${title}”`]);
});

it("retries a score and tasks together", async () => {
  const diary = await launch([]);
  disk.fail();
  diary.days.setScore(TODAY, 72);
  await submit(diary, "A");
  await submit(diary, "B");
  expect([titles(), messages()]).toEqual([[], ["Couldn't save, retrying"]]);
  disk.interfere = null;
  await pass(4000);
  expect([titles(), disk.rows("SELECT score FROM DayEntry")]).toEqual([["A", "B"], [{ score: 72 }]]);
});
