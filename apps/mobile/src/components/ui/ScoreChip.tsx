import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CORNER, SPACE, themed } from "@/theme";

import { AppText } from "./AppText";

export function ScoreChip({ score }: { score: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="img" aria-label={t`Score ${score}`} style={useStyles().chip}>
      <AppText face="small" weight="strong">
        {score}
      </AppText>
    </View>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.levels[1],
  },
}));
