import { labelsFor, type Language, shiftMonth, withCapital } from "@diary/core";
import { type CompiledMessage, compileMessageOrThrow } from "@lingui/message-utils/compileMessage";

interface Placeholder {
  name: string;
  type?: string;
  cases: Record<string, CompiledMessage>;
}

const COUNTS = Array.from({ length: 200 }, (_, count) => count);
const STARTS_WITH_NAME = /^\{(weekday|month|day)\}/;

function placeholdersOf(message: CompiledMessage): Placeholder[] {
  return message.flatMap((token) => {
    if (typeof token === "string") return [];
    const [name, type, options] = token;
    const branches = Object.entries(Object(options) as Placeholder["cases"]).filter(([, each]) =>
      Array.isArray(each),
    );
    return [
      { name, type, cases: Object.fromEntries(branches) },
      ...branches.flatMap(([, each]) => placeholdersOf(each)),
    ];
  });
}

const namesOf = (placeholders: Placeholder[]): string =>
  [...new Set(placeholders.map(({ name }) => `{${name}}`))].sort().join(" ") || "none";
const tagsOf = (message: string): string =>
  message
    .match(/<\/?\d+\/?>/g)
    ?.sort()
    .join("") ?? "none";
const isPlural = ({ type }: Placeholder): boolean => type === "plural";

function pluralFaults(language: Language, english: Placeholder[], translated: Placeholder[]): string[] {
  if (namesOf(english) !== namesOf(translated)) return [`its plurals must be: ${namesOf(english)}`];
  const rules = new Intl.PluralRules(language);
  const forms = COUNTS.map((count) => rules.select(count));
  const needed = [...new Set([...forms, "other"])];
  // Russian's "one" is also 21, and French's is also 0.
  const forSeveral = needed.filter((form) => forms.filter((each) => each === form).length !== 1);
  const showsCount = (name: string): boolean =>
    translated.some(
      (each) => each.name === name && forSeveral.every((form) => each.cases[form]?.includes("#") ?? true),
    );
  return [
    ...translated.flatMap(({ name, cases }) =>
      needed.filter((form) => !cases[form]).map((form) => `{${name}} lacks the form "${form}"`),
    ),
    ...english
      .filter(({ name, cases }) => cases.other?.includes("#") && !showsCount(name))
      .map(({ name }) => `{${name}} needs # in: ${forSeveral.join(", ")}`),
  ];
}

/** A translation inflects a weekday or a month by selecting on its name, so a misspelt name would never match. */
function selectFaults(language: Language, english: Placeholder[], { name, cases }: Placeholder): string[] {
  const labels = labelsFor({ languageTag: language, country: null, uses24HourClock: null, weekStart: 1 });
  const names: Record<string, string[]> = {
    weekday: labels.weekdays(1),
    month: COUNTS.slice(0, 12).map((index) => labels.monthName(shiftMonth("2001-01", index))),
  };
  const needed = Object.keys({ ...english.find((each) => each.name === name)?.cases, other: [] });
  const known = [...needed, ...(names[name] ?? [])];
  return [
    ...needed.filter((key) => !cases[key]).map((key) => `{${name}} lacks the case "${key}"`),
    ...Object.keys(cases)
      .filter((key) => !known.includes(key))
      .map((key) => `{${name}} is never "${key}"`),
  ];
}

function writesNamesInLowerCase(language: Language): boolean {
  const weekday = new Intl.DateTimeFormat(language, { weekday: "long" }).format(0);
  return weekday !== withCapital(weekday);
}

/** What is wrong with one translation of an English message. */
export function translationFaults(language: Language, message: string, translation?: string): string[] {
  if (!translation) return ["it is not translated"];
  const english = placeholdersOf(compileMessageOrThrow(message));
  let translated: Placeholder[];
  try {
    translated = placeholdersOf(compileMessageOrThrow(translation));
  } catch (error) {
    return [`it is not an ICU message: ${(error as Error).message}`];
  }
  if (language === "en") return /\{\d+\}/.test(namesOf(english)) ? ["a placeholder has no name"] : [];
  if (namesOf(english) !== namesOf(translated)) return [`its placeholders must be: ${namesOf(english)}`];
  if (tagsOf(message) !== tagsOf(translation)) return [`its tags must be: ${tagsOf(message)}`];
  // The app capitalises a message only where the English starts with a name.
  if (
    STARTS_WITH_NAME.test(translation) &&
    !STARTS_WITH_NAME.test(message) &&
    writesNamesInLowerCase(language)
  )
    return ["it would start in lower case"];
  return [
    ...pluralFaults(language, english.filter(isPlural), translated.filter(isPlural)),
    ...translated
      .filter(({ type }) => type === "select")
      .flatMap((each) => selectFaults(language, english, each)),
  ];
}
