import { type ClockTime, MOST_REMINDERS, type Reminder } from "@diary/core";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import { logFailure } from "@/lib/log";
import { freeTime, isPermissionMissing } from "@/lib/reminders/reminders";
import { toast } from "@/lib/diary/toasts";

import { Group } from "./Group";
import { ReminderRow } from "./ReminderRow";
import { ActionRow, TextRow } from "./Rows";
import { TimePrompt } from "./TimePrompt";

function complain(error: unknown): void {
  logFailure("Opening the system settings", error);
  toast({ code: "system-settings-failed" });
}

export function ReminderGroup(): ReactNode {
  const diary = useDiary();
  const { scheduler, openSystemSettings } = useDevice();
  const reminders = useDiaryState((state) => state.reminders);
  const blocked = useDiaryState(isPermissionMissing) && scheduler.canRing;
  const { openAlarmSetting } = scheduler;
  const prompt = useSheet<Reminder | "new">();
  const { subject } = prompt;

  function pick(time: ClockTime): void {
    prompt.close();
    if (subject)
      void (subject === "new" ? diary.reminders.add(time) : diary.reminders.retime(subject.id, time));
  }

  return (
    <Group title="Reminders" note={scheduler.canRing ? undefined : "Reminders ring only in the phone app."}>
      {blocked && (
        <TextRow>
          <AppText>Notifications are off for this app, so reminders won't ring.</AppText>
          <TextButton
            label="Open system settings"
            onPress={() => void openSystemSettings().catch(complain)}
          />
        </TextRow>
      )}
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} onRetime={() => prompt.open(reminder)} />
      ))}
      {reminders.length < MOST_REMINDERS ? (
        <ActionRow glyph="plus" label="Add a reminder" onPress={() => prompt.open("new")} />
      ) : (
        <TextRow>
          <AppText face="small" tone="quiet">{`You can have up to ${MOST_REMINDERS} reminders.`}</AppText>
        </TextRow>
      )}
      {openAlarmSetting && reminders.some((each) => each.notificationId) && (
        <ActionRow
          glyph="clock"
          label="Reminders arriving late?"
          detail="Allow alarms to ring on time."
          onPress={() => void openAlarmSetting().then(diary.reminders.reconcile, complain)}
        />
      )}
      {subject && (
        <TimePrompt
          initial={subject === "new" ? freeTime(reminders) : subject}
          onPick={pick}
          onClosed={prompt.close}
        />
      )}
    </Group>
  );
}
