import { launch, messages, pass, restart, TODAY, undo, write } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { fieldText, isBeingEdited, keptBesideFields, NEW_TASK, saveStatus } from "./fields";

const SCAN = "Saw Dr. Lee and the scan was clear.";
const shown = (diary) => keptBesideFields(diary.store.getState(), TODAY);
const page = (diary) => [fieldText(diary.store.getState(), TODAY), ...shown(diary).map(({ text }) => text)];
const stored = () => disk.rows("SELECT text FROM KeptText ORDER BY position").map(({ text }) => text);
const titles = () => disk.rows("SELECT title FROM Task").map(({ title }) => title);

describe("an unfinished sentence", () => {
  it("stands under the saved fragment after a kill, and goes once it is fixed", async () => {
    let diary = await launch([]);
    await write(diary, "Saw Dr.");
    await write(diary, SCAN);
    expect(page(diary)).toEqual([SCAN]);

    diary = await restart();
    expect(page(diary)).toEqual(["Saw Dr.", SCAN]);
    diary.sentences.continueKept(TODAY, shown(diary)[0]);
    expect([page(diary), messages()]).toEqual([[SCAN], []]);
    await write(diary, "Saw Dr Lee.");
    expect([page(await restart()), stored()]).toEqual([["Saw Dr Lee."], []]);
  });

  it("is kept at once on leaving, and makes no entry", async () => {
    const diary = await launch([]);
    diary.sentences.type(TODAY, SCAN);
    diary.flush();
    const next = await restart();
    expect([page(next), disk.sentences()]).toEqual([["", SCAN], {}]);
    expect(next.store.getState()).toMatchObject({ summaries: [], unfinishedDates: [TODAY] });
  });

  it("loses under two seconds of typing without a pause, and leaves the sentence alone", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    for (let keys = 1; keys <= 100; keys++) {
      diary.sentences.type(TODAY, "a".repeat(keys));
      await pass(200);
      expect(stored()[0]?.length ?? 0).toBeGreaterThan(keys - 10);
    }
    expect(page(await restart())).toEqual(["Rain", "a".repeat(99)]);
  });

  it("is not overwritten by a later one, or by continuing another", async () => {
    await write(await launch([]), SCAN);
    const diary = await restart();
    await write(diary, "Fine");
    diary.sentences.type(TODAY, "Fine. Really.");
    diary.sentences.continueKept(TODAY, shown(diary)[0]);
    expect(page(diary)).toEqual([SCAN, "Fine. Really."]);
    expect(page(await restart())).toEqual(["Fine", SCAN, "Fine. Really."]);
  });

  it("offers Undo when continuing it replaces another sentence", async () => {
    const first = await launch([{ date: TODAY, sentence: "Rain" }]);
    for (let keys = 0; keys < 4; keys++) {
      first.sentences.type(TODAY, "Sun");
      await pass(500);
    }
    const diary = await restart();
    diary.sentences.continueKept(TODAY, shown(diary)[0]);
    await pass();
    expect([disk.sentences()[TODAY], stored()]).toEqual(["Sun", []]);
    await undo("Sentence replaced");
    expect([page(diary), page(await restart())]).toEqual([
      ["Rain", "Sun"],
      ["Rain", "Sun"],
    ]);
  });

  it("can be discarded, with Undo", async () => {
    await write(await launch([]), SCAN);
    const diary = await restart();
    diary.days.discardKept(TODAY, shown(diary)[0]);
    await pass();
    expect([stored(), diary.store.getState().unfinishedDates]).toEqual([[], []]);
    await undo("Text discarded");
    expect(stored()).toEqual([SCAN]);
  });

  it("is kept whole with a NUL or half an emoji in it", async () => {
    await write(await launch([]), "\0One. Two\ud83d three");
    expect(page(await restart())).toEqual(["", " One. Two\ufffd three"]);
  });
});

describe("an unfinished task", () => {
  it("is one task after a visit to another app", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    diary.tasks.typeTitle(TODAY, NEW_TASK, "Call the pl");
    diary.flush();
    expect(saveStatus(diary.store.getState(), TODAY)).toBe("saved");
    diary.resume();
    diary.tasks.typeTitle(TODAY, NEW_TASK, "Call the plumber");
    diary.tasks.submitTitle(TODAY, NEW_TASK);
    await pass(2000);
    expect([titles(), stored()]).toEqual([["Call the plumber"], []]);
  });

  it.each(["Call the pl", "x".repeat(85)])("is back in its field after a restart: %s", async (text) => {
    (await launch([])).tasks.typeTitle(TODAY, NEW_TASK, text);
    await pass(600);
    const diary = await restart();
    expect([fieldText(diary.store.getState(), TODAY, NEW_TASK), shown(diary), titles()]).toEqual([
      text,
      [],
      [],
    ]);
  });

  it("keeps an edit open, and the stored title unchanged", async () => {
    const first = await launch([{ date: TODAY, tasks: ["Gym"] }]);
    const [{ id }] = disk.rows("SELECT id FROM Task");
    first.tasks.edit(id);
    first.tasks.typeTitle(TODAY, id, "C");
    first.flush();
    for (const { store } of [first, await restart()]) {
      const state = store.getState();
      expect([isBeingEdited(state, TODAY, id), fieldText(state, TODAY, id), titles()]).toEqual([
        true,
        "C",
        ["Gym"],
      ]);
    }
  });
});
