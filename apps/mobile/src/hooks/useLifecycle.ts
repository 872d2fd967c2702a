import { useEffect } from "react";
import { AppState } from "react-native";

import { useDevice, useDiary } from "./useDiary";

const MINUTE_MS = 60_000;

/** Saves and backs up on leaving the app, catches up on returning, and watches for midnight. */
export function useLifecycle(): void {
  const diary = useDiary();
  const { exportFiles } = useDevice();

  useEffect(() => exportFiles.clearPicked(), [exportFiles]);

  useEffect(() => {
    diary.resume();
    let wasAway = AppState.currentState === "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") diary.suspend();
      else if (state !== "active") diary.flush();
      else if (wasAway) diary.resume();
      // iOS is only "inactive" under Control Centre or Face ID. The diarist has not left, so the date must not turn.
      if (state !== "inactive") wasAway = state === "background";
    });
    return () => subscription.remove();
  }, [diary]);

  useEffect(() => {
    // Midnight falls on a whole minute in every zone, and a short timer also survives a changed clock.
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextMinute = (): void => {
      timer = setTimeout(
        () => {
          diary.readClock();
          awaitNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    awaitNextMinute();
    return () => clearTimeout(timer);
  }, [diary]);
}
