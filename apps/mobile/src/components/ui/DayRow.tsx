import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { DiaryText } from "./DiaryText";
import { Press } from "./Press";
import { ScoreChip } from "./ScoreChip";
import { SpaceBetween } from "./SpaceBetween";

interface DayRowProps extends ComponentProps<typeof Press> {
  label: string;
  /** A few quiet words beside the score. */
  notes?: readonly string[];
  score: number | null;
}

/** A day in a list: its date and score, over whichever of its words `children` show. */
export function DayRow({ label, notes = [], score, style, children, ...rest }: DayRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Press style={[styles.row, style]} {...rest}>
      <SpaceBetween>
        <AppText face="eyebrow" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.stats}>
          {notes.map((note, index) => (
            <AppText key={index} face="small" tone="quiet">
              {note}
            </AppText>
          ))}
          {score !== null && <ScoreChip score={score} />}
        </View>
      </SpaceBetween>
      {children}
    </Press>
  );
}

/** Holds a line open until the sentence has been read. */
export function SentenceLine({ sentence }: { sentence: string | null | undefined }): ReactNode {
  return <DiaryText face="quote" text={sentence ?? "\u00a0"} />;
}

const useStyles = themed((palette) => ({
  row: {
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  label: { flexShrink: 1 },
  stats: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", gap: SPACE.sm },
}));
