import {
  type DayWords,
  excerptWithTerms,
  keptLines,
  linesWithTerms,
  markMatches,
  type SearchTerm,
} from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ComponentProps, ReactNode } from "react";
import { Text, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DiaryText } from "@/components/ui/DiaryText";
import { Glyph } from "@/components/ui/Glyph";
import { SPACE, themed } from "@/theme";

const TITLES_SHOWN = 3;

interface Terms {
  terms: readonly SearchTerm[];
}

/** The sentence of a day that a search found, and the tasks and kept text that match. */
export function Matches({ day, terms }: Terms & { day: DayWords }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const titles = linesWithTerms(day.tasks, terms);
  const excerpt = excerptWithTerms(keptLines(day.kept), terms);
  const tasksLeftOut = titles.length - TITLES_SHOWN;
  return (
    <>
      {day.sentence !== "" && <MarkedText face="quote" text={day.sentence} terms={terms} />}
      {titles.slice(0, TITLES_SHOWN).map((title, index) => (
        <View key={index} style={styles.task}>
          <Glyph name="check" size={14} tone="quiet" />
          <MarkedText face="small" tone="quiet" text={title} terms={terms} style={styles.title} />
        </View>
      ))}
      {tasksLeftOut > 0 && (
        <AppText face="small" tone="quiet">
          {t`${plural(tasksLeftOut, { one: "and # more", other: "and # more" })}`}
        </AppText>
      )}
      {excerpt !== "" && (
        <View style={styles.kept}>
          <MarkedText face="small" tone="quiet" text={excerpt} terms={terms} />
        </View>
      )}
    </>
  );
}

function MarkedText({ terms, ...rest }: Terms & ComponentProps<typeof DiaryText>): ReactNode {
  const styles = useStyles();
  return (
    <DiaryText {...rest}>
      {markMatches(rest.text, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </DiaryText>
  );
}

const useStyles = themed((palette) => ({
  match: { borderRadius: 2, color: palette.paper, backgroundColor: palette.ink },
  task: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, marginTop: SPACE.xs },
  title: { flex: 1 },
  kept: { marginTop: SPACE.xs, paddingLeft: SPACE.md, borderLeftWidth: 2, borderColor: palette.levels[1] },
}));
