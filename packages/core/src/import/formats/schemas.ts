import * as v from "@badrap/valita";

import type { RowProblem } from "../types";

/** A field that can't fail: `read` makes what it can of any value, or of none. */
export const lenient = <Value>(read: (found: unknown) => Value): v.Type<Value> =>
  v.unknown().optional().map(read);

/** A list whose rows are checked one by one, so that a bad one costs only itself. */
export const anyList = v.array();
export const listOrNone = lenient((found): unknown[] => (Array.isArray(found) ? found : []));

export const optionalText = v
  .string()
  .nullable()
  .optional()
  .map((text) => text ?? "");

/** A number, also when it has been saved as text. Anything else is NaN. */
export const numberOf = (found: unknown): number =>
  typeof found === "number" || (typeof found === "string" && /^\d+$/.test(found)) ? Number(found) : NaN;

export const numeric = v.unknown().map(numberOf).assert(Number.isFinite);

/** Keys that a schema doesn't name are no fault. */
const OTHER_KEYS = { mode: "passthrough" } as const;

export function matching<Value>(schema: v.Type<Value>, found: unknown): Value | undefined {
  const result = schema.try(found, OTHER_KEYS);
  return result.ok ? result.value : undefined;
}

/** Why a row doesn't match its schema. */
export function rowProblemOf(schema: v.Type, row: unknown, ...dateFields: string[]): RowProblem {
  const result = schema.try(row, OTHER_KEYS);
  const lacksDate = !result.ok && result.issues.some(({ path }) => dateFields.includes(String(path[0])));
  return { reason: lacksDate ? "no-date" : "unreadable" };
}
