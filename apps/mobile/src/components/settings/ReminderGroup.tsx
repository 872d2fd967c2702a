import { type ClockTime, MOST_REMINDERS, type Reminder } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import { toast } from "@/lib/diary/toasts";
import { logFailure } from "@/lib/log";
import { freeTime, isPermissionMissing, isTimeTaken } from "@/lib/reminders/reminders";

import { Group } from "./Group";
import { ReminderRow } from "./ReminderRow";
import { ActionRow, TextRow } from "./Rows";
import { TimePrompt } from "./TimePrompt";

function complain(error: unknown): void {
  logFailure("Opening the system settings", error);
  toast({ code: "system-settings-failed" });
}

export function ReminderGroup(): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const { scheduler, openSystemSettings } = useDevice();
  const reminders = useDiaryState((state) => state.reminders);
  const blocked = useDiaryState(isPermissionMissing) && scheduler.canRing;
  const { openAlarmSetting } = scheduler;
  const prompt = useSheet<Reminder | "new">();
  const { subject } = prompt;

  function pick(time: ClockTime): boolean {
    const id = subject === "new" ? undefined : subject?.id;
    const isFree = !isTimeTaken(reminders, time, id);
    // These refuse a time that is taken, with a toast.
    void (id ? diary.reminders.retime(id, time) : diary.reminders.add(time));
    if (isFree) prompt.close();
    return isFree;
  }

  return (
    <Group
      title={t`Reminders`}
      note={scheduler.canRing ? undefined : t`Reminders ring only in the phone app.`}
    >
      {blocked && (
        <TextRow>
          <AppText>{t`Notifications are off for this app, so reminders won't ring.`}</AppText>
          <TextButton
            label={t`Open system settings`}
            onPress={() => void openSystemSettings().catch(complain)}
          />
        </TextRow>
      )}
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} onRetime={() => prompt.open(reminder)} />
      ))}
      {reminders.length < MOST_REMINDERS ? (
        <ActionRow
          glyph="plus"
          testID="reminder-add"
          label={t`Add a reminder`}
          onPress={() => prompt.open("new")}
        />
      ) : (
        <TextRow>
          <AppText
            face="small"
            tone="quiet"
          >{t`You can have up to ${plural(MOST_REMINDERS, { one: "# reminder", other: "# reminders" })}.`}</AppText>
        </TextRow>
      )}
      {openAlarmSetting && reminders.some((each) => each.notificationId) && (
        <ActionRow
          glyph="clock"
          label={t`Reminders arriving late?`}
          detail={t`Allow alarms to ring on time.`}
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
