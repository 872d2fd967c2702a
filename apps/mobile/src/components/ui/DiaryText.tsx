import type { ComponentProps, ReactNode } from "react";
import { Platform } from "react-native";

import { AppText } from "./AppText";
import { directionOf } from "./direction";

// Android ignores `writingDirection` and goes by the first letter, so an unseen right-to-left one leads.
const RIGHT_TO_LEFT_MARK = Platform.select({ android: "\u200f" });

/** The diarist's own words, in the direction of most of them. `children` can show `text` with parts marked. */
export function DiaryText({
  text,
  children = text,
  style,
  ...rest
}: ComponentProps<typeof AppText> & { text: string }): ReactNode {
  const direction = directionOf(text);
  return (
    <AppText style={[direction, style]} {...rest}>
      {direction && RIGHT_TO_LEFT_MARK}
      {children}
    </AppText>
  );
}
