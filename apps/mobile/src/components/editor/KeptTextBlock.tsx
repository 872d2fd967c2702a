import { type DiaryDate, type KeptText, sentenceFromKept, startOfText } from "@diary/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { DiaryText } from "@/components/ui/DiaryText";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { isEditable } from "@/lib/diary/store";
import { SPACE, themed } from "@/theme";

import { SaveAsButton } from "./SaveAsButton";

const LABELS = {
  unfinished: msg`Not saved yet`,
  task: msg`Task not saved yet`,
  imported: msg`From an import`,
  original: msg`Original`,
};

/** How much more of a long text each request lays out. Megabytes at once would freeze the screen. */
const PAGE_LENGTH = 20_000;

interface KeptTextBlockProps {
  date: DiaryDate;
  kept: KeptText;
  /** Further actions. */
  children?: ReactNode;
}

/** Kept text under its label. Refused text is one tap from saved, wherever it is shown. */
export function KeptTextBlock({ date, kept, children }: KeptTextBlockProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { sentences } = useDiary();
  const rewrite = useDiaryState((state) => isEditable(state, date)) && sentenceFromKept(kept);
  const [morePages, setMorePages] = useState<string[]>([]);
  const pages = [startOfText(kept.text), ...morePages];
  const rest = kept.text.slice(pages.reduce((length, page) => length + page.length, 0));

  return (
    <View testID="kept-text" style={styles.block}>
      <AppText face="eyebrow" style={styles.label}>
        {t(LABELS[kept.kind])}
      </AppText>
      {pages.map((page, index) => (
        <DiaryText key={index} selectable text={page} />
      ))}
      {rest !== "" && (
        <LinkButton
          strong
          label={t`Show more`}
          onPress={() => setMorePages([...morePages, startOfText(rest, PAGE_LENGTH)])}
        />
      )}
      {rewrite && (
        <SaveAsButton
          testID="kept-save"
          rewrite={rewrite}
          onPress={() => sentences.saveKept(date, kept, rewrite.sentence)}
        />
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  block: { paddingLeft: SPACE.lg, borderLeftWidth: 2, borderColor: palette.levels[1] },
  label: { marginBottom: SPACE.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 24 },
}));
