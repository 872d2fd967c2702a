import { createContext, useContext } from "react";

export const LockedContext = createContext(false);

/** Whether this lies under the lock screen, where it must not speak, take a key or act. */
export function useIsLocked(): boolean {
  return useContext(LockedContext);
}
