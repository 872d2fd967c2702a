import { expect, it } from "vitest";

import { bytesOf, fileOf, noPause } from "../../../test/files";
import { MB, readText } from "./bytes";

const endOf = async (content) => (await readText(fileOf(content), noPause)).replace(/^a+/, "");

it.each([0, 1, 2, 3, 4])("keeps a character that starts %i bytes before a piece's end", async (before) => {
  for (const end of ["é.", "雨.", "👍.", "\ufeff.", "👍"])
    expect(await endOf(`\ufeff${"a".repeat(MB - 3 - before)}${end}`)).toBe(end);
});

it("tells a file that ends inside a character from one in another encoding, past the first piece too", async () => {
  const bytes = bytesOf(`One\n${"a".repeat(MB)}\nRain 雨`);
  await expect(endOf(bytes.subarray(0, -1))).rejects.toEqual({ reason: "cut-off", row: 3 });
  await expect(endOf(bytes.with(MB - 1, 0xe4))).rejects.toEqual({ reason: "not-utf-8" });
});
