import { dateInZone } from "@diary/core";
import type { ReactNode } from "react";

import { useBusy } from "@/hooks/useBusy";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";

import { ActionRow } from "./Rows";

export function ExportRow(): ReactNode {
  const device = useDevice();
  const labels = useLabels();
  const [busy, exportJson] = useBusy(useDiary().exportJson);
  const today = useDiaryState((state) => state.today);
  const lastAt = useDiaryState((state) => state.settings.lastExportAt);
  const last = lastAt
    ? `Last made on ${labels.date(dateInZone(Date.parse(lastAt), device.timeZone()), today)}.`
    : "None made yet.";

  return (
    <ActionRow
      glyph="export"
      label="Export JSON"
      detail={`An export is your only backup. ${last}`}
      testID="export-json"
      busy={busy}
      onPress={exportJson}
    />
  );
}
