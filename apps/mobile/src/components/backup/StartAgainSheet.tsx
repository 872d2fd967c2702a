import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useBusy } from "@/hooks/useBusy";
import { useDiary } from "@/hooks/useDiary";

export function StartAgainSheet({
  isExported,
  onClosed,
}: {
  isExported: boolean;
  onClosed: () => void;
}): ReactNode {
  const diary = useDiary();
  const [busy, startAgain] = useBusy(() => diary.startAgain().then(onClosed));
  return (
    <ConfirmationSheet
      title={isExported ? "Start again?" : "Start again without an export?"}
      onClosed={onClosed}
      controls={<TextButton label="Start a new diary" disabled={busy} onPress={startAgain} />}
    >
      <AppText tone="quiet">
        {isExported
          ? "Check that your export was saved: only it can bring your days back."
          : "Only an export can bring your days back."}{" "}
        The damaged file is set aside on this device until you delete all data.
      </AppText>
    </ConfirmationSheet>
  );
}
