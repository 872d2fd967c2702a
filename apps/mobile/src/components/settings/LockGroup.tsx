import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";

import { Group } from "./Group";
import { SwitchRow } from "./Rows";

export function LockGroup(): ReactNode {
  const { t } = useLingui();
  const { screenLock } = useDevice();
  const { lock } = useDiary();
  const isEnabled = useDiaryState(lock.isEnabled);
  if (!screenLock) return null;
  return (
    <Group
      title={t({ message: "Lock", comment: "A noun: the heading over the screen lock" })}
      note={t`It hides the screen, and doesn't encrypt the diary.`}
    >
      <SwitchRow
        label={t`Lock the diary`}
        detail={t`Use face, fingerprint or passcode.`}
        value={isEnabled}
        onChange={(value) => void lock.setEnabled(value)}
      />
    </Group>
  );
}
