import type { ReactNode } from "react";

import { useBusy } from "@/hooks/useBusy";
import { useDiary } from "@/hooks/useDiary";

import { ActionRow } from "./Rows";

export function ExportRow(): ReactNode {
  const [busy, exportJson] = useBusy(useDiary().exportJson);
  return (
    <ActionRow glyph="export" label="Export JSON" testID="export-json" busy={busy} onPress={exportJson} />
  );
}
