import { act, fireEvent, screen } from "expo-router/testing-library";

import { runtime } from "@/providers/runtime";

import { TODAY } from "./diary";
import { disk, nativeModule } from "./disk";
import { field, mountRoot, start, wait } from "./screen";

it("opens the diary once when the root is mounted twice, and goes on saving", async () => {
  const open = jest.spyOn(nativeModule.NativeDatabase.prototype, "initAsync");
  await start([]);
  fireEvent.changeText(field(), "Larger. Text");
  screen.unmount();
  await mountRoot();
  expect(field().props.value).toBe("Larger. Text");

  fireEvent.changeText(field(), "Larger text");
  await wait(700);
  expect([open.mock.calls.length, disk.sentences()]).toEqual([1, { [TODAY]: "Larger text" }]);
});

it("leaves a diary with a lock uncovered when the old root goes after the new one has come", async () => {
  await start([]);
  await act(async () => (await runtime.diary).lock.setEnabled(true));
  const dropOldRoot = screen.unmount;
  await mountRoot();
  dropOldRoot();
  await wait();
  expect(field()).toBeVisible();
});
