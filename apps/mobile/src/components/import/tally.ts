import { type Labels, startOfText } from "@diary/core";
import type { LeftOutRow, TableColumn, UnusedPart } from "@diary/core/import";
import { MOST_COLUMNS } from "@diary/core/import-limits";
import type { MessageDescriptor } from "@lingui/core";
import { msg, ph, plural } from "@lingui/core/macro";

import type { ImportPlan } from "@/lib/import/import-plan";
import { verbatim } from "@/components/ui/wording";

/** A message, or words from the file. */
export type Words = MessageDescriptor | string;

interface TallyLine {
  label: MessageDescriptor;
  details: Words[];
  count?: number;
}

const MOST_NAMED = 10;
const LONGEST_QUOTE = 40;

const UNUSED: Record<Extract<UnusedPart, string>, MessageDescriptor> = {
  media: msg`Photos and other media`,
  tags: msg`Tags`,
  emotions: msg`Emotions and tags`,
  scales: msg({ message: "Scales", comment: "Daylio's sliders for sleep, stress and the like" }),
  "further-columns": msg`Everything after column ${ph({ number: MOST_COLUMNS })}`,
};

export const shortened = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${startOfText(text, LONGEST_QUOTE).trimEnd()}…` : text;

export function nameColumn({ header, index }: TableColumn): Words {
  return shortened(header) || msg`Column ${ph({ number: index + 1 })}`;
}

function namePlace({ list, number: place }: LeftOutRow, labels: Labels): MessageDescriptor {
  const number = labels.number(place);
  return {
    row: msg`Row ${number}`,
    line: msg`Line ${number}`,
    file: msg`File ${number}`,
    entry: msg`Entry ${number}`,
    task: msg`Task ${number}`,
    kept: msg`Kept text ${number}`,
    reminder: msg`Reminder ${number}`,
  }[list];
}

function nameProblem({ reason, value: written = "" }: LeftOutRow, row: string): MessageDescriptor {
  const value = shortened(written);
  switch (reason) {
    case "no-date":
      return msg`${row} has no date`;
    case "bad-date":
      return msg`${row}: “${ph({ value: verbatim(value) })}” isn't a date`;
    case "far-date":
      return msg`${row}: “${ph({ value: verbatim(value) })}” is far from all the other dates`;
    case "bad-score":
      return msg`${row}: “${ph({ value: verbatim(value) })}” isn't a valid score; the rest is imported`;
    case "cut-off":
      return msg`${row} stops short, so the file may be cut off`;
    case "repeated":
      return msg`${row} repeats an earlier one`;
    default:
      return msg`${row} can't be read`;
  }
}

function describeLeftOut(
  rows: readonly LeftOutRow[],
  labels: Labels,
  say: (words: Words) => string,
): Words[] {
  const future = rows.filter(({ reason }) => reason === "future").length;
  const faulty = rows.filter(({ reason }) => reason !== "future" && reason !== "empty");
  const empty = rows.length - future - faulty.length;
  const more = faulty.length - MOST_NAMED;
  return [
    ...faulty.slice(0, MOST_NAMED).map((row) => nameProblem(row, say(namePlace(row, labels)))),
    more > 0 && msg({ message: plural(more, { one: "# more like these", other: "# more like these" }) }),
    future > 0 &&
      msg({ message: plural(future, { one: "# dated in the future", other: "# dated in the future" }) }),
    empty > 0 &&
      msg({ message: plural(empty, { one: "# with nothing to import", other: "# with nothing to import" }) }),
  ].filter((line) => line !== false);
}

/** The preview's lines. Apart from the first, each shows only when it has something to say. */
export function tally(plan: ImportPlan, labels: Labels, say: (words: Words) => string): TallyLine[] {
  const { days, leftOut, unused, unknownZones = 0 } = plan.diary;
  const { counts } = plan.merge;
  const longer = days.filter(({ kept }) => kept.some(({ kind }) => kind === "original"));
  const whenHere =
    counts.otherSentence > 0
      ? msg`Yours stay; the others are kept beside them`
      : counts.addedTo > 0
        ? msg`Yours stay; what they lack is added`
        : msg`These don't change`;
  const lines: TallyLine[] = [
    { label: msg`Already here`, details: [whenHere], count: counts.addedTo + counts.same },
    { label: msg`With a different score`, details: [msg`Your score stays`], count: counts.otherScore },
    {
      label: msg`Longer than one sentence`,
      details: [msg`The whole text is kept with the day`],
      count: longer.length,
    },
    {
      label: msg`Time zone unknown`,
      details: [msg`These entries are dated in this device's zone`],
      count: unknownZones,
    },
    { label: msg`Left blank`, details: [msg`They hold only what you can choose below`], count: counts.blank },
    { label: msg`Left out`, details: describeLeftOut(leftOut, labels, say), count: leftOut.length },
  ];
  if (unused.length > 0) {
    const names = unused.map((part) => say(typeof part === "string" ? UNUSED[part] : nameColumn(part)));
    const listed = names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), "…"] : names;
    lines.push({ label: msg`Not imported`, details: [listed.join(" · ")] });
  }
  if (plan.restoresSettings && !plan.offersSettings)
    lines.push({ label: msg`Settings and reminders`, details: [msg`Restored from the file`] });
  return [
    { label: msg`New days`, details: [], count: counts.new },
    ...lines.filter(({ count }) => count !== 0),
  ];
}
