import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useDiaryState } from "@/hooks/useDiary";
import { SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { Unfold } from "./Unfold";

/** Stands on every screen for as long as a write fails, since the toast fades. */
export function SaveFailureBanner(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Unfold>
      {useDiaryState((state) => state.isSaveFailing) && (
        <AppText testID="save-failure" face="small" tone="paper" style={styles.banner}>
          {t`Changes aren't saved yet. Still trying; is storage full?`}
        </AppText>
      )}
    </Unfold>
  );
}

const useStyles = themed((palette) => ({
  banner: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm, backgroundColor: palette.ink },
}));
