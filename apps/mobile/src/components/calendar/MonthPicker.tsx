import {
  type Dated,
  type DiaryMonth,
  type DiaryYear,
  monthOf,
  shiftMonth,
  summariesInMonth,
  withCapital,
  yearOf,
  yearsWithEntries,
} from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { themed } from "@/theme";

import { Choice } from "./Choice";
import { YearChoices } from "./YearChoices";

/** How many years even a new diary can reach back, to fill in a memory. */
const FEWEST_YEARS = 10;

interface MonthPickerProps {
  /** The month being read, which the picker opens on. */
  month: DiaryMonth;
  /** Oldest first. Their months can be chosen. */
  days: readonly Dated[];
  /** Also offers the past months that have none of them. */
  offersEmpty?: boolean;
  onPick: (month: DiaryMonth) => void;
  onClosed: () => void;
}

/** A year, then a month: for the Calendar and the Timeline. */
export function MonthPicker({
  month: read,
  days,
  offersEmpty,
  onPick,
  onClosed,
}: MonthPickerProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const styles = useStyles();
  const thisMonth = useDiaryState((state) => monthOf(state.today));
  const written = yearsWithEntries(days);
  const years = offersEmpty ? withPastYears([...written, yearOf(read)], yearOf(thisMonth)) : written;
  const [year, setYear] = useState(yearOf(read));

  return (
    <Sheet label={t`Jump to month`} dragByHandleOnly onClosed={onClosed}>
      <AppText face="eyebrow" role="heading">
        {t`Jump to month`}
      </AppText>
      <YearChoices years={years} written={written} value={year} onChange={setYear} />
      <View style={styles.rule} />
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => {
          const month = shiftMonth(`${year}-01`, index);
          const isEmpty = summariesInMonth(days, month).length === 0;
          return (
            <Choice
              key={index}
              aria-label={labels.month(month)}
              text={withCapital(labels.monthName(month))}
              columns={3}
              chosen={month === read}
              faint={isEmpty}
              disabled={isEmpty && !(offersEmpty && month <= thisMonth)}
              onPress={() => onPick(month)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

/** `years`, and every year from the oldest of them to this one; newest first. */
function withPastYears(years: DiaryYear[], thisYear: DiaryYear): DiaryYear[] {
  const length = Math.max(FEWEST_YEARS, Number(thisYear) - Math.min(...years.map(Number)) + 1);
  const past = Array.from({ length }, (_, back) => String(Number(thisYear) - back));
  return [...new Set([...years, ...past])].sort().reverse();
}

const useStyles = themed((palette) => ({
  months: { flexDirection: "row", flexWrap: "wrap" },
  rule: { height: 1, backgroundColor: palette.hairline },
}));
