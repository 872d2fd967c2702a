import type { DiaryDate } from "@diary/core";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { useStoredDay } from "@/hooks/useDay";
import { useGoTo } from "@/hooks/useGoTo";

/** A future date. It can hold a sentence that was written further east. */
export function LockedDay({ date }: { date: DiaryDate }): ReactNode {
  const sentence = useStoredDay(date)?.sentence;
  return (
    <>
      {sentence && <AppText face="sentence">{sentence}</AppText>}
      <Notice
        title="This day hasn't come yet"
        detail="You can write here when it does."
        action="Go to Today"
        onAction={useGoTo().today}
      />
    </>
  );
}
