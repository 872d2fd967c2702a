import type { Labels } from "@diary/core";

import type { Losses } from "@/lib/data";

export function describeLosses(losses: Losses, { counted }: Labels): { readable: string; lost: string } {
  const { readableDays, lostDays, lostTasks, mayBeMore } = losses;
  const readable = `${readableDays > 0 ? counted(readableDays, "day") + " can still" : "No day can"} be read`;
  const counts = [lostDays > 0 && counted(lostDays, "day"), lostTasks > 0 && counted(lostTasks, "task")]
    .filter(Boolean)
    .join(" and ");
  if (counts) return { readable, lost: `${mayBeMore ? "At least " : ""}${counts} could not be read.` };
  return {
    readable,
    lost: mayBeMore ? "How much is missing can't be told." : "Nothing seems to be missing.",
  };
}
