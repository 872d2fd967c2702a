import { randomUUID } from "node:crypto";

import type { Device } from "@/lib/device/types";

import { MemoryFolders } from "./memory-folders";
import { createScheduler, type MemoryScheduler } from "./memory-scheduler";
import { MemoryScreenLock } from "./memory-screen-lock";

interface TestDevice extends Device {
  zone: string;
  scheduler: MemoryScheduler;
  screenLock: MemoryScreenLock;
  folders: MemoryFolders;
}

export const device = {} as TestDevice;

export function resetDevice() {
  Object.assign(device, {
    zone: "UTC",
    appVersion: "1.0.0",
    timeZone: () => device.zone,
    region: () => ({ languageTag: "en-US", country: "US", uses24HourClock: true, weekStart: 0 }),
    newId: randomUUID,
    restart: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    overrideScheme: jest.fn(),
    paintWindow: jest.fn(),
    hideSplash: jest.fn(),
    haptics: { pressed: jest.fn(), lifted: jest.fn(), ticked: jest.fn(), dayWritten: jest.fn() },
    scheduler: createScheduler(),
    screenLock: new MemoryScreenLock(),
    pickFile: jest.fn(async () => null),
    exportFiles: {
      share: jest.fn(async () => {}),
      shareBook: jest.fn(async () => {}),
      clear: jest.fn(),
      clearPicked: jest.fn(),
      closeShareSheet: jest.fn(),
    },
    folders: new MemoryFolders(),
  } satisfies TestDevice);
}
