import { labelsFor } from "@diary/core";
import { msg, plural } from "@lingui/core/macro";

// As on Hermes.
delete Intl.PluralRules;
delete Intl.Locale;
let locale;
jest.isolateModules(() => void (locale = require(".")));

const days = (count) =>
  locale.i18n._(msg`${plural(count, { one: "# день", few: "# дня", many: "# дней", other: "# дня" })}`);

function activate(languageTag, choice) {
  const labels = labelsFor({ languageTag, country: languageTag.slice(-2) }, choice);
  locale.activateLanguage(labels);
  return labels;
}

it.each(["ru-RU", "en-US"])("counts in Russian on a phone in %s", (tag) => {
  activate(tag, "ru");
  expect([1, 2, 5, 21].map(days)).toEqual(["1 день", "2 дня", "5 дней", "21 день"]);
});

it.each(["en-US", "it-IT", "de-CH", "es-MX", "zh-TW"])("writes a count as any other number in %s", (tag) => {
  const { number } = activate(tag);
  expect(days(12345)).toContain(number(12345));
});
