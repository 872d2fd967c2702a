import { fireEvent, screen } from "expo-router/testing-library";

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
