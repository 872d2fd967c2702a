import { createContext, type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCoveredStyle } from "@/hooks/useCoveredStyle";
import { COLUMN_WIDTH, SPACE, themed, TOAST_HEIGHT } from "@/theme";

import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "./keyboard";
import { SaveFailureBanner } from "./SaveFailureBanner";

// Leaves room under the caret for a message or a toast.
const KEYBOARD_CLEARANCE = 112;

/** Asks the nearest `Scroller` to keep this many points clear between the caret and the keyboard. */
export const RoomUnderCaret = createContext<(points: number) => void>(() => {});

interface ColumnProps {
  /** A phone's width, unless given. */
  maxWidth?: number;
  children: ReactNode;
}

/** One centred column, clear of the status bar. */
export function Column({ maxWidth = COLUMN_WIDTH, children }: ColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={[styles.column, { maxWidth, paddingTop: useSafeAreaInsets().top }]}>
      {children}
    </View>
  );
}

/** A screen of the navigator. */
export function Page({ maxWidth, children }: ColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.page, useCoveredStyle()]}>
      <Column maxWidth={maxWidth}>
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
  const [room, setRoom] = useState(0);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={Math.max(KEYBOARD_CLEARANCE, room + SPACE.md)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: useSafeAreaInsets().bottom + TOAST_HEIGHT }]}
    >
      <RoomUnderCaret value={setRoom}>{children}</RoomUnderCaret>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.paper },
  column: { flex: 1, width: "100%", alignSelf: "center" },
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
}));
