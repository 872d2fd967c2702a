import type { ClockTime } from "@diary/core";

export interface TimePromptProps {
  initial: ClockTime;
  /** Returns false for a time that is refused, and the prompt then stays. */
  onPick: (time: ClockTime) => boolean;
  onClosed: () => void;
}

export interface TimeInputProps {
  initial: ClockTime;
  /** Null while the time is incomplete. */
  onChange: (time: ClockTime | null) => void;
}

/** The pickers speak in dates. They run in UTC, where no hour is skipped and no stale zone can shift one. */
export const PICKER_ZONE = "UTC";

export const toPickerDate = ({ hour, minute }: ClockTime): Date =>
  new Date(Date.UTC(2001, 0, 1, hour, minute));

export const fromPickerDate = (date: Date): ClockTime => ({
  hour: date.getUTCHours(),
  minute: date.getUTCMinutes(),
});
