import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";

import { usePalette } from "@/theme";

import { fromPickerDate, PICKER_ZONE, type TimeInputProps, toPickerDate } from "./time-prompt";

export function TimeInput({ initial, onChange }: TimeInputProps): ReactNode {
  const palette = usePalette();
  const [date, setDate] = useState(() => toPickerDate(initial));
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={PICKER_ZONE}
      themeVariant={palette.scheme}
      textColor={palette.ink}
      value={date}
      onValueChange={(_, picked) => {
        setDate(picked);
        onChange(fromPickerDate(picked));
      }}
      style={{ alignSelf: "center" }}
    />
  );
}
