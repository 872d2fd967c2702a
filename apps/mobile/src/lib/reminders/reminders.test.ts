import fc from "fast-check";

import { launch, messages, pass, undo } from "../../../test/diary";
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

it("switches a reminder on when it is given a new time", async () => {
  const { reminders } = await withReminders(21);
  const [{ id }] = stored();
  await reminders.setEnabled(id, false);
  await reminders.retime(id, { hour: 22, minute: 0 });
  await pass();
  expect([stored()[0].enabled, device.scheduler.times()]).toEqual([1, [[22, 0]]]);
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

it("brings a deleted reminder back with Undo, unless its time has been taken", async () => {
  const { reminders } = await withReminders(8);
  const before = stored();
  await reminders.remove(before[0].id);
  expect([messages(), device.scheduler.times()]).toEqual([["Deleted the 08:07 reminder"], []]);
  await undo("Deleted the 08:07 reminder");
  expect([stored(), device.scheduler.times()]).toEqual([before, [[8, 7]]]);

  await reminders.remove(before[0].id);
  await reminders.add({ hour: 8, minute: 7 });
  await undo("Deleted the 08:07 reminder");
  expect([stored().length, messages().at(-1)]).toEqual([1, "You already have a reminder at 08:07"]);
});

it.each([
  [true, 1, [[21, 0]]],
  [false, 0, []],
])("after quitting at the first prompt, remind: %s leaves %i", async (remind, count, times) => {
  const prompt = jest.spyOn(device.scheduler, "requestPermission").mockReturnValueOnce(new Promise(() => {}));
  void (await launch()).finishFirstLaunch({ remind: true });
  await pass(2000);
  jest.clearAllTimers();

  const diary = await launch();
  expect(diary.store.getState().settings.onboarded).toBe(false);
  await diary.finishFirstLaunch({ remind });
  await pass();
  expect([stored().length, device.scheduler.times(), messages()]).toEqual([count, times, []]);
  expect(prompt).toHaveBeenCalledTimes(1 + count);
});

it("ends with the schedule that Settings shows, however changes overlap", async () => {
  const change = fc.tuple(fc.nat(5), fc.nat(4), fc.nat(3), fc.nat(30));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 12 }), async (changes) => {
      const { reminders, store } = await withReminders(0, 1);
      for (const [kind, index, hour, ticks] of changes) {
        const rows = store.getState().reminders;
        const id = rows[index % rows.length]?.id;
        const time = { hour, minute: 7 };
        if (kind < 2) void reminders.setEnabled(id, kind === 1);
        else if (kind === 2) void reminders.add(time);
        else if (kind === 3) void reminders.retime(id, time);
        else void (kind === 4 ? reminders.remove(id) : reminders.reconcile());
        for (let tick = 0; tick < ticks; tick++) await null;
      }
      await pass();
      const enabled = stored().filter((row) => row.enabled);
      expect(device.scheduler.times().sort()).toEqual(enabled.map((row) => [row.hour, row.minute]));
    }),
    { seed: 9, numRuns: 60 },
  );
});
