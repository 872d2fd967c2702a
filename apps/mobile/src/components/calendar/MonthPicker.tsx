import {
  type DiaryMonth,
  type DiaryYear,
  monthOf,
  shiftMonth,
  summariesInMonth,
  yearOf,
  yearsWithEntries,
} from "@diary/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { useDiaryState } from "@/hooks/useDiary";
import { useStat } from "@/hooks/useStats";
import { useLabels } from "@/hooks/useLabels";
import { themed } from "@/theme";

import { Choice } from "./Choice";
import { YearChoices } from "./YearChoices";

/** How many years even a new diary can reach back, to fill in a memory. */
const FEWEST_YEARS = 10;

interface MonthPickerProps {
  /** The month being read, which the picker opens on. */
  month: DiaryMonth;
  /** Also offers the past months that have no entry. */
  offersEmpty?: boolean;
  onPick: (month: DiaryMonth) => void;
  onClosed: () => void;
}

/** A year, then a month: for the Calendar and the Timeline. */
export function MonthPicker({ month: read, offersEmpty, onPick, onClosed }: MonthPickerProps): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const summaries = useDiaryState((state) => state.summaries);
  const thisMonth = useDiaryState((state) => monthOf(state.today));
  const written = useStat(yearsWithEntries);
  const years = offersEmpty ? withPastYears([...written, yearOf(read)], yearOf(thisMonth)) : written;
  const [year, setYear] = useState(yearOf(read));

  return (
    <Sheet label="Jump to month" dragByHandleOnly onClosed={onClosed}>
      <AppText face="eyebrow" role="heading">
        Jump to month
      </AppText>
      <YearChoices years={years} written={written} value={year} onChange={setYear} />
      <View style={styles.rule} />
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => {
          const month = shiftMonth(`${year}-01`, index);
          const isEmpty = summariesInMonth(summaries, month).length === 0;
          return (
            <Choice
              key={index}
              aria-label={labels.month(month)}
              text={labels.monthName(month)}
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
