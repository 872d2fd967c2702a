import { useEffect } from "react";
import { AppState, Keyboard } from "react-native";
import { useStore } from "zustand";

import { logFailure } from "@/lib/log";

import { useDevice, useDiary, useDiaryState } from "./useDiary";

/** Tells the lock when the app leaves and returns, and keeps the app switcher covered while it is on. */
export function useLockLifecycle(): void {
  const { screenLock } = useDevice();
  const { lock } = useDiary();
  const isEnabled = useDiaryState(lock.isEnabled);
  const isLocked = useStore(lock.store, (state) => state.isLocked);

  useEffect(() => {
    lock.followAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", lock.followAppState);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => lock.addRoot(), [lock]);

  useEffect(() => {
    screenLock?.coverAppSwitcher(isEnabled).catch((error) => logFailure("Covering the app switcher", error));
  }, [screenLock, isEnabled]);

  // Its suggestions show the last word.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
}
