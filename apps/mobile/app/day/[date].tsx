import { isDiaryDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DayEditor } from "@/components/editor/DayEditor";
import { NotFoundPage } from "@/components/shell/NotFoundPage";

export default function DayRoute(): ReactNode {
  const { t } = useLingui();
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isDiaryDate(date))
    return <NotFoundPage title={t`There is no such day`} detail={t`This link doesn't name a real date.`} />;
  return <DayEditor date={date} place="pushed" />;
}
