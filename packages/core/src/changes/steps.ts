import type { DiaryDate } from "../calendar/dates";
import type { ByDate, Day, KeptText, Stamps } from "../records";
import { holdsWords, TASKS_PER_DAY } from "../text";

/** Dates, and the new value of each part that changes on them. */
export type Change = ByDate<Partial<Day>>;

/** A change that has been made, with the values that it replaced. */
export interface Step {
  change: Change;
  inverse: Change;
}

type DayOn = (date: DiaryDate) => Day;

/** Leaves out the parts that `wanted` would not change, and the dates that then have none. */
export function stepOf(wanted: Change, dayOn: DayOn): Step {
  const change: Record<DiaryDate, Partial<Day>> = {};
  const inverse: typeof change = {};
  for (const [date, parts] of Object.entries(wanted)) {
    const day = dayOn(date);
    for (const part of Object.keys(parts) as (keyof Day)[]) {
      if (isSame(parts[part], day[part])) continue;
      change[date] = { ...change[date], [part]: parts[part] };
      inverse[date] = { ...inverse[date], [part]: day[part] };
    }
  }
  return { change, inverse };
}

function isSame(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** The change that takes a step back on days that may have changed since. Words that would be lost become kept text. */
export function undoingChange({ change, inverse }: Step, dayOn: DayOn, stamps: Stamps): Change {
  return Object.fromEntries(
    Object.entries(inverse).map(([date, before]) => [
      date,
      undoDay(dayOn(date), before, change[date] ?? {}, stamps),
    ]),
  );
}

function undoDay(day: Day, before: Partial<Day>, after: Partial<Day>, { newId, now }: Stamps): Day {
  const { sentence, score } = { ...day, ...before };
  const { items: tasks, surplus } = undoList(day.tasks, before.tasks, after.tasks, "title", TASKS_PER_DAY);
  const { items: kept } = undoList(day.kept, before.kept, after.kept, "text", Infinity);
  const keep = (kind: KeptText["kind"], text: string, taskId: string | null): void =>
    void kept.push({ id: newId(), kind, text, taskId, createdAt: now });

  const typed = day.sentence;
  const staying = [sentence, ...kept.map(({ text }) => text)];
  if (typed !== null && typed !== after.sentence && !staying.some((text) => holdsWords(text, typed)))
    keep("unfinished", typed, null);
  for (const { id, title } of surplus) keep("task", title, id);
  return { sentence, score, tasks, kept };
}

/** Takes out what a step added, unless its words have changed since, and puts back what it removed. */
function undoList<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[] = [],
  after: readonly Item[] = [],
  words: keyof Item,
  limit: number,
): { items: Item[]; surplus: Item[] } {
  const placeIn = (list: readonly Item[], { id }: Item): number => list.findIndex((each) => each.id === id);
  const items = current.filter(
    (item) => placeIn(before, item) >= 0 || after[placeIn(after, item)]?.[words] !== item[words],
  );
  const surplus: Item[] = [];
  let place = 0;
  for (const item of before) {
    if (placeIn(items, item) >= 0) place = placeIn(items, item) + 1;
    else if (placeIn(after, item) >= 0) continue;
    else if (items.length < limit) items.splice(place++, 0, item);
    else surplus.push(item);
  }
  return { items, surplus };
}
