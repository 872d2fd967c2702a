import { readFileSync } from "node:fs";
import { join } from "node:path";

import { EXPORT_FORMAT } from "@diary/core";

import { openDiary } from "@/lib/diary/diary";

import { launch, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf } from "../../../test/exports";
import { device } from "../../../test/stand-ins";
import { asVersion1 } from "../../../tools/database-file";
import { diaryFile, inventDays } from "../../../tools/seed";
import { MIGRATIONS } from "./migrations";

const FIXTURES = join(__dirname, "../../../fixtures");
const VERSIONS = MIGRATIONS.map((_, index) => `v${index + 1}`);

it.each(VERSIONS)("opens the %s diary whole, and still exports each of its fields", async (version) => {
  disk.reset(readFileSync(join(FIXTURES, version, "diary.db")));
  const expected = JSON.parse(readFileSync(join(FIXTURES, version, "export.json"), "utf8"));
  expect(expected.dayEntries.length).toBeGreaterThan(0);
  const diary = await openDiary(device);
  expect(await exportOf(diary)).toMatchObject({
    ...expected,
    ...EXPORT_FORMAT,
    exportedAt: expect.any(String),
  });
  expect(diary.repair.store.getState().problem).toBeNull();
});

describe("a version 1 diary", () => {
  const file = diaryFile(inventDays(400, TODAY, true));

  async function open(bytes) {
    if (bytes) disk.reset(bytes);
    const diary = await launch();
    const { summaries, settings } = diary.store.getState();
    return {
      summaries,
      settings,
      exported: await exportOf(diary),
      problem: diary.repair.store.getState().problem,
    };
  }

  it("becomes the diary that this version would have stored", async () => {
    expect(await open(asVersion1(file))).toEqual(await open(file));
  });

  it("that finds no room to migrate is left as it was, can be exported, and migrates later", async () => {
    const expected = await open(file);
    const old = asVersion1(file);
    disk.reset(old);
    disk.fail();
    expect(await open()).toMatchObject({ problem: "not-upgraded", exported: expected.exported });
    expect(disk.bytes().equals(old)).toBe(true);
    expect(await open(disk.bytes())).toEqual(expected);
  });
});
