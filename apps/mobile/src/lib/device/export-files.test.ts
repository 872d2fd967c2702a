import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { exportFiles } from "./export-files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares a file from the cache, keeps only the latest, and clears it", async () => {
  await exportFiles.share("first.json", "{}");
  await exportFiles.share("second.json", '{"a":"雨"}');
  const [first, second] = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(second.uri).toMatch(/cache.*second\.json$/);
  expect([first.exists, await second.text()]).toEqual([false, '{"a":"雨"}']);

  exportFiles.clear();
  expect(second.exists).toBe(false);
});
