import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useDiary } from "@/hooks/useDiary";

import { RepairOutcome } from "./RepairOutcome";
import { RepairPage } from "./RepairPage";

/** Shows the Repair page in place of the app once the diary has a problem, so that no lost day passes for a blank one. */
export function RepairGate({ children }: { children: ReactNode }): ReactNode {
  const { problem, report } = useStore(useDiary().repair.store);
  if (problem) return <RepairPage problem={problem} />;
  return (
    <>
      {children}
      {report && <RepairOutcome report={report} />}
    </>
  );
}
