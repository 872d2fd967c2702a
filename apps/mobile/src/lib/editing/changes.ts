import {
  type ByDate,
  type Change,
  type Day,
  type DiaryDate,
  isUnfinished,
  monthOf,
  type Step,
  stepOf,
  withSummary,
} from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { type DiaryState, latestDay, pendingOn, storedDay } from "@/lib/diary/store";

/** The one way to change days. The screen shows it at once, and one transaction is retried until it is stored. */
export function applyChange(context: ActionContext, wanted: Change): Step {
  const state = context.store.getState();
  const step = stepOf(wanted, (date) => latestDay(state, date));
  const dates = Object.keys(step.change);
  const [first] = dates;
  if (!first) return step;

  // Waiting changes to the same dates are folded in, so that an older value can never land last.
  const joined = state.pending.filter((change) => dates.some((date) => date in change));
  const change: Record<DiaryDate, Partial<Day>> = Object.assign({}, ...joined);
  for (const date of dates) change[date] = { ...change[date], ...step.change[date] };
  context.store.setState({ pending: [...state.pending.filter((each) => !joined.includes(each)), change] });
  context.writes.run(first, () => write(context, first));
  return step;
}

async function write({ store, data, events }: ActionContext, date: DiaryDate): Promise<void> {
  const state = store.getState();
  const change = pendingOn(state, date);
  if (!change) return;
  const dates = Object.keys(change);
  const days = Object.fromEntries(dates.map((each) => [each, latestDay(state, each)]));
  try {
    await data.writeDays(days, Object.values(change).flatMap(Object.keys) as (keyof Day)[]);
  } catch (error) {
    store.setState(({ failing }) => ({ failing: [...new Set([...failing, ...dates])] }));
    throw error;
  }
  const old = store.getState();
  store.setState({
    ...withStored(old, days),
    pending: old.pending.filter((each) => each !== change),
    failing: old.failing.filter((each) => !(each in change)),
  });
  for (const [each, after] of Object.entries(days))
    events.emit("commit", { date: each, before: storedDay(old, each), after });
}

function withStored(
  { months, summaries, unfinishedDates }: DiaryState,
  days: ByDate<Day>,
): Partial<DiaryState> {
  for (const [date, day] of Object.entries(days)) {
    const { sentence, score, tasks, kept } = day;
    const others = unfinishedDates.filter((each) => each !== date);
    months = { ...months, [monthOf(date)]: { ...months[monthOf(date)], [date]: day } };
    summaries = withSummary(summaries, {
      date,
      hasSentence: sentence !== null,
      score,
      taskCount: tasks.length,
    });
    unfinishedDates = kept.some(isUnfinished) ? [...others, date].sort() : others;
  }
  return { months, summaries, unfinishedDates };
}
