import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { NoticeLine } from "@/components/ui/NoticeLine";
import { useBusy } from "@/hooks/useBusy";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { isExportDue } from "@/lib/backup/export";

/** Today's line about keeping a copy, or false while it has nothing to say. */
export function useBackupNotice(): ReactNode {
  return useDiaryState(isExportDue) && <ExportOffer />;
}

function ExportOffer(): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const [busy, exportJson] = useBusy(diary.exportJson);
  return (
    <NoticeLine
      actions={
        <>
          <LinkButton strong label={busy ? t`Exporting…` : t`Export`} disabled={busy} onPress={exportJson} />
          <LinkButton label={t`Not now`} onPress={diary.dismissExportOffer} />
        </>
      }
    >
      <AppText testID="export-offer" face="small" tone="quiet">{t`Keep a copy of your diary?`}</AppText>
    </NoticeLine>
  );
}
