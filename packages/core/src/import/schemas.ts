// Metro bundles all of a package's entry point: 0.14 MB of bytecode for this one, and 0.7 MB for zod/mini.
import { z } from "zod/v3";

import type { RowProblem } from "./types";

/** A list whose rows are checked one by one, so that a bad one costs only itself. */
export const anyList = z.custom<unknown[]>(Array.isArray);

export const optionalText = z
  .string()
  .nullish()
  .transform((text) => text ?? "");

/** A number, also when it has been saved as text. */
export const numeric = z.number().or(z.string().regex(/^\d+$/).transform(Number));

export function rowProblemOf({ issues }: z.ZodError, ...dateFields: string[]): RowProblem {
  return { reason: dateFields.includes(String(issues[0]?.path[0])) ? "no-date" : "unreadable" };
}
