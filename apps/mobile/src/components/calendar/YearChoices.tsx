import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode, useDeferredValue, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { THUMB } from "@/theme";

import { Choice } from "./Choice";

const COLUMNS = 5;
/** The half row shows that there is more. */
const ROWS_IN_VIEW = 3.5;

interface YearChoicesProps {
  years: readonly string[];
  /** Those that have entries, where some have none. */
  written?: readonly string[];
  value: string;
  onChange: (year: string) => void;
}

/** However many years there are, they scroll within a few rows, and open on the chosen one. */
export function YearChoices({ years, written = years, value, onChange }: YearChoicesProps): ReactNode {
  const { t } = useLingui();
  const scroller = useRef<ScrollView>(null);
  const row = Math.max(0, Math.floor(years.indexOf(value) / COLUMNS));
  // The other rows are drawn while the sheet slides in, so that a hundred years open as quickly as a few.
  const isWhole = useDeferredValue(true, false);
  const [from, to] = isWhole ? [0, Infinity] : [row, row + 1];
  const room = { paddingTop: from * THUMB, minHeight: Math.ceil(years.length / COLUMNS) * THUMB };
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onContentSizeChange={() =>
        scroller.current?.scrollTo({ y: Math.max(0, row - 1) * THUMB, animated: false })
      }
      style={styles.window}
    >
      <View role="radiogroup" aria-label={t`Year`} style={[styles.years, room]}>
        {years.slice(from * COLUMNS, to * COLUMNS).map((year) => (
          <Year
            key={year}
            year={year}
            chosen={year === value}
            faint={!written.includes(year)}
            onChange={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
}

// Memoised, so that choosing among a hundred years redraws two.
const Year = memo(function Year({
  year,
  chosen,
  faint,
  onChange,
}: {
  year: string;
  chosen: boolean;
  faint: boolean;
  onChange: (year: string) => void;
}): ReactNode {
  return (
    <Choice
      role="radio"
      aria-checked={chosen}
      text={year}
      columns={COLUMNS}
      chosen={chosen}
      faint={faint}
      onPress={() => onChange(year)}
    />
  );
});

const styles = StyleSheet.create({
  window: { flexGrow: 0, maxHeight: ROWS_IN_VIEW * THUMB },
  years: { flexDirection: "row", flexWrap: "wrap", alignContent: "flex-start" },
});
