import type { Rewrite } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { DiaryText } from "@/components/ui/DiaryText";
import { Press } from "@/components/ui/Press";
import { CORNER, SPACE, themed } from "@/theme";

/** Beyond this length the preview is set small, so that it fits above a small phone's keyboard. */
const LONG_PREVIEW = 60;

interface SaveAsButtonProps {
  rewrite: Rewrite;
  /** For a second choice: no frame, and quiet words. */
  isQuiet?: boolean;
  testID: string;
  onPress: () => void;
}

/** Shows the sentence that a tap would save. */
export function SaveAsButton({
  rewrite: { sentence, looksTheSame },
  isQuiet,
  ...rest
}: SaveAsButtonProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const face = isQuiet || (!looksTheSame && sentence.length > LONG_PREVIEW) ? "small" : "body";
  const tone = isQuiet ? "quiet" : "ink";
  return (
    <Press style={[styles.button, !isQuiet && styles.framed]} {...rest}>
      {looksTheSame ? (
        <AppText face={face} tone={tone}>{t`Save as written`}</AppText>
      ) : (
        <>
          <AppText face="small" tone="quiet">
            {isQuiet ? t`Or save as` : t`Save as`}
          </AppText>
          <DiaryText face={face} tone={tone} text={sentence} />
        </>
      )}
    </Press>
  );
}

const useStyles = themed((palette) => ({
  button: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  framed: {
    marginTop: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.levels[1],
    backgroundColor: palette.card,
  },
}));
