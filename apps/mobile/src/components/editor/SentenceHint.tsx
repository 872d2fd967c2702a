import { type InnerMark, judgeSentence, type Rewrite, suggestRewrite } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Unfold } from "@/components/ui/Unfold";
import { SPACE, themed } from "@/theme";

interface SentenceHintProps {
  text: string;
  /** The last edit was too large to take. */
  refused: boolean;
  onRewrite: (rewrite: Rewrite) => void;
}

interface Hint {
  title: string;
  /** The middle part is highlighted. */
  detail: string[];
}

const REFUSAL: Hint = {
  title: "That text wasn't added",
  detail: ["It has too many stacked accents or hidden marks."],
};

const REWRITE_LABELS: Record<Rewrite["change"], string> = {
  dots: "Keep the dot",
  joined: "Join into one",
  marks: "Tidy the marks",
};

function pointAt({ mark, before, after }: InnerMark, canRewrite: boolean): Hint {
  const advice = canRewrite ? "" : " Remove it, or move it to the end.";
  return {
    title: "One sentence only",
    detail: [
      `The ${mark === "." ? "dot" : "mark"} in “${before}`,
      mark,
      `${after}” reads as an ending.${advice}`,
    ],
  };
}

export function SentenceHint({ text, refused, onRewrite }: SentenceHintProps): ReactNode {
  const styles = useStyles();
  const verdict = judgeSentence(text);
  const rewrite = verdict.kind === "inner-mark" && suggestRewrite(text);
  const hint = refused ? REFUSAL : verdict.kind === "inner-mark" && pointAt(verdict, Boolean(rewrite));

  return (
    <>
      <LiveRegion spoken={hint ? `${hint.title}. ${hint.detail.join("")}` : ""}>
        <Unfold>
          {hint && (
            <View testID="sentence-hint" style={styles.spaced}>
              <AppText face="small" weight="strong">
                {hint.title}
              </AppText>
              <AppText face="small" tone="quiet">
                {hint.detail[0]}
                <AppText face="small" weight="strong" tone="paper" style={styles.mark}>
                  {hint.detail[1]}
                </AppText>
                {hint.detail[2]}
              </AppText>
            </View>
          )}
        </Unfold>
      </LiveRegion>
      <Unfold>
        {rewrite && (
          <View style={styles.spaced}>
            <TextButton
              look="pill"
              testID="sentence-suggestion"
              label={REWRITE_LABELS[rewrite.change]}
              onPress={() => onRewrite(rewrite)}
            />
          </View>
        )}
      </Unfold>
    </>
  );
}

const useStyles = themed((palette) => ({
  spaced: { paddingTop: SPACE.md },
  mark: { backgroundColor: palette.ink, letterSpacing: 1 },
}));
