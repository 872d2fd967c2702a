import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { pickFile } from ".";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function choose(platform, size) {
  jest.replaceProperty(Platform, "OS", platform);
  const chosen = new File(Paths.document, "chosen");
  chosen.create({ overwrite: true });
  chosen.write(new Uint8Array([1, 2, 3]));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: chosen.uri, size }] });
  return chosen;
}

const partsOf = async (file) => [[...(await file.read(1, 2))], [...(await file.read(0, 1))]];

it("reads any part of the copy that iOS made, and removes it", async () => {
  const chosen = choose("ios", 3);
  const file = await pickFile();
  expect(await partsOf(file)).toEqual([[2, 3], [1]]);
  file.close();
  expect(chosen.exists).toBe(false);
});

it.each([3, 0, null])("reads a file that Android streams, with %s as its stated size", async (size) => {
  const chosen = choose("android", size);
  const open = jest.spyOn(File.prototype, "open").mockReturnValue({ readBytes: () => [], close() {} });
  const file = await pickFile();
  expect([file.size, await partsOf(file)]).toEqual([3, [[2, 3], [1]]]);
  file.close();
  expect(chosen.exists).toBe(true);
  open.mockRestore();
});

it("reads a large file on Android where it lies, a part at a time", async () => {
  const chosen = choose("android", 2e9);
  const bytes = jest.spyOn(File.prototype, "bytes");
  const file = await pickFile();
  expect([file.size, await partsOf(file)]).toEqual([2e9, [[2, 3], [1]]]);
  file.close();
  expect([chosen.exists, bytes.mock.calls]).toEqual([true, []]);
  bytes.mockRestore();
});

it("returns nothing when the chooser is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
