// The diary's state and the production scheduler, over a stand-in for expo-notifications. It is noon.
import * as lingui from "@lingui/core";
import { startActivityAsync } from "expo-intent-launcher";
import { AndroidImportance } from "expo-notifications";

import { followLanguage } from "@/locale";

import { launch, messages, pass } from "./diary";
import { disk } from "./disk";
import { system } from "./notifications";
import { device } from "./stand-ins";
import { translated } from "./translated";

const mockDevice = device;
jest.mock("expo-notifications", () => require("./notifications").notifications);
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: mockDevice.zone }] }));
jest.mock("expo-constants", () => ({ expoConfig: require("../app.json").expo }));
jest.mock("expo-intent-launcher", () => ({
  ...jest.requireActual("expo-intent-launcher"),
  startActivityAsync: jest.fn(),
}));

// The scheduler that each relaunch loads afresh shares the language of the rest.
jest.doMock("@lingui/core", () => lingui);

const SCHEDULE = "scheduleNotificationAsync";
const CANCEL = "cancelScheduledNotificationAsync";
const LIST = "getAllScheduledNotificationsAsync";

const stored = () => disk.rows("SELECT * FROM Reminder ORDER BY hour");
const switchedOn = () => stored().flatMap((row) => (row.enabled ? row.hour : []));
const ringing = () => [...system.requests.values()].map(({ trigger }) => trigger.hour).sort((a, b) => a - b);
const changes = () => system.log.filter((call) => /^(schedule|cancel)/.test(call));

let OS;
const setPlatform = () =>
  Object.defineProperties(require("react-native").Platform, { OS: { value: OS }, Version: { value: 34 } });

/** A cold start: the scheduler's module is loaded afresh. */
async function relaunch() {
  setPlatform();
  jest.isolateModules(() => {
    setPlatform();
    device.scheduler = require("@/lib/device/scheduler").scheduler;
  });
  system.log = [];
  const diary = await launch();
  await pass(20_000);
  return diary;
}

async function withReminders(...hours) {
  const diary = await relaunch();
  for (const hour of hours) await diary.reminders.add({ hour, minute: 0 });
  await pass();
  system.log = [];
  return diary;
}

async function resume(diary) {
  diary.resume();
  await pass();
}

function plantFirstRelease() {
  disk.reset(require("node:fs").readFileSync(`${__dirname}/../fixtures/v1/diary.db`));
  disk.rows("DELETE FROM Reminder");
  disk.rows("INSERT INTO Reminder VALUES ('a', 8, 0, 1, 'random-8'), ('b', 21, 0, 1, 'random-21')");
  system.status = "granted";
  system.channels.set("reminders", AndroidImportance.DEFAULT);
  for (const { notificationId: identifier, hour } of stored())
    system.requests.set(identifier, {
      identifier,
      content: { title: "One sentence for today?" },
      trigger: { hour, minute: 0, channelId: "reminders" },
    });
}

beforeEach(() => system.reset());

describe.each(["ios", "android"])("on %s", (platform) => {
  beforeEach(() => void (OS = platform));

  it("leaves a correct schedule alone at launch, so a late reminder still comes", async () => {
    await withReminders(11);
    await resume(await relaunch());
    expect([ringing(), changes()]).toEqual([[11], []]);
  });

  it("has one schedule per enabled reminder after six launches, a denial and a grant", async () => {
    let diary = await withReminders(7, 8, 9);
    await diary.reminders.setEnabled(stored()[1].id, false);
    await pass();
    for (let count = 0; count < 6; count++) diary = await relaunch();
    expect(ringing()).toEqual([7, 9]);
    system.status = "denied";
    await resume(diary);
    expect([ringing(), switchedOn()]).toEqual([[], [7, 9]]);
    system.status = "granted";
    await resume(diary);
    expect(ringing()).toEqual([7, 9]);
  });

  it.each([
    ["returning", resume],
    ["a cold start", relaunch],
  ])("schedules afresh in a new zone, on %s", async (_, comeBack) => {
    const diary = await withReminders(11);
    device.zone = "Asia/Tokyo";
    await comeBack(diary);
    expect([ringing(), changes()]).toEqual([[11], [CANCEL, SCHEDULE]]);
  });

  it("reports a tap while running, and the one that launched the app, once each", async () => {
    const opened = jest.fn();
    system.tap();
    await relaunch();
    device.scheduler.onOpen(opened)();
    device.scheduler.onOpen(opened);
    expect(opened).toHaveBeenCalledTimes(1);
    system.tap();
    expect(opened).toHaveBeenCalledTimes(2);
  });

  it("goes on from an unanswered prompt, and still takes its answer", async () => {
    system.answer = new Promise((resolve) => setTimeout(resolve, 100_000, "granted"));
    const diary = await relaunch();
    await Promise.all([diary.finishFirstLaunch({ remind: true }), pass(30_000)]);
    expect([diary.store.getState().settings.onboarded, ringing()]).toEqual([true, []]);
    await pass(50_000);
    expect(ringing()).toEqual([21]);
  });

  it("asks for permission and schedules what an import restored", async () => {
    const diary = await relaunch();
    diary.store.setState({
      reminders: [{ id: "a", hour: 8, minute: 0, enabled: true, notificationId: "old" }],
    });
    diary.events.emit("reload");
    await pass();
    expect([ringing(), stored()[0].notificationId]).toEqual([[8], ...system.requests.keys()]);
  });

  describe.each(["fail", "hang"])("when calls %s", (trouble) => {
    it.each(["getPermissionsAsync", LIST, SCHEDULE])("a launch switches nothing off for %s", async (call) => {
      await withReminders(8, 21);
      system.requests.delete(stored()[0].notificationId);
      system.trouble[call] = trouble;
      const diary = await relaunch();
      expect([ringing(), switchedOn()]).toEqual([[21], [8, 21]]);
      system.trouble = {};
      await resume(diary);
      expect(ringing()).toEqual([8, 21]);
    });

    it.each([LIST, SCHEDULE])("First launch ends with the reminder off for %s", async (call) => {
      const diary = await relaunch();
      system.trouble[call] = trouble;
      await Promise.all([diary.finishFirstLaunch({ remind: true }), pass(6000)]);
      expect([stored().length, switchedOn(), messages()]).toEqual([
        1,
        [],
        ["Couldn't schedule the 21:00 reminder"],
      ]);
    });

    it.each([
      ["setEnabled", false],
      ["retime", { hour: 9, minute: 0 }],
      ["remove", undefined],
    ])("%s is taken back if the reminder can't be cancelled", async (action, value) => {
      const { reminders } = await withReminders(21);
      const before = stored();
      system.trouble[CANCEL] = trouble;
      await Promise.all([reminders[action](before[0].id, value), pass(6000)]);
      expect([stored(), ringing(), messages()]).toEqual([
        before,
        [21],
        ["Couldn't cancel the 21:00 reminder"],
      ]);
    });

    it("Delete all does not wait, and no reminder comes back", async () => {
      const diary = await withReminders(8);
      system.trouble[SCHEDULE] = trouble;
      void diary.reminders.add({ hour: 9, minute: 0 });
      await pass();
      await diary.deleteAll();
      await pass(6000);
      expect(ringing()).toEqual([]);
      expect((await relaunch()).store.getState().reminders).toEqual([]);
    });

    it("release 1.0.0's reminders never ring twice, and are replaced when they can be", async () => {
      plantFirstRelease();
      system.trouble[CANCEL] = trouble;
      await relaunch();
      expect([...system.requests.keys()]).toEqual(["random-8", "random-21"]);
      system.trouble = {};
      await relaunch();
      expect([...system.requests.keys()]).toEqual(["daily-8-0-UTC", "daily-21-0-UTC"]);
    });
  });
});

it.each(["ios", "android"])("on %s, a chosen language rewords each reminder once", async (platform) => {
  OS = platform;
  const diary = await withReminders(11, 21);
  followLanguage(diary.store);
  diary.changeSettings({ language: "de" });
  await pass();
  const title = translated("de", "One sentence for today?");
  expect([...system.requests.values()].map(({ content }) => content.title)).toEqual([title, title]);
  expect([...system.channelNames.values()]).toEqual(OS === "ios" ? [] : [translated("de", "Reminders")]);
  await resume(diary);
  expect([ringing(), changes()]).toEqual([
    [11, 21],
    [SCHEDULE, SCHEDULE],
  ]);
});

describe("only on Android", () => {
  beforeEach(() => void (OS = "android"));

  it("release 1.0.0's reminders move to a channel that shows a banner", async () => {
    plantFirstRelease();
    await relaunch();
    expect([system.channels.get("daily-reminders"), ringing()]).toEqual([AndroidImportance.HIGH, [8, 21]]);
  });

  it("a muted channel counts as a denial", async () => {
    const diary = await withReminders(21);
    system.channels.set("daily-reminders", AndroidImportance.NONE);
    await resume(diary);
    expect([diary.store.getState().permission, switchedOn()]).toEqual(["denied", [21]]);
  });

  it("a launch renews, once, the alarms that a forced stop may have cleared", async () => {
    await withReminders(11, 21);
    await resume(await relaunch());
    expect([ringing(), changes()]).toEqual([[11, 21], [SCHEDULE]]);
  });

  it("the alarm setting opens for this app, and alarms are set again afterwards", async () => {
    const diary = await withReminders(21);
    await device.scheduler.openAlarmSetting();
    expect(startActivityAsync).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM", {
      data: "package:app.onesentencediary",
    });
    await resume(diary);
    expect(changes()).toEqual([SCHEDULE]);
  });
});
