import { type InnerMark, markToRemove, type Rewrite, suggestRewrites } from "@diary/core";
import { ph } from "@lingui/core/macro";
import { Trans, useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { KEEP_FOCUS } from "@/components/ui/keep-focus";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Unfold } from "@/components/ui/Unfold";
import { verbatim } from "@/components/ui/wording";
import { CORNER, SPACE, themed } from "@/theme";

import { SaveAsButton } from "./SaveAsButton";

interface SentenceHintProps {
  text: string;
  /** The last edit was too large to take. */
  wasEditRefused: boolean;
  /** How often Return has been pressed on this text in vain. */
  refusedReturns: number;
  onRewrite: (rewrite: Rewrite) => void;
}

/** Says why the field's text is not saved, and offers the sentences that could be. */
export function SentenceHint({
  text,
  wasEditRefused,
  refusedReturns,
  onRewrite,
}: SentenceHintProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const rewrites = suggestRewrites(text);
  const stray = rewrites.length === 0 && markToRemove(text);

  function hint(): { title: string; detail?: ReactNode; spoken: string } | undefined {
    if (wasEditRefused) {
      const [title, detail] = [
        t`That text wasn't added`,
        t`It has too many stacked accents or hidden marks.`,
      ];
      return { title, detail, spoken: `${title}\n${detail}` };
    }
    const title = t`One sentence only`;
    if (!stray) return rewrites.length > 0 ? { title, spoken: title } : undefined;
    const words = stray.before + stray.mark + stray.after;
    const spoken = t`One sentence only. The mark in “${ph({ words: verbatim(words) })}” reads as an ending. Remove it, or move it to the end.`;
    return { title, detail: <StrayMark {...stray} />, spoken };
  }

  const shown = hint();
  return (
    <>
      <LiveRegion spoken={shown?.spoken ?? ""} repeats={refusedReturns}>
        <Unfold>
          {shown && (
            <View testID="sentence-hint" style={styles.hint}>
              {/* A new element is announced again. */}
              <Title key={refusedReturns} title={shown.title} isUrgent={refusedReturns > 0} />
              {shown.detail && (
                <AppText face="small" tone="quiet">
                  {shown.detail}
                </AppText>
              )}
            </View>
          )}
        </Unfold>
      </LiveRegion>
      <Unfold>
        {rewrites.length > 0 && (
          <View {...KEEP_FOCUS}>
            {rewrites.map((rewrite, index) => (
              <SaveAsButton
                key={index}
                testID={index === 0 ? "sentence-suggestion" : "sentence-alternative"}
                rewrite={rewrite}
                isQuiet={index > 0}
                onPress={() => onRewrite(rewrite)}
              />
            ))}
          </View>
        )}
      </Unfold>
    </>
  );
}

/** When urgent it shakes, and stays inverted, which also shows with reduce-motion on. */
function Title({ title, isUrgent }: { title: string; isUrgent: boolean }): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  useEffect(() => {
    if (isUrgent) offset.set(withSequence(...[10, 0, 6, 0].map((to) => withTiming(to, { duration: 80 }))));
  }, [isUrgent, offset]);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Animated.View style={[styles.title, isUrgent && styles.urgent, shaking]}>
      <AppText face="small" weight="strong" tone={isUrgent ? "paper" : "ink"}>
        {title}
      </AppText>
    </Animated.View>
  );
}

function StrayMark({ mark, ...around }: InnerMark): ReactNode {
  const [before, after] = [verbatim(around.before), verbatim(around.after)];
  const styles = useStyles();
  return (
    <Trans>
      The mark in “{before}
      <AppText face="small" weight="strong" tone="paper" style={styles.mark}>
        {mark}
      </AppText>
      {after}” reads as an ending. Remove it, or move it to the end.
    </Trans>
  );
}

const useStyles = themed((palette) => ({
  hint: { paddingTop: SPACE.sm },
  title: { alignSelf: "flex-start", maxWidth: "100%", paddingVertical: 2 },
  urgent: { paddingHorizontal: SPACE.sm, borderRadius: CORNER.cell, backgroundColor: palette.ink },
  mark: { backgroundColor: palette.ink, letterSpacing: 1 },
}));
