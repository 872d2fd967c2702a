import type { ComponentProps, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Press } from "@/components/ui/Press";
import { CORNER, themed } from "@/theme";

interface ChoiceProps extends Omit<ComponentProps<typeof Press>, "children" | "style"> {
  text: string;
  /** How many share its row. */
  columns: number;
  chosen: boolean;
  /** It has no entries. */
  faint: boolean;
}

/** A year or a month, in a row that wraps into even columns. */
export function Choice({ text, columns, chosen, faint, ...rest }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    // Rounded down, since Yoga wraps a row whose widths add up to a hair over 100%.
    <Press style={[styles.choice, chosen && styles.chosen, { width: `${99.9 / columns}%` }]} {...rest}>
      <AppText
        face="choice"
        tone={chosen ? "paper" : faint ? "quiet" : "ink"}
        style={rest.disabled && styles.disabled}
      >
        {text}
      </AppText>
    </Press>
  );
}

const useStyles = themed((palette) => ({
  choice: { alignItems: "center", borderRadius: CORNER.control },
  chosen: { backgroundColor: palette.ink },
  disabled: { opacity: 0.5 },
}));
