import fc from "fast-check";

import { disk } from "../../../test/disk";
import { insertRows } from "./insert";
import { withFile } from "./open";

const TABLE = { from: "Row", columns: ["a", "b", "n"] };

function storedAs(rows, options) {
  const setup = "BEGIN; CREATE TABLE Row (a TEXT, b TEXT, n INTEGER) STRICT";
  return withFile(
    "diary.db",
    async (db) => {
      await insertRows(db, TABLE, rows, options);
      return disk.rows("SELECT * FROM Row");
    },
    setup,
  );
}

it("stores every value as it was given, whether or not a column's values are equally long", () => {
  const column = (...kinds) =>
    fc.oneof(...kinds.map((values) => fc.array(fc.constantFrom(...values), { minLength: 4, maxLength: 4 })));
  const texts = column(
    ["007", "[1]", " a ", '"\\"', "';-", "1e3"],
    ["abc", "é.a", "👍!", "a\nb"],
    ["", "a", "null", null],
    [""],
    [null],
  );
  const numbers = column([0, 7, 29, 100], [1000, 36_500], [-5, 100], [0, null]);
  return fc.assert(
    fc.asyncProperty(texts, texts, numbers, fc.nat(4), async (a, b, n, length) => {
      const rows = Array.from({ length }, (_, at) => ({ a: a[at], b: b[at], n: n[at] }));
      expect(await storedAs(rows)).toEqual(rows);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it("keeps the order of rows across batches, and reports each batch", async () => {
  const rows = Array.from({ length: 16_001 }, (_, n) => ({
    a: `${n}`.padStart(6),
    b: `Task ${n}`,
    n: n % 30,
  }));
  const batches = [];
  expect(await storedAs(rows, { onBatch: (count) => void batches.push(count) })).toEqual(rows);
  expect(batches).toEqual([8000, 8000, 1]);
});
