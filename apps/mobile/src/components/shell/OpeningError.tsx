import type { ReactNode } from "react";

import { useDevice } from "@/hooks/useDiary";
import { type OpeningFault, openingFault } from "@/lib/state/opening-fault";

import { ErrorPage } from "./ErrorPage";

const FAULTS: Record<OpeningFault, { title: string; advice: string }> = {
  newer: {
    title: "This diary is from a newer version",
    advice: "Update the app to open it. Nothing has been changed.",
  },
  "in-use": {
    title: "Your diary is open in another tab",
    advice: "Close the other tab, then try again.",
  },
  full: {
    title: "Storage is full",
    advice: "Free some space on this device, then try again.",
  },
  unreadable: {
    title: "Your diary couldn't be opened",
    advice: "Nothing has been changed. The database reported:",
  },
};

/** Retrying restarts the app, because the browser's database worker does not recover from a failed start. */
export function OpeningError({ error }: { error: unknown }): ReactNode {
  const fault = openingFault(error);
  const { title, advice } = FAULTS[fault];
  const detail = fault === "unreadable" ? `${advice} ${String(error).replace(/^(Error: )+/, "")}` : advice;
  return <ErrorPage title={title} detail={detail} onAction={useDevice().restart} />;
}
