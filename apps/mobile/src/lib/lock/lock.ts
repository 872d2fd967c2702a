import type { AppStateStatus } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Authentication, LockReason } from "@/lib/device/screen-lock/types";
import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import { changeSettings } from "@/lib/diary/settings";
import type { DiaryState } from "@/lib/diary/store";
import { toast } from "@/lib/diary/toasts";

const GRACE_MS = 60_000;

interface LockState {
  isLocked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  isAway: boolean;
  /** The last prompt ended in a refusal or an error. */
  hasFailed: boolean;
}

export interface DiaryLock {
  store: StoreApi<LockState>;
  isEnabled(state: DiaryState): boolean;
  followAppState(state: AppStateStatus): void;
  /**
   * Counts a mounted root until the returned function is called. Android can drop the root and keep the diary,
   * which is like leaving, or mount a new root before it drops the old one, which is not.
   */
  addRoot(): () => void;
  unlock(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
}

/** Starts the minute of grace, and returns the test of whether it is over. */
function startGrace(): () => boolean {
  // The wall clock can be set back, and the steady one stops while the phone sleeps.
  const [wall, steady] = [Date.now(), performance.now()];
  return () => Math.max(Math.abs(Date.now() - wall), performance.now() - steady) >= GRACE_MS;
}

export function createLock(context: ActionContext): DiaryLock {
  const { screenLock } = context.device;
  const isEnabled = (state = context.store.getState()): boolean => screenLock !== null && state.settings.lock;
  const store = createStore<LockState>(() => ({ isLocked: isEnabled(), isAway: false, hasFailed: false }));

  let isGraceOver: (() => boolean) | null = null;
  // The prompt itself takes the app away and back, so only a launch or a long absence may bring one unasked.
  let isPromptDue = isEnabled();
  let isPrompting = false;
  let roots = 0;

  async function authenticate(reason: LockReason): Promise<Authentication> {
    isPrompting = true;
    store.setState({ hasFailed: false });
    const result = await screenLock
      ?.authenticate(reason)
      .catch((error) => logFailure("Authenticating", error));
    isPrompting = false;
    const opens = result === "passed" || result === "no-passcode";
    // Android's passcode screen can answer before the app is back in front. The time spent there is no absence.
    if (opens || store.getState().isLocked) isGraceOver &&= startGrace();
    if (opens) store.setState({ isLocked: false });
    if (result === "no-passcode") {
      if (isEnabled()) changeSettings(context, { lock: false });
      toast({ code: "no-passcode" });
    }
    return result ?? "failed";
  }

  async function unlock(): Promise<void> {
    store.setState({ hasFailed: (await authenticate("unlock")) === "failed" });
  }

  function followAppState(state: AppStateStatus): void {
    if (state === "background") isGraceOver ??= startGrace();
    if (state === "background" || state === "inactive") return store.setState({ isAway: true });

    const mustAsk = isEnabled() && (isPromptDue || Boolean(isGraceOver?.()));
    isPromptDue = false;
    isGraceOver = null;
    store.setState(({ isLocked }) => ({ isAway: false, isLocked: isLocked || mustAsk }));
    if (mustAsk && !isPrompting) void unlock();
  }

  return {
    store,
    isEnabled,
    unlock,
    followAppState,

    addRoot() {
      roots++;
      return () => {
        if (--roots === 0) followAppState("background");
      };
    },

    async setEnabled(lock) {
      const result = await authenticate(lock ? "turn-on" : "turn-off");
      if (result === "passed") changeSettings(context, { lock });
      if (result === "failed") toast({ code: "not-confirmed" });
    },
  };
}
