import type { ReactNode } from "react";

import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";

import { Group } from "./Group";
import { SwitchRow } from "./Rows";

export function LockGroup(): ReactNode {
  const { screenLock } = useDevice();
  const { lock } = useDiary();
  const isEnabled = useDiaryState(lock.isEnabled);
  if (!screenLock) return null;
  return (
    <Group title="Lock" note="It hides the screen, and doesn't encrypt the diary.">
      <SwitchRow
        label="Lock the diary"
        detail="Use face, fingerprint or passcode."
        value={isEnabled}
        onChange={(value) => void lock.setEnabled(value)}
      />
    </Group>
  );
}
