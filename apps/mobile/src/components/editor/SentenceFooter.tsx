import { countCharacters, type DiaryDate, SENTENCE_LIMIT } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDiaryState } from "@/hooks/useDiary";
import { useFirstSavePop } from "@/hooks/useFirstSavePop";
import { saveStatus } from "@/lib/editing/fields";
import { SPACE } from "@/theme";

export function SentenceFooter({ date, text }: { date: DiaryDate; text: string }): ReactNode {
  const { t } = useLingui();
  const status = useDiaryState((state) => saveStatus(state, date));
  const statusText = { blank: "", saving: t`Saving…`, saved: t`Saved`, "not-saved": t`Not saved` }[status];
  const pop = useFirstSavePop(date);
  const count = countCharacters(text);
  const full = count >= SENTENCE_LIMIT;

  return (
    <SpaceBetween>
      <LiveRegion spoken={status === "saving" ? "" : statusText} style={styles.status}>
        {status === "saved" && (
          <Animated.View testID="save-check" style={pop}>
            <Glyph name="check" size={16} tone="quiet" />
          </Animated.View>
        )}
        <AppText face="small" tone="quiet" testID="save-status">
          {statusText}
        </AppText>
      </LiveRegion>
      <AppText
        face="small"
        tone={full ? "limit" : "quiet"}
        weight={full ? "strong" : "regular"}
        testID="sentence-counter"
      >
        {`${count} / ${SENTENCE_LIMIT}`}
      </AppText>
    </SpaceBetween>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: "row", alignItems: "center", gap: SPACE.xs } });
