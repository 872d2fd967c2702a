import { escapeUTF8 } from "entities/escape";

import { type DiaryDate, type DiaryMonth, weekdayOf, type WeekStart } from "../calendar/dates";
import type { Labels } from "../calendar/labels";
import { type DiaryYear, monthOf } from "../calendar/months";
import { buildYearGrid } from "../stats/grid";
import { type DaySummaries, summariesInMonth } from "../stats/summaries";
import { summariesInYear, yearsWithEntries } from "../stats/years";
import { type Day, EMPTY_DAY, type MonthOfDays } from "../records";
import { isMostlyRightToLeft } from "../text/direction";
import type { Paper } from "./paper";
import { bookStyles } from "./styles";
import { BOOK_NAME, titlePage } from "./title-page";

export interface BookContents {
  /** The entries to print; their words are read a month at a time. */
  entries: DaySummaries;
  readMonth: (month: DiaryMonth) => Promise<MonthOfDays>;
  paper: Paper;
  today: DiaryDate;
  weekStart: WeekStart;
  labels: Labels;
}

/** One HTML page that needs nothing else, oldest entry first. `years` reads "2026" or "2024-2026". */
export async function buildBook(contents: BookContents): Promise<{ years: string; html: string }> {
  const all = yearsWithEntries(contents.entries).reverse();
  const years = [...new Set([all[0], all[all.length - 1]])].join("-");
  const parts = [
    `<!doctype html><html lang="en"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1">`,
    `<title>${BOOK_NAME} ${years}</title><style>${bookStyles(contents.paper)}</style></head><body><main>`,
  ];
  for (const year of all) parts.push(await yearSection(year, contents));
  return { years, html: [...parts, "</main></body></html>"].join("\n") };
}

async function yearSection(
  year: DiaryYear,
  { entries, readMonth, today, weekStart, labels }: BookContents,
): Promise<string> {
  // An entry dated after today is printed, so the grid and its stats must reach it.
  const last = summariesInYear(entries, year).reduce(
    (latest, { date }) => (date > latest ? date : latest),
    today,
  );
  const grid = buildYearGrid(entries, last, weekStart, year);
  const weekdays = labels.weekdays(0).map((name) => name.slice(0, 3));

  const parts = [titlePage(year, grid, labels)];
  for (const month of new Set(grid.entries.map(({ date }) => monthOf(date)))) {
    const days = await readMonth(month);
    const [first, ...rest] = summariesInMonth(grid.entries, month).map(({ date }) =>
      entry(date, `${weekdays[weekdayOf(date)]} ${Number(date.slice(8))}`, days[date] ?? EMPTY_DAY),
    );
    // Bound to its first entry, a heading can't be left at the foot of a page.
    parts.push(`<div class="opening"><h2>${labels.month(month)}</h2>${first}</div>`, ...rest);
  }
  return `<section>${parts.join("\n")}</section>`;
}

function entry(date: DiaryDate, label: string, { sentence, score, tasks }: Day): string {
  const titles = tasks.map((task) => task.title);
  return [
    `<article><time datetime="${date}">${label}</time>`,
    score !== null && `<span class="score" title="Score">${score}</span>`,
    sentence && `<p${direction(sentence)}>${asText(sentence)}</p>`,
    titles.length > 0 &&
      `<p class="tasks"${direction(titles.join(""))}>${titles.map(task).join("&emsp;")}</p>`,
    "</article>",
  ]
    .filter(Boolean)
    .join("");
}

const task = (title: string): string => `✓&nbsp;<bdi${direction(title)}>${asText(title)}</bdi>`;

const direction = (text: string): string => (isMostlyRightToLeft(text) ? ` dir="rtl"` : "");

/** A kept dot goes back to the full stop that was typed, as only the app's own font draws the two alike. */
const asText = (words: string): string => escapeUTF8(words.replace(/\u2024/g, "."));
