import { type DiaryMonth, monthLabel, monthName, monthsWithEntries, shiftMonth } from "@diary/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Press } from "@/components/ui/Press";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { useFigure } from "@/hooks/useFigures";
import { CORNER, SPACE, themed } from "@/theme";

interface MonthPickerProps {
  onPick: (month: DiaryMonth) => void;
  onClosed: () => void;
}

/** Offers the months that have entries, a year at a time. */
export function MonthPicker({ onPick, onClosed }: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const months = useFigure(monthsWithEntries);
  const years = [...new Set(months.map((month) => month.slice(0, 4)))];
  const [year, setYear] = useState(years[0] ?? "");

  return (
    <Sheet label="Jump to month" onClosed={onClosed}>
      <Words face="eyebrow" role="heading">
        Jump to month
      </Words>
      <Segments
        label="Year"
        options={years.map((each) => ({ value: each, label: each }))}
        value={year}
        onChange={setYear}
      />
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => {
          const month = shiftMonth(`${year}-01`, index);
          const empty = !months.includes(month);
          return (
            <Press
              key={index}
              aria-label={monthLabel(month)}
              disabled={empty}
              onPress={() => onPick(month)}
              style={styles.month}
            >
              <Words style={empty && styles.empty}>{monthName(month)}</Words>
            </Press>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = themed((palette) => ({
  months: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  month: {
    flexGrow: 1,
    minWidth: "30%",
    paddingHorizontal: SPACE.xs,
    alignItems: "center",
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.hairline,
  },
  empty: { opacity: 0.3 },
}));
