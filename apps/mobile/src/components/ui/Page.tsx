import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCoveredStyle } from "@/hooks/useCoveredStyle";
import { COLUMN_WIDTH, SPACE, themed } from "@/theme";

import { SaveFailureBanner } from "./SaveFailureBanner";

// Leaves room under the caret for the hint, or for a toast.
const KEYBOARD_CLEARANCE = 112;

/** One phone-width column, clear of the status bar. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={[styles.column, { paddingTop: useSafeAreaInsets().top }]}>
      {children}
    </View>
  );
}

/** A screen of the navigator. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.page, useCoveredStyle()]}>
      <Column>
        <SaveFailureBanner />
        {children}
      </Column>
    </View>
  );
}

/** Scrolls its content, and keeps a focused field above the keyboard. */
export function Scroller({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: useSafeAreaInsets().bottom + SPACE.block }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.paper },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
}));
