import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { useDiary } from "@/hooks/useDiary";

import { RescuePage } from "./RescuePage";

/** Long enough for the first screen to have read what it needs. */
const CHECK_AFTER_MS = 1000;

/** Shows the rescue in place of the app once the diary has a problem, so that no lost day passes for a blank one. */
export function RescueGate({ children }: { children: ReactNode }): ReactNode {
  const { rescue } = useDiary();
  const problem = useStore(rescue.problem);

  useEffect(() => {
    const timer = setTimeout(() => void rescue.lookForDamage(), CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [rescue]);

  return problem ? <RescuePage problem={problem} /> : children;
}
