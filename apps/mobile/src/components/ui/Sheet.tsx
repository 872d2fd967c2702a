import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useRef, useState } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCountAsOpenSheet } from "@/hooks/useOpenSheets";
import { COLUMN_WIDTH, CORNER, SPACE, themed } from "@/theme";

import { LockCover } from "./LockCover";
import { Press } from "./Press";
import { TapShield } from "./TapShield";

interface SheetProps {
  label: string;
  /** The sheet has slid away; stop rendering it. */
  onClosed: () => void;
  /** For content with a vertical drag of its own. */
  dragByHandleOnly?: boolean;
  /** Stays in view under the content, however long that is. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const SLIDE = { duration: 250 };

/**
 * A bottom sheet that is open for as long as it is rendered, so each opening starts afresh.
 * The Modal covers the tab bar, keeps a screen reader inside and reports Android's Back.
 */
export function Sheet({
  label,
  onClosed,
  dragByHandleOnly,
  footer,
  testID,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = insets.bottom + SPACE.gutter;
  const close = (): void => sheet.current?.close();
  useCountAsOpenSheet();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={close}
    >
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={close}>
        <LockCover>
          <BottomSheet
            ref={sheet}
            onClose={onClosed}
            enablePanDownToClose
            // Otherwise spare padding hangs below the screen, and a browser scrolls it into view on focus.
            overDragResistanceFactor={0}
            enableContentPanningGesture={!dragByHandleOnly}
            animationConfigs={SLIDE}
            maxDynamicContentSize={height - insets.top - SPACE.block * 2}
            // By default the sheet is one element to VoiceOver, which hides its contents.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
          >
            {/* A browser focuses the first thing that it can. This takes it without drawing a ring. */}
            <View testID={testID} tabIndex={-1} style={styles.body}>
              {/* With its button in the footer, the content may hold nothing else for a keyboard to scroll by. */}
              <BottomSheetScrollView focusable={footer ? true : undefined} style={styles.scroller}>
                {/* The sheet takes its height from this view, so the footer's room is kept here. */}
                <View style={[styles.content, { paddingBottom: footer ? footerHeight : clearance }]}>
                  {children}
                </View>
              </BottomSheetScrollView>
              {footer && (
                <View
                  onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                  style={[styles.footer, { paddingBottom: clearance }]}
                >
                  {footer}
                </View>
              )}
            </View>
          </BottomSheet>
        </LockCover>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { close } = useBottomSheet();
  return (
    <Press aria-label={t`Close`} testID="sheet-close" onPress={() => close()} style={styles.handle}>
      <View style={styles.grip} />
    </Press>
  );
}

const useStyles = themed((palette) => ({
  background: {
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  handle: { alignSelf: "center", justifyContent: "flex-start", padding: SPACE.md },
  grip: { width: 36, height: 4, borderRadius: CORNER.round, backgroundColor: palette.levels[1] },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter },
  body: { flex: 1 },
  // The sheet would clip a ring around it.
  scroller: { outlineOffset: -2 },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACE.sm,
    paddingTop: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: palette.card,
  },
}));
