export type Authentication = "passed" | "failed" | "cancelled" | "no-passcode";

export type LockReason = "unlock" | "turn-on" | "turn-off";

export interface ScreenLock {
  /** Shows the phone's own face, fingerprint or passcode prompt. */
  authenticate(reason: LockReason): Promise<Authentication>;
  /** Applies to the present window, so call it again when Android has made a new one. */
  coverAppSwitcher(isCovered: boolean): Promise<void>;
}
