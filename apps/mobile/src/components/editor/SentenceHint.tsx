import { type InnerMark, judgeSentence, suggestRewrite } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACE } from "@/theme";

interface SentenceHintProps {
  text: string;
  /** The last edit was too large to take. */
  refused: boolean;
  onRewrite: (text: string) => void;
}

const REFUSAL = ["That text wasn't added", "It has too many stacked accents or hidden marks."];

function pointAt({ mark, before: after }: InnerMark): string[] {
  return [
    "One sentence only",
    `The “${mark}” ${after ? `after “${after}”` : "at the start"} ends the sentence.`,
  ];
}

export function SentenceHint({ text, refused, onRewrite }: SentenceHintProps): ReactNode {
  const verdict = judgeSentence(text);
  const [title, detail] = refused ? REFUSAL : verdict.kind === "inner-mark" ? pointAt(verdict) : [];
  const rewrite = verdict.kind === "inner-mark" ? suggestRewrite(text)?.sentence : null;
  useAnnouncement(title ? `${title}. ${detail}` : "");

  return (
    <>
      <View aria-live="polite" collapsable={false}>
        {title && (
          <View testID="sentence-hint" style={styles.spaced}>
            <AppText face="small" weight="strong">
              {title}
            </AppText>
            <AppText face="small" tone="quiet">
              {detail}
            </AppText>
          </View>
        )}
      </View>
      {rewrite && (
        <View style={styles.spaced}>
          <TextButton
            look="pill"
            testID="sentence-suggestion"
            label={`Use “${rewrite}”`}
            onPress={() => onRewrite(rewrite)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: SPACE.md } });
