import type { ReactNode } from "react";

import { useDiary, useDiaryState } from "@/hooks/useDiary";

import { SwitchRow } from "./Rows";

export function OnThisDayRow(): ReactNode {
  const diary = useDiary();
  return (
    <SwitchRow
      label="On this day"
      detail="Show what you wrote in earlier years."
      value={useDiaryState((state) => state.settings.showOnThisDay)}
      onChange={(showOnThisDay) => diary.changeSettings({ showOnThisDay })}
    />
  );
}
