import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useDiary, useDiaryState } from "@/hooks/useDiary";

import { SwitchRow } from "./Rows";

export function OnThisDayRow(): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  return (
    <SwitchRow
      label={t`On this day`}
      detail={t`Show what you wrote in earlier years.`}
      value={useDiaryState((state) => state.settings.showOnThisDay)}
      onChange={(showOnThisDay) => diary.changeSettings({ showOnThisDay })}
    />
  );
}
