import { launch, messages, pass } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { isPermissionMissing } from "./reminders";

const stored = () => disk.rows("SELECT * FROM Reminder ORDER BY hour, minute");

async function withReminders(...hours) {
  const diary = await launch([]);
  await Promise.all(hours.map((hour) => diary.reminders.add({ hour, minute: 7 })));
  await pass();
  return diary;
}

it("schedules, retimes, switches off and deletes, storing the schedule's id", async () => {
  const { reminders } = await withReminders(21, 8);
  expect(
    stored()
      .map((row) => row.notificationId)
      .sort(),
  ).toEqual(device.scheduler.scheduled.map(({ id }) => id).sort());
  const [morning, evening] = stored();

  await reminders.retime(morning.id, { hour: 9, minute: 59 });
  await reminders.setEnabled(evening.id, false);
  expect(device.scheduler.times()).toEqual([[9, 59]]);
  await reminders.remove(morning.id);
  await pass();
  expect([device.scheduler.times(), stored()]).toEqual([
    [],
    [{ ...evening, enabled: 0, notificationId: null }],
  ]);
});

it("refuses a duplicate time, even when its twin is off", async () => {
  const { reminders } = await withReminders(8, 21);
  const [morning, evening] = stored();
  await reminders.setEnabled(evening.id, false);
  await reminders.add({ hour: 21, minute: 7 });
  await reminders.retime(morning.id, { hour: 21, minute: 7 });
  await pass();
  expect([stored().length, device.scheduler.times()]).toEqual([2, [[8, 7]]]);
  expect(messages()).toEqual(["You already have a reminder at 21:07"]);
});

it("refuses a sixth", async () => {
  await withReminders(1, 2, 3, 4, 5, 6);
  expect([stored().length, messages()]).toEqual([5, ["You can have up to 5 reminders"]]);
});

it("leaves a reminder off when scheduling fails", async () => {
  device.scheduler.broken = true;
  await withReminders(21);
  expect(stored()).toMatchObject([{ enabled: 0, notificationId: null }]);
  expect(messages()).toEqual(["Couldn't schedule the 21:07 reminder"]);
});

it("keeps the first-launch reminder on when permission is then denied", async () => {
  device.scheduler.answer = "denied";
  const diary = await launch();
  await diary.finishFirstLaunch({ remind: true });
  await pass();
  expect(stored()).toMatchObject([{ hour: 21, minute: 0, enabled: 1, notificationId: null }]);
  expect([device.scheduler.scheduled, isPermissionMissing(diary.store.getState())]).toEqual([[], true]);
});

it("has one schedule per enabled reminder after six launches, a denial and a grant", async () => {
  let diary = await withReminders(7, 8, 9);
  await diary.reminders.setEnabled(stored()[1].id, false);
  await pass();
  for (let count = 0; count < 6; count++) diary = await launch();
  expect(device.scheduler.scheduled).toHaveLength(2);

  for (const [permission, times] of [
    ["denied", []],
    [
      "granted",
      [
        [7, 7],
        [9, 7],
      ],
    ],
  ]) {
    device.scheduler.permission = permission;
    diary.resume();
    await pass();
    expect(device.scheduler.times()).toEqual(times);
    expect(stored().map((row) => row.enabled)).toEqual([1, 0, 1]);
  }
});

it("leaves the schedule alone on writing and on returning, and rebuilds it in a new zone", async () => {
  await withReminders(21);
  const diary = await launch();
  const before = [...device.scheduler.scheduled];
  diary.sentences.replace("2027-01-06", "Written");
  diary.resume();
  await pass();
  expect(device.scheduler.scheduled).toEqual(before);

  device.zone = "Asia/Tokyo";
  diary.resume();
  await pass();
  expect(device.scheduler.times()).toEqual([[21, 7]]);
  expect(device.scheduler.scheduled).not.toEqual(before);
});
