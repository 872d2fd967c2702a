import { type ReactNode, useState } from "react";

import { TextButton } from "@/components/ui/Buttons";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import type { ClockTime } from "@/lib/data";

import type { TimePromptProps } from "./time-prompt";
import { TimeInput } from "./TimeInput";

export function TimePrompt({ initial, onPick, onClosed }: TimePromptProps): ReactNode {
  const [time, setTime] = useState<ClockTime | null>(initial);
  return (
    <Sheet label="Reminder time" dragByHandleOnly onClosed={onClosed}>
      <Words face="eyebrow" role="heading">
        Reminder time
      </Words>
      <TimeInput initial={initial} onChange={setTime} />
      <TextButton label="Set reminder" disabled={!time} onPress={() => time && onPick(time)} />
    </Sheet>
  );
}
