import { escapeUTF8 } from "entities/escape";

import type { DiaryDate, DiaryMonth, WeekStart } from "../calendar/dates";
import { type DiaryYear, monthOf } from "../calendar/months";
import { type Day, EMPTY_DAY, type MonthOfDays } from "../records";
import { longerOriginals } from "../rereading/originals";
import { buildYearGrid } from "../stats/grid";
import { type DaySummaries, summariesInMonth } from "../stats/summaries";
import { summariesInYear, yearsWithEntries } from "../stats/years";
import { isMostlyRightToLeft } from "../text/direction";
import type { Paper } from "./paper";
import { bookStyles } from "./styles";
import { titlePage, yearHeading } from "./title-page";
import type { BookWords } from "./words";

export interface BookContents {
  /** The entries to print; their words are read a month at a time. */
  entries: DaySummaries;
  readMonth: (month: DiaryMonth) => Promise<MonthOfDays>;
  paper: Paper;
  today: DiaryDate;
  weekStart: WeekStart;
  words: BookWords;
  /** iOS adds the margins itself, and repeats no heading on the next page. */
  isForIos?: boolean;
}

/** After the cover, a year with fewer entries runs on under a heading: its grid would outweigh them. */
const FEWEST_FOR_TITLE_PAGE = 30;

/** One HTML page that needs nothing else, oldest entry first. `years` reads "2026" or "2024-2026". */
export async function buildBook(contents: BookContents): Promise<{ years: string; html: string }> {
  const { entries, paper, words, isForIos } = contents;
  const all = yearsWithEntries(entries).reverse();
  const years = [...new Set([all[0], all[all.length - 1]])].join("-");
  const parts = [
    `<!doctype html><html lang="${words.labels.language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1">`,
    `<title>${escapeUTF8(words.name)} ${years}</title>`,
    `<style>${bookStyles(paper, { withMargins: !isForIos })}</style></head><body><main>`,
  ];
  for (const year of all) {
    parts.push(yearOpening(year, year === all[0], contents));
    for (const month of new Set(summariesInYear(entries, year).map(({ date }) => monthOf(date))))
      parts.push(await monthTable(month, contents));
  }
  return { years, html: [...parts, "</main></body></html>"].join("\n") };
}

function yearOpening(
  year: DiaryYear,
  isFirst: boolean,
  { entries, today, weekStart, words }: BookContents,
): string {
  // An entry dated after today is printed, so the grid and its stats must reach it.
  const last = summariesInYear(entries, year).reduce(
    (latest, { date }) => (date > latest ? date : latest),
    today,
  );
  const grid = buildYearGrid(entries, last, weekStart, year);
  return isFirst || grid.entries.length >= FEWEST_FOR_TITLE_PAGE
    ? titlePage(year, grid, words)
    : `<header>${yearHeading(year, grid, words)}</header>`;
}

/** A table, since its head is printed again on each page that it runs on to. On iOS, each date says its month instead. */
async function monthTable(
  month: DiaryMonth,
  { entries, readMonth, words: { labels }, isForIos }: BookContents,
): Promise<string> {
  const days = await readMonth(month);
  const underDate = isForIos ? `<br>${labels.shortMonth(month)}` : "";
  const rows = summariesInMonth(entries, month).map(({ date }) =>
    row(entry(date, labels.dayOfMonth(date) + underDate, days[date] ?? EMPTY_DAY)),
  );
  const head = row(`<h2>${labels.month(month)}</h2>`);
  return `<table role="presentation"><thead>${head}</thead>\n${rows.join("\n")}</table>`;
}

function entry(date: DiaryDate, label: string, day: Day): string {
  const { sentence, score, tasks } = day;
  const titles = tasks.map((task) => task.title);
  return [
    `<article><time datetime="${date}">${label}</time>`,
    score !== null && `<span class="score">${score}</span>`,
    sentence && `<p${direction(sentence)}>${asText(sentence)}</p>`,
    titles.length > 0 &&
      `<p class="tasks"${direction(titles.join(""))}>${titles.map(task).join("&emsp;")}</p>`,
    "</article>",
    // Outside the article, which stays on one page.
    ...longerOriginals(day).map((text) => `<blockquote${direction(text)}>${asText(text)}</blockquote>`),
  ]
    .filter(Boolean)
    .join("");
}

const row = (content: string): string => `<tr><td>${content}</td></tr>`;

const task = (title: string): string => `✓&nbsp;<bdi${direction(title)}>${asText(title)}</bdi>`;

const direction = (text: string): string => (isMostlyRightToLeft(text) ? ` dir="rtl"` : "");

/** A kept dot goes back to the full stop that was typed, as only the app's own font draws the two alike. */
const asText = (words: string): string => escapeUTF8(words.replace(/\u2024/g, "."));
