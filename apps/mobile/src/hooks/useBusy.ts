import { useState } from "react";

/** Tells whether a slow action is under way, so that its control can show that and take no second tap. */
export function useBusy(action: () => Promise<unknown>): [busy: boolean, start: () => void] {
  const [busy, setBusy] = useState(false);
  return [
    busy,
    () => {
      setBusy(true);
      void action().finally(() => setBusy(false));
    },
  ];
}
