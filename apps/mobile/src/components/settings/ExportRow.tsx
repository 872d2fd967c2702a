import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useLastExport } from "@/components/backup/status";
import { useBusy } from "@/hooks/useBusy";
import { useDiary } from "@/hooks/useDiary";

import { ActionRow } from "./Rows";

export function ExportRow(): ReactNode {
  const { t } = useLingui();
  const [busy, exportJson] = useBusy(useDiary().exportJson);
  return (
    <ActionRow
      glyph="export"
      label={t`Export JSON`}
      detail={useLastExport()}
      testID="export-json"
      busy={busy}
      onPress={exportJson}
    />
  );
}
