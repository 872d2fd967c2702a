import type { ReactNode } from "react";

import { DayEditor } from "@/components/editor/DayEditor";
import { useDiaryState } from "@/hooks/useDiary";

export default function TodayRoute(): ReactNode {
  const date = useDiaryState((state) => state.shownDate);
  return <DayEditor date={date} place="tab" />;
}
