import type { ClockTime } from "@diary/core";
import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";

import { fromPickerDate, PICKER_ZONE, type TimePromptProps, toPickerDate } from "./time-prompt";

/** Android's picker is a dialog of its own, and follows the phone's 12 or 24 hour setting. */
export function TimePrompt({ initial, onPick, onClosed }: TimePromptProps): ReactNode {
  const [attempt, setAttempt] = useState({ number: 0, time: initial });

  // The dialog closes itself on OK, so a refused time opens a new one.
  function pick(time: ClockTime): boolean {
    const isAccepted = onPick(time);
    if (!isAccepted) setAttempt({ number: attempt.number + 1, time });
    return isAccepted;
  }

  return <TimeDialog key={attempt.number} initial={attempt.time} onPick={pick} onClosed={onClosed} />;
}

function TimeDialog({ initial, onPick, onClosed }: TimePromptProps): ReactNode {
  // Built once, as the picker opens its dialog again whenever a prop changes.
  const [picker] = useState(() => (
    <DateTimePicker
      mode="time"
      timeZoneName={PICKER_ZONE}
      value={toPickerDate(initial)}
      onValueChange={(_, date) => onPick(fromPickerDate(date))}
      onDismiss={onClosed}
      onError={onClosed}
    />
  ));
  return picker;
}
