import type { ReactNode } from "react";

import { useDevice } from "@/hooks/useDiary";
import { type OpenFailure, openFailureOf } from "@/lib/diary/open-failure";

import { ErrorPage } from "./ErrorPage";

const FAILURES: Record<OpenFailure, { title: string; advice: string }> = {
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
  const failure = openFailureOf(error);
  const { title, advice } = FAILURES[failure];
  const detail = failure === "unreadable" ? `${advice} ${String(error).replace(/^(Error: )+/, "")}` : advice;
  return <ErrorPage title={title} detail={detail} onAction={useDevice().restart} />;
}
