import { type DiaryMonth, monthsWithEntries, shiftMonth } from "@diary/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Press } from "@/components/ui/Press";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { useFigure } from "@/hooks/useFigures";
import { useLabels } from "@/hooks/useLabels";
import { CORNER, SPACE, themed } from "@/theme";

interface MonthPickerProps {
  onPick: (month: DiaryMonth) => void;
  onClosed: () => void;
}

/** Offers the months that have entries, a year at a time. */
export function MonthPicker({ onPick, onClosed }: MonthPickerProps): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const months = useFigure(monthsWithEntries);
  const years = [...new Set(months.map((month) => month.slice(0, 4)))];
  const [year, setYear] = useState(years[0] ?? "");

  return (
    <Sheet label="Jump to month" onClosed={onClosed}>
      <AppText face="eyebrow" role="heading">
        Jump to month
      </AppText>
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
              aria-label={labels.month(month)}
              disabled={empty}
              onPress={() => onPick(month)}
              style={styles.month}
            >
              <AppText style={empty && styles.empty}>{labels.monthName(month)}</AppText>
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
