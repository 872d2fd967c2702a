import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { pickFile } from ".";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const isCached = () => new File(Paths.cache, "DocumentPicker", "import").exists;

function choose(platform, size) {
  jest.replaceProperty(Platform, "OS", platform);
  const chosen = new File(Paths.document, "chosen");
  chosen.create({ overwrite: true });
  chosen.write(new Uint8Array([1, 2, 3]));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: chosen.uri, size }] });
  return chosen;
}

it("reads the copy that iOS made in parts, and removes it", async () => {
  const chosen = choose("ios", 3);
  const file = await pickFile();
  expect([[...(await file.read(1))], [...(await file.read(2))]]).toEqual([[1], [2, 3]]);
  file.close();
  expect([chosen.exists, isCached()]).toEqual([false, false]);
});

it("copies Android's original only to read it, and removes only the copy", async () => {
  const chosen = choose("android", 3);
  const file = await pickFile();
  expect(isCached()).toBe(false);
  expect([[...(await file.read(3))], isCached()]).toEqual([[1, 2, 3], true]);
  file.close();
  expect([chosen.exists, isCached()]).toEqual([true, false]);
});

it("finds the size that a provider doesn't tell", async () => {
  choose("android", null);
  const file = await pickFile();
  expect(file.size).toBe(3);
  file.close();
});

it("returns nothing when the chooser is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
