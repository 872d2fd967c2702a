// A row from a damaged file can hold anything. Each field is judged alone, so a bad one costs only itself.
import { type DiaryDate, isDiaryDate, KEPT_KINDS, TASKS_PER_DAY } from "@diary/core";

export interface Dated {
  date: DiaryDate;
}

interface Rule {
  accepts(value: unknown): boolean;
  /** What stands in for a bad value when the spare copy has no better. */
  otherwise(value: unknown, row: Dated): unknown;
}

export const isUpTo = (most: number, value: unknown): value is number =>
  Number.isInteger(value) && Number(value) >= 0 && Number(value) <= most;

/** An id or a timestamp. */
export const isToken = (value: unknown): boolean => typeof value === "string" && /^[ -~]+$/.test(value);

const orNull = (accepts: Rule["accepts"], otherwise: Rule["otherwise"] = () => null): Rule => ({
  accepts: (value) => value === null || accepts(value),
  otherwise,
});

// The row at the end of a cut file runs out into zeros.
const WORDS: Rule = {
  accepts: (value) => typeof value === "string" && value !== "" && !value.includes("\0"),
  otherwise: (value) => (typeof value === "string" && value.replaceAll("\0", "")) || null,
};
const TIME: Rule = { accepts: isToken, otherwise: (_, { date }) => noonOf(date) };

const RULES: Record<string, Rule> = {
  sentence: orNull(WORDS.accepts, WORDS.otherwise),
  title: WORDS,
  text: WORDS,
  score: orNull((value) => isUpTo(100, value)),
  taskCount: orNull((value) => isUpTo(TASKS_PER_DAY, value)),
  createdAt: TIME,
  updatedAt: TIME,
  id: { accepts: isToken, otherwise: (_, { date }) => `${date}-${Math.random().toString(36).slice(2)}` },
  taskId: orNull(isToken),
  position: { accepts: Number.isInteger, otherwise: () => TASKS_PER_DAY },
  kind: { accepts: (value) => KEPT_KINDS.some((kind) => kind === value), otherwise: () => "imported" },
};

export const noonOf = (date: DiaryDate): string => `${date}T12:00:00.000Z`;

/** Zeroed bytes read as a row of nulls. */
export const hasDate = ({ date }: { date: unknown }): boolean =>
  typeof date === "string" && isDiaryDate(date);

export function badFields<Row extends Dated>(row: Row): (keyof Row & string)[] {
  return (Object.keys(row) as (keyof Row & string)[]).filter(
    (name) => RULES[name]?.accepts(row[name]) === false,
  );
}

/** The row with each bad field taken from `twin`, the same row in the spare copy. */
export function mended<Row extends Dated>(row: Row, twin?: Row): Row {
  for (const name of badFields(row))
    row = { ...row, [name]: twin?.[name] ?? RULES[name]?.otherwise(row[name], row) };
  return row;
}
