import { labelsFor } from "@diary/core";
import { setupI18n } from "@lingui/core";

import { translationFaults } from "./translation-faults";

const DAYS = "{count, plural, one {# day} other {# days}}";
const MOVE = "Move to {weekday}";
const ON_WEEKDAY =
  "На {weekday, select, среда {среду} пятница {пятницу} суббота {субботу} other {{weekday}}}";

it.each([
  ["ru", DAYS, "{count, plural, one {# день} few {# дня} many {# дней} other {# дня}}"],
  ["de", DAYS, "{count, plural, one {Ein Tag} other {# Tage}}"],
  ["ja", DAYS, "{count, plural, other {#日}}"],
  ["ja", MOVE, "{weekday}に移す"],
  ["ru", MOVE, ON_WEEKDAY],
])("in %s, %s can be %s", (...given) => {
  expect(translationFaults(...given)).toEqual([]);
});

it.each([
  ["de", "Undo", "", "not translated"],
  ["de", MOVE, "Auf {Wochentag}", "placeholders must be: {weekday}"],
  ["de", MOVE, "Auf {weekday", "not an ICU message"],
  ["de", "The <0>mark</0>", "Das <0>Zeichen", "tags must be"],
  ["fr", "Book of {month}", "Livre d'{month}'", "placeholders must be: {month}"],
  ["fr", MOVE, "{weekday}, plutôt", "lower case"],
  ["ja", DAYS, "{count}日", "plurals must be: {count}"],
  ["ru", DAYS, "{count, plural, one {# день} few {# дня} other {# дней}}", 'lacks the form "many"'],
  ["ru", DAYS, "{count, plural, one {Один день} few {# дня} many {# дней} other {# дня}}", "needs #"],
  ["ru", MOVE, "На {weekday, select, Среда {среду} other {{weekday}}}", 'never "Среда"'],
  ["ru", MOVE, "На {weekday, select, среда {среду}}", 'lacks the case "other"'],
  ["en", "Row {0}", "Row {0}", "no name"],
])("in %s, %s can't be %j: %s", (language, message, translation, fault) => {
  expect(translationFaults(language, message, translation)).toEqual([expect.stringContaining(fault)]);
});

it("lets a translation inflect a weekday by its name", () => {
  const i18n = setupI18n({ locale: "ru", messages: { ru: { move: ON_WEEKDAY } } });
  const weekdays = labelsFor({ languageTag: "ru" }).weekdays(1).slice(1, 3);
  expect(weekdays.map((weekday) => i18n._("move", { weekday }))).toEqual(["На вторник", "На среду"]);
});
