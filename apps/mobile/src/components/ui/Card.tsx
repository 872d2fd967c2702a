import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { CORNER, SPACE, themed } from "@/theme";

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themed((palette) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
