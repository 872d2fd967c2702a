import { useLingui } from "@lingui/react/macro";

import type { Words } from "./tally";

/** Translates a message, and leaves the file's own words as they are. */
export function useWords(): (words: Words) => string {
  const { t } = useLingui();
  return (words) => (typeof words === "string" ? words : t(words));
}
