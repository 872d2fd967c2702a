import { useEffect } from "react";
import { createStore, useStore } from "zustand";

const openSheets = createStore(() => 0);

/** Every sheet calls this. */
export function useCountAsOpenSheet(): void {
  useEffect(() => {
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, []);
}

export function useIsUnderSheet(): boolean {
  return useStore(openSheets, (count) => count > 0);
}
