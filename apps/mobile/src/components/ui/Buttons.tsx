import type { ReactNode } from "react";
import { View } from "react-native";

import { CORNER, SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { Press } from "./Press";

interface Common {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function TextButton({
  label,
  look = "solid",
  ...rest
}: Common & { look?: "solid" | "pill" | "bare" }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[look === "pill" && styles.hug, rest.disabled && styles.disabled]}>
      <Press style={[styles.button, styles[look]]} {...rest}>
        <AppText
          weight={look === "solid" ? "strong" : "regular"}
          tone={look === "solid" ? "paper" : "ink"}
          face={look === "pill" ? "small" : "body"}
          style={styles.label}
        >
          {label}
        </AppText>
      </Press>
    </View>
  );
}

/** A few small words that act, where a button would be too loud. */
export function LinkButton({ label, strong, ...rest }: Common & { strong?: boolean }): ReactNode {
  return (
    <Press style={useStyles().link} {...rest}>
      <AppText face="small" tone={strong ? "ink" : "quiet"} weight={strong ? "strong" : "regular"}>
        {label}
      </AppText>
    </Press>
  );
}

export function GlyphButton({ glyph, label, ...rest }: Common & { glyph: GlyphName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={rest.disabled && styles.disabled}>
      <Press aria-label={label} style={styles.centred} {...rest}>
        <Glyph name={glyph} tone="quiet" />
      </Press>
    </View>
  );
}

const useStyles = themed((palette) => ({
  button: { alignItems: "center", paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  solid: { minHeight: 48, borderRadius: CORNER.control, backgroundColor: palette.ink },
  pill: { borderRadius: CORNER.sheet, borderWidth: 1, borderColor: palette.levels[1] },
  bare: { minHeight: 48 },
  label: { textAlign: "center" },
  hug: { alignSelf: "flex-start", maxWidth: "100%" },
  link: { flexShrink: 1 },
  centred: { alignItems: "center" },
  disabled: { opacity: 0.35 },
}));
