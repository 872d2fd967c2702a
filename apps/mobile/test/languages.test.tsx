import { LANGUAGES } from "@diary/core";
import { fireEvent, screen } from "expo-router/testing-library";

import { CATALOGUES } from "@/locale/catalogues";

import { kill } from "./diary";
import { field, setAppState, start, wait } from "./screen";
import { device } from "./stand-ins";
import { translated } from "./translated";

const date = () => screen.getByTestId("editor-date");

function setPhone(languageTag, ...otherLanguageTags) {
  const region = { ...device.region(), languageTag, otherLanguageTags, country: languageTag.slice(-2) };
  device.region = () => region;
}

async function tap(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await wait();
  }
}

it("starts in the first of the phone's languages that it has, and loads no other", async () => {
  const loads = LANGUAGES.map((language) => jest.spyOn(CATALOGUES[language], "load"));
  setPhone("sv-SE", "de-SE", "en-SE");
  await start([]);
  expect(date()).toHaveTextContent("6. Januar");
  expect(screen.getByTestId("tab-calendar")).toHaveTextContent(translated("de", "Calendar"));
  expect(LANGUAGES.filter((_, index) => loads[index].mock.calls.length > 0)).toEqual(["de"]);
});

it("follows a change of the phone's language on returning, in that script's own font", async () => {
  await start([]);
  await setAppState("background");
  setPhone("ja-JP");
  await setAppState("active");
  expect(date()).toHaveTextContent("1月6日");
  expect(screen.getByText("水曜日")).toHaveStyle({ fontFamily: "Hiragino Sans", letterSpacing: 0 });
});

it("changes to a chosen language at once, keeps what is typed, and remembers it", async () => {
  await start([]);
  fireEvent.changeText(field(), "Müde. Früh ins Bett");
  await tap("settings", "language", "language-de", "back");
  expect(date()).toHaveTextContent("6. Januar");
  expect(screen.getByTestId("tab-calendar")).toHaveTextContent(translated("de", "Calendar"));
  expect(field().props.value).toBe("Müde. Früh ins Bett");

  screen.unmount();
  await kill();
  await start();
  expect(date()).toHaveTextContent("6. Januar");
});

it.each(["de", "en"])(
  "in German, Delete all takes the word in %s, and forgets the language",
  async (language) => {
    await start([], "/settings");
    await tap("language", "language-de", "delete-all");
    fireEvent.changeText(
      screen.getByTestId("delete-all-word"),
      translated(language, "delete", "the word to type"),
    );
    await tap("delete-all-confirm");
    expect(screen.getByTestId("onboarding-skip")).toHaveTextContent("Not now");
  },
);
