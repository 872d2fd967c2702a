import { type DiaryDate, shiftDate } from "@diary/core";
import { useBottomSheet } from "@gorhom/bottom-sheet";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Sheet } from "@/components/ui/Sheet";
import { useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { hasLosses, type RepairReport } from "@/lib/backup/repair";

/** Opens Today after a repair and, over it, says what is missing. With nothing missing, a toast has said so. */
export function RepairOutcome({ report }: { report: RepairReport }): ReactNode {
  const { repair } = useDiary();
  const { today } = useGoTo();
  useEffect(() => {
    today();
    if (!hasLosses(report)) repair.dismissReport();
  }, [today, repair, report]);
  return hasLosses(report) && <Losses report={report} onClosed={repair.dismissReport} />;
}

function Losses({ report, onClosed }: { report: RepairReport; onClosed: () => void }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { wholeDays, lostDates, unnamedDays, spareDate } = report;
  const lostDays = lostDates.length + unnamedDays;
  const title = t`${plural(wholeDays, { one: "# day is back", other: "# days are back" })}`;
  const date = spareDate && labels.date(spareDate);
  const runs = runsOf(lostDates).map((run) => {
    const [firstDate, lastDate] = [labels.date(run.first), labels.date(run.last)];
    return run.first === run.last ? firstDate : t`${firstDate} – ${lastDate}`;
  });
  const notes = [
    report.mayBeMore && t`More may be missing that the damaged file has no record of.`,
    date && t`Changes since ${date} may be missing.`,
    report.areRemindersLost && t`Your reminders may be lost. Check them in Settings.`,
    report.areSettingsLost && t`Your settings were lost. Check them in Settings.`,
    (lostDays > 0 || report.mayBeMore) &&
      t`If you have an export or a backup, import it to fill in the gaps.`,
  ];

  return (
    <Sheet label={title} testID="repair-report" onClosed={onClosed} footer={<Continue />}>
      <AppText face="title" role="heading">
        {title}
      </AppText>
      {lostDays > 0 && (
        <View>
          <AppText weight="strong">
            {t`${plural(lostDays, { one: "# day could not be recovered in full:", other: "# days could not be recovered in full:" })}`}
          </AppText>
          {runs.length > 0 && <AppText selectable>{runs.join("\n")}</AppText>}
          {unnamedDays > 0 && (
            <AppText>
              {t`${plural(unnamedDays, { one: "# day whose date is lost too", other: "# days whose dates are lost too" })}`}
            </AppText>
          )}
        </View>
      )}
      {notes.map(
        (note) =>
          note && (
            <AppText key={note} tone="quiet">
              {note}
            </AppText>
          ),
      )}
    </Sheet>
  );
}

function Continue(): ReactNode {
  const { t } = useLingui();
  const { close } = useBottomSheet();
  return <TextButton label={t`Go to Today`} testID="repair-done" onPress={() => close()} />;
}

/** Joins dates that follow one another. */
function runsOf(dates: readonly DiaryDate[]): { first: DiaryDate; last: DiaryDate }[] {
  const runs: ReturnType<typeof runsOf> = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run && shiftDate(run.last, 1) === date) run.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}
