import { type DiaryDate, titlesToOffer, type UsedTitles } from "@diary/core";
import { ph } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { DiaryText } from "@/components/ui/DiaryText";
import { KEEP_FOCUS } from "@/components/ui/keep-focus";
import { Press } from "@/components/ui/Press";
import { Unfold } from "@/components/ui/Unfold";
import { verbatim } from "@/components/ui/wording";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { latestDay } from "@/lib/diary/store";
import { CORNER, SPACE, themed } from "@/theme";

interface TitleSuggestionsProps {
  date: DiaryDate;
  typed: string;
  onPick: (title: string) => void;
}

/** Titles used before that match what is typed. They are read once, on mounting, so a key does no database work. */
export function TitleSuggestions({ date, typed, onPick }: TitleSuggestionsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { lookups } = useDiary();
  const tasks = useDiaryState((state) => latestDay(state, date).tasks);
  const [used, setUsed] = useState<UsedTitles>();
  useEffect(() => void lookups.usedTitles().then(setUsed), [lookups]);
  const titles = used ? titlesToOffer(used, typed, tasks) : [];

  return (
    <Unfold>
      {titles.length > 0 && (
        <View testID="title-suggestions" style={styles.chips} {...KEEP_FOCUS}>
          {titles.map((title) => (
            <Press
              key={title}
              aria-label={t`Add ${ph({ title: verbatim(title) })}`}
              onPress={() => onPick(title)}
              style={styles.target}
            >
              <View style={styles.chip}>
                <DiaryText face="small" text={title} />
              </View>
            </Press>
          ))}
        </View>
      )}
    </Unfold>
  );
}

const useStyles = themed((palette) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  target: { maxWidth: "100%", paddingVertical: SPACE.xs },
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: CORNER.card,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
