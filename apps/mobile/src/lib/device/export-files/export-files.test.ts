import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { exportFiles } from ".";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const shared = () => shareAsync.mock.calls.map(([uri]) => new File(uri));

function cached(folder, name, text) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

beforeEach(() => shareAsync.mockClear());

it("shares a file from the cache, and keeps only the latest", async () => {
  await exportFiles.share("first.json", ["{}"]);
  await exportFiles.share("second.json", ['{"a":', '"雨"}']);
  const [first, second] = shared();
  expect(second.uri).toMatch(/cache.*second\.json$/);
  expect([first.exists, await second.text()]).toEqual([false, '{"a":"雨"}']);
});

it("shares nothing and leaves nothing when the space runs out halfway", async () => {
  const writeBytes = () => {
    throw new Error("No space left on device");
  };
  jest.spyOn(File.prototype, "open").mockReturnValueOnce({ writeBytes, close() {} });
  await expect(exportFiles.share("half.json", ["{", "}"])).rejects.toThrow("No space");
  expect([shared(), new File(Paths.cache, "exports", "half.json").exists]).toEqual([[], false]);
});

it("shares a book as a PDF under its own name", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => cached("Print", "1.pdf", `PDF of ${html}`));
  await exportFiles.shareBook("diary-2027", "<p>Rain</p>");
  const [book] = shared();
  expect([book.name, await book.text()]).toEqual(["diary-2027.pdf", "PDF of <p>Rain</p>"]);
});

it("clears the last export, half-made books and picked files", async () => {
  await exportFiles.share("diary.json", ["{}"]);
  const files = [...shared(), cached("Print", "2.pdf", "Rain"), cached("DocumentPicker", "3.csv", "Rain")];
  exportFiles.clear();
  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});

it.each(["clear", "clearPicked"])(
  "%s empties the inbox of the iOS picker, and no other temporary folder",
  (call) => {
    const files = ["app.diary-Inbox", "other"].map((name) => cached(`../tmp/${name}`, "diary.json", "Rain"));
    exportFiles[call]();
    expect(files.map((file) => file.exists)).toEqual([false, true]);
    files[1].delete();
  },
);
