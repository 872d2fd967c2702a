import { randomUUID } from "node:crypto";

import { createScheduler } from "./memory-scheduler";

export const device = {};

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
    exportFiles: { share: jest.fn(async () => {}), clear: jest.fn() },
  });
}
