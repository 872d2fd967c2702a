import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { CORNER, FACES, SPACE, usePalette } from "@/theme";

import { fromPickerDate, type TimeInputProps, toPickerDate } from "./time-prompt";

export function TimeInput({ initial, onChange }: TimeInputProps): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const { fontFamily, fontSize } = FACES.sentence.style;
  return (
    <input
      type="time"
      aria-label={t({ message: "Time", comment: "The time of day of a reminder" })}
      defaultValue={toPickerDate(initial).toISOString().slice(11, 16)}
      onChange={({ currentTarget: { valueAsDate } }) => onChange(valueAsDate && fromPickerDate(valueAsDate))}
      style={{
        fontFamily,
        fontSize,
        padding: SPACE.md,
        border: `1px solid ${palette.levels[1]}`,
        borderRadius: CORNER.control,
        background: palette.card,
        color: palette.ink,
      }}
    />
  );
}
