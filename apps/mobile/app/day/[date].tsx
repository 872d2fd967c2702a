import { isDiaryDate } from "@diary/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DayEditor } from "@/components/editor/DayEditor";
import { NotFoundPage } from "@/components/shell/NotFoundPage";

export default function DayRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isDiaryDate(date))
    return <NotFoundPage title="There is no such day" detail="This link doesn't name a real date." />;
  return <DayEditor key={date} date={date} place="pushed" />;
}
