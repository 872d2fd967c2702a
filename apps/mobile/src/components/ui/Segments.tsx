import type { ReactNode } from "react";
import { View } from "react-native";

import { CORNER, SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { Press } from "./Press";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among a few. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Press
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText weight="medium" tone={chosen ? "paper" : "ink"}>
              {option.label}
            </AppText>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  segment: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACE.md, borderRadius: CORNER.control },
  chosen: { backgroundColor: palette.ink },
}));
