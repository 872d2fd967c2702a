import type { ClockTime } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Sheet } from "@/components/ui/Sheet";

import type { TimePromptProps } from "./time-prompt";
import { TimeInput } from "./TimeInput";

export function TimePrompt({ initial, onPick, onClosed }: TimePromptProps): ReactNode {
  const { t } = useLingui();
  const [time, setTime] = useState<ClockTime | null>(initial);
  const [refused, setRefused] = useState<ClockTime>();
  // The sheet covers the toast that says so.
  const refusal = time === refused ? t`That time has a reminder. Pick another.` : "";
  return (
    <Sheet label={t`Reminder time`} dragByHandleOnly onClosed={onClosed}>
      <AppText face="eyebrow" role="heading">
        {t`Reminder time`}
      </AppText>
      <TimeInput initial={initial} onChange={setTime} />
      <LiveRegion role="alert" spoken={refusal}>
        {refusal !== "" && <AppText face="small">{refusal}</AppText>}
      </LiveRegion>
      <TextButton
        label={t`Set reminder`}
        testID="reminder-set"
        disabled={!time}
        onPress={() => time && !onPick(time) && setRefused(time)}
      />
    </Sheet>
  );
}
