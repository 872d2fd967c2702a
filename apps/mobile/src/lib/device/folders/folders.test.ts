import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { folders } from ".";

jest.mock("@/lib/device/diary-system", () => ({
  diarySystem: () => ({
    bookmarkFolder: (uri) => `bookmark ${uri}`,
    openBookmark: (bookmark) => bookmark.split(" ")[1] ?? null,
  }),
}));

const picker = jest.spyOn(Directory, "pickDirectoryAsync");

it.each(["android", "ios"])("on %s, opens the picked folder again by its key", async (system) => {
  jest.replaceProperty(Platform, "OS", system);
  const directory = new Directory(Paths.cache.uri + (system === "ios" ? "Backups" : "primary%3ABackups"));
  directory.create();
  picker.mockResolvedValueOnce(directory);
  const { key, name } = await folders.pick();
  expect([name, key.startsWith("bookmark")]).toEqual(["Backups", system === "ios"]);

  const folder = await folders.open(key);
  const id = await folder.create("diary.json");
  await folder.write(id, "雨");
  expect([await folder.list(), await folder.read(id)]).toEqual([[{ id, name: "diary.json" }], "雨"]);
  await folder.remove(id);
  expect(await folder.list()).toEqual([]);
  directory.delete();
  expect(await folders.open(key)).toBe("gone");
});

it("tells a refused bookmark from a missing folder", async () => {
  expect(await folders.open("refused")).toBe("denied");
});

it.each(["File picking was cancelled by the user", "The file picker was cancelled by the user"])(
  "takes “%s” as no choice",
  async (message) => {
    picker.mockRejectedValueOnce(new Error(message));
    expect(await folders.pick()).toBeNull();
  },
);
