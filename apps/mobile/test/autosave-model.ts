/** What each text must be stored as; undefined where it breaks the rule. */
export const SENTENCES = new Map([
  ["Rain", "Rain"],
  [" Rain, then soup. ", "Rain, then soup."],
  ["雨だった。", "雨だった。"],
  ["👨‍👩‍👧‍👦 home", "👨‍👩‍👧‍👦 home"],
  ["", null],
  [" \u200b", null],
  ["Tired. Slept early.", undefined],
  ["Dr. Lee said the scan was clear", undefined],
]);
const TOO_LONG = "x".repeat(85);
export const TITLES = ["Call the pl", "Call the plumber", "買い物", "", TOO_LONG];

const SAFE_MS = 2000;

/** The promises of autosave, with no queue, retry or database. */
export class Model {
  now = 0;
  /** Since when writes have worked; Infinity while they don't. */
  soundSince = 0;
  /** By "date part", the values that a crash may still fall back to, oldest first. */
  versions = new Map();
  typed = {};
  idleFor = null;

  /** `days` has each date's sentence, score, tasks and title as the launch finds them. */
  constructor(date, days) {
    this.date = date;
    this.days = days;
  }

  get day() {
    return this.dayOn(this.date);
  }
  dayOn(date) {
    return (this.days[date] ??= { sentence: null, score: null, tasks: [], title: "" });
  }

  note(part, value, old, date = this.date) {
    const key = `${date} ${part}`;
    this.versions.set(key, [...(this.versions.get(key) ?? [{ value: old }]), { value, at: this.now }]);
  }
  set(part, value, date = this.date) {
    this.note(part, value, this.dayOn(date)[part], date);
    this.dayOn(date)[part] = value;
  }
  /** The field no longer holds what was typed into it. */
  forgetField(date) {
    this.note("field", "", "", date);
    delete this.typed[date];
  }

  type(text) {
    this.note("field", text, "");
    this.typed[this.date] = text;
    this.idleFor = 0;
  }
  submit() {
    const { title, tasks } = this.day;
    if (title === "" || title === TOO_LONG) return;
    this.set("tasks", [...tasks, title]);
    this.set("title", "");
  }
  leave() {
    const value = this.idleFor === null ? undefined : SENTENCES.get(this.typed[this.date]);
    if (value !== undefined) this.set("sentence", value);
    this.idleFor = null;
  }
  pause(ms) {
    this.now += ms;
    if (this.idleFor !== null && (this.idleFor += ms) >= 600) this.leave();
    for (const versions of this.versions.values()) {
      while (versions[1] && Math.max(versions[1].at, this.soundSince) + SAFE_MS <= this.now) versions.shift();
    }
  }

  /** The parts of which `days`, as read after a crash, holds no version that it may. */
  lostFrom(days) {
    return [...this.versions].filter(([key, versions]) => {
      const [date, part] = key.split(" ");
      const day = days[date] ?? { sentence: null, score: null, tasks: [], title: "", unfinished: [] };
      return !versions.some(({ value }) =>
        part === "field"
          ? [null, day.sentence].includes(SENTENCES.get(value)) || day.unfinished.includes(value)
          : JSON.stringify(value) === JSON.stringify(day[part]),
      );
    });
  }
}
