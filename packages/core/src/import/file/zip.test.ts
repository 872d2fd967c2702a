import { zipSync } from "fflate";
import { expect, it } from "vitest";

import { brief, bytesOf, fixture, read, zipOf } from "../../../test/files";
import { Refusal } from "..";

const NOTE = { "2024-03-14.txt": bytesOf("Rain all day, but the soup was good.") };

it.each([0, 6])("never reads other days from a zip with a flipped bit, packed at level %i", async (level) => {
  const zip = zipSync(NOTE, { level });
  const days = brief(await read(zip));
  let refused = 0;
  for (let bit = 0; bit < zip.length * 8; bit++) {
    const result = await read(zip.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte)));
    if (result instanceof Refusal) refused += Number(result.reason === "cut-off");
    else expect(brief(result)).toEqual(days);
  }
  expect(refused).toBeGreaterThan(30 * 8);
});

it("says that a zip has a password", async () => {
  const zip = Buffer.from(zipSync(NOTE));
  zip[zip.indexOf("PK\x01\x02") + 8] |= 1;
  expect(await read(new Uint8Array(zip))).toEqual({ reason: "locked-zip" });
});

it("reads only the text of a 2 GB zip", async () => {
  const gap = 2 ** 31;
  const zip = Buffer.from(zipOf({ "Journal.json": fixture("day-one.json"), "photos/a.jpeg": "" }));
  // The photo's bytes would lie just before the directory.
  const directory = zip.readUInt32LE(zip.length - 6);
  zip.writeUInt32LE(directory + gap, zip.length - 6);
  const byteAt = (at) => (at < directory ? zip[at] : at < directory + gap ? 0xff : zip[at - gap]);
  let bytesRead = 0;
  const file = {
    size: zip.length + gap,
    async read(offset, length) {
      bytesRead += length;
      return Uint8Array.from({ length }, (_, n) => byteAt(offset + n));
    },
  };
  expect((await read(file)).days).toHaveLength(3);
  expect(bytesRead).toBeLessThan(1 << 20);
});

it("reads the 64-bit form that zips past 4 GB have", async () => {
  expect(brief(await read(fixture("zip64.zip")))).toEqual([["2024-03-14", "Snow", null]]);
});

it("goes on after a short read, and fails where the file ends early", async () => {
  const bytes = fixture("spreadsheet.csv");
  const file = {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + Math.min(7, length)),
  };
  expect(await read(file)).toEqual(await read(bytes));
  await expect(read({ ...file, size: bytes.length + 1 })).rejects.toThrow("ended before");
});
