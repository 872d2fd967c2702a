import type { Labels } from "@diary/core";
import type { ImportedDay, LeftOutRow } from "@diary/core/import";

import type { ImportPlan } from "@/lib/import/import-plan";

interface TallyLine {
  label: string;
  details: string[];
  count?: number;
}

const MOST_NAMED = 10;
const LONGEST_QUOTE = 30;
const LISTS = { row: "Row", entry: "Entry", task: "Task", kept: "Kept text", reminder: "Reminder" };

export function describeRange(days: readonly ImportedDay[], labels: Labels): string {
  const ends = days.filter((_, index) => index === 0 || index === days.length - 1);
  return ends.map(({ date }) => labels.date(date)).join(" to ");
}

function nameRow({ list, number, reason, value = "", isPartial }: LeftOutRow, labels: Labels): string {
  const row = `${LISTS[list]} ${labels.number(number)}`;
  const quoted = `“${value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value}”`;
  switch (reason) {
    case "no-date":
      return `${row} has no date`;
    case "bad-date":
      return `${row}: ${quoted} isn't a date`;
    case "bad-score":
      return `${row}: ${quoted} isn't a valid score${isPartial ? "; the rest is imported" : ""}`;
    case "repeated":
      return `${row} repeats an earlier one`;
    default:
      return `${row} can't be read`;
  }
}

function describeLeftOut(rows: readonly LeftOutRow[], labels: Labels): string[] {
  const counted = (reason: LeftOutRow["reason"], words: string): string[] => {
    const count = rows.filter((row) => row.reason === reason).length;
    return count > 0 ? [`${labels.number(count)} ${words}`] : [];
  };
  const faulty = rows.filter(({ reason }) => reason !== "future" && reason !== "empty");
  return [
    ...faulty.slice(0, MOST_NAMED).map((row) => nameRow(row, labels)),
    ...(faulty.length > MOST_NAMED ? [`${labels.number(faulty.length - MOST_NAMED)} more like these`] : []),
    ...counted("future", "dated in the future"),
    ...counted("empty", "with nothing to import"),
  ];
}

/** The preview's lines. Apart from the first, each shows only when it has something to say. */
export function tally(
  { diary, merge: { counts }, restoresSettings }: ImportPlan,
  labels: Labels,
): TallyLine[] {
  const longer = diary.days.filter(({ kept }) => kept.some(({ kind }) => kind === "original"));
  const whenHere =
    counts.otherSentence > 0
      ? "Yours stay; the others are kept beside them"
      : counts.addedTo > 0
        ? "Yours stay; what they lack is added"
        : "These don't change";
  const lines: TallyLine[] = [
    { label: "Already here", details: [whenHere], count: counts.addedTo + counts.same },
    { label: "With a different score", details: ["Your score stays"], count: counts.otherScore },
    {
      label: "Longer than one sentence",
      details: ["The whole text is kept with the day"],
      count: longer.length,
    },
    { label: "Left blank", details: ["They hold only what you can choose below"], count: counts.blank },
    { label: "Left out", details: describeLeftOut(diary.leftOut, labels), count: diary.leftOut.length },
  ];
  if (diary.unused.length > 0)
    lines.push({ label: "Not imported", details: [diary.unused.slice(0, MOST_NAMED).join(", ")] });
  if (restoresSettings) lines.push({ label: "Settings and reminders", details: ["Restored from the file"] });
  return [{ label: "New days", details: [], count: counts.new }, ...lines.filter(({ count }) => count !== 0)];
}
