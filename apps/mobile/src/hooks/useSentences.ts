import type { ByDate, DiaryDate } from "@diary/core";
import { useEffect, useState } from "react";

import { useDiary, useDiaryState } from "./useDiary";

/** The stored sentences of dates that lie far apart, without loading their months. */
export function useSentences(dates: readonly DiaryDate[]): ByDate<string> {
  const { events, lookups } = useDiary();
  const recalled = useDiaryState((state) => state.recalled);
  const [sentences, setSentences] = useState<ByDate<string>>({});
  // As text, so that an equal list reads nothing.
  const wanted = dates.join();

  useEffect(() => {
    if (wanted === "") return;
    // Reads finish in order, so the last one stands.
    const read = (): void => void lookups.sentencesOn(wanted.split(",")).then(setSentences);
    read();
    const listeners = [
      events.on("reload", read),
      events.on("commit", ({ date }) => wanted.includes(date) && read()),
    ];
    return () => listeners.forEach((stop) => stop());
  }, [events, lookups, wanted]);

  return { ...recalled, ...sentences };
}
