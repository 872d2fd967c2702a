import { labelsFor, LANGUAGES } from "@diary/core";

import { toastStore } from "@/lib/diary/toasts";
import { activateLanguage } from "@/locale";

import { compileCatalogue } from "../tools/catalogues";
import { disk } from "./disk";
import { device, resetDevice } from "./stand-ins";

jest.mock("../../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./disk").nativeModule);
// It would open a socket.
jest.mock("../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient", () => ({
  registerDatabaseForDevToolsAsync: () => {},
}));
jest.mock("@/lib/device", () => ({ device: require("./stand-ins").device }));
jest.mock("@/lib/log");
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
// Lingui's own transformer is asynchronous, which Jest's `require` can't be.
for (const language of LANGUAGES) jest.doMock(`@/locale/${language}.po`, () => compileCatalogue(language));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-06T12:00:00Z") });
  disk.reset();
  resetDevice();
  activateLanguage(labelsFor(device.region()));
  toastStore.setState({ toasts: [] });
});

afterEach(() => jest.clearAllTimers());
afterAll(() => disk.remove());
