import { type ComponentProps, type ReactNode, useRef } from "react";
import { ScrollView, View, type ViewProps } from "react-native";

import { CORNER, SPACE, themed, THUMB } from "@/theme";

import { AppText } from "./AppText";
import { Press } from "./Press";

const COLUMNS = 4;
const ROW_HEIGHT = THUMB + SPACE.xs;
/** The half row shows that there is more. */
const ROWS_IN_VIEW = 3.5;

/** Short choices in even columns. Many of them scroll within a few rows, opening on the one at `openAt`. */
export function ChoiceGrid({ openAt = 0, ...rest }: ViewProps & { openAt?: number }): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const top = Math.max(0, Math.floor(openAt / COLUMNS) - 1) * ROW_HEIGHT;
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onContentSizeChange={() => scroller.current?.scrollTo({ y: top, animated: false })}
      style={styles.window}
    >
      <View style={styles.grid} {...rest} />
    </ScrollView>
  );
}

interface ChoiceProps extends Omit<ComponentProps<typeof Press>, "children"> {
  text: string;
  chosen: boolean;
  /** It holds nothing. */
  faint?: boolean;
}

export function Choice({ text, chosen, faint, ...rest }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Press style={[styles.choice, chosen && styles.chosen]} {...rest}>
      <AppText
        face="numeral"
        weight={faint ? "regular" : "strong"}
        tone={chosen ? "paper" : faint ? "quiet" : "ink"}
        style={rest.disabled && styles.disabled}
      >
        {text}
      </AppText>
    </Press>
  );
}

const useStyles = themed((palette) => ({
  window: { flexGrow: 0, maxHeight: ROWS_IN_VIEW * ROW_HEIGHT },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    width: `${100 / COLUMNS}%`,
    height: ROW_HEIGHT,
    alignItems: "center",
    borderRadius: CORNER.control,
  },
  chosen: { backgroundColor: palette.ink },
  disabled: { opacity: 0.5 },
}));
