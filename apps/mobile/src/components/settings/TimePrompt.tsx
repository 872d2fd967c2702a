import type { ClockTime } from "@diary/core";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Sheet } from "@/components/ui/Sheet";

import type { TimePromptProps } from "./time-prompt";
import { TimeInput } from "./TimeInput";

export function TimePrompt({ initial, onPick, onClosed }: TimePromptProps): ReactNode {
  const [time, setTime] = useState<ClockTime | null>(initial);
  return (
    <Sheet label="Reminder time" dragByHandleOnly onClosed={onClosed}>
      <AppText face="eyebrow" role="heading">
        Reminder time
      </AppText>
      <TimeInput initial={initial} onChange={setTime} />
      <TextButton label="Set reminder" disabled={!time} onPress={() => time && onPick(time)} />
    </Sheet>
  );
}
