import { useCallback, useState } from "react";

import { useLeave } from "./useLeave";

interface SheetState<Subject> {
  subject: Subject | null;
  open: (subject: Subject) => void;
  close: () => void;
}

/** What a screen's sheet is open for. It closes when the screen is left, as by a tapped reminder. */
export function useSheet<Subject>(): SheetState<Subject> {
  const [subject, open] = useState<Subject | null>(null);
  const close = useCallback(() => open(null), []);
  useLeave(close);
  return { subject, open, close };
}
