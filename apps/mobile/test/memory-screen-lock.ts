import type { Authentication, ScreenLock } from "@/lib/device/screen-lock/types";

/** The in-memory `ScreenLock`. */
export class MemoryScreenLock implements ScreenLock {
  /** How the system's prompt ends. A promise holds it open. */
  answer: Authentication | Promise<Authentication> = "passed";
  prompts: string[] = [];
  isAppSwitcherCovered = false;

  async authenticate(reason: string) {
    this.prompts.push(reason);
    return this.answer;
  }

  async coverAppSwitcher(isCovered: boolean) {
    this.isAppSwitcherCovered = isCovered;
  }
}
