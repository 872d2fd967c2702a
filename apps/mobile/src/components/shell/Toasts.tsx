import { type ReactNode, useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Press } from "@/components/ui/Press";
import { useIsLocked } from "@/hooks/useIsLocked";
import { dismissToast, type Toast, toastStore } from "@/lib/state/toasts";
import { COLUMN_WIDTH, CORNER, SPACE, TAB_BAR_HEIGHT, themed } from "@/theme";

const READ_MS = 5000;
const UNDO_MS = 8000;

/** Sits above the tab bar, or above the keyboard while that is open. */
export function Toasts(): ReactNode {
  const styles = useStyles();
  const { toasts } = useStore(toastStore);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.layer, { bottom }]}>
      <LiveRegion role="status" spoken={toasts[toasts.length - 1]?.message ?? ""} style={styles.stack}>
        {toasts.map((each) => (
          <ToastMessage key={each.key} toast={each} />
        ))}
      </LiveRegion>
    </KeyboardStickyView>
  );
}

function ToastMessage({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { key, message, undo } = toast;
  const isLocked = useIsLocked();

  useEffect(() => {
    if (isLocked) return;
    const timer = setTimeout(() => dismissToast(toast.key), toast.undo ? UNDO_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [toast, isLocked]);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
      <AppText tone="paper" style={styles.message}>
        {message}
      </AppText>
      {undo && (
        <Press
          onPress={() => {
            dismissToast(key);
            undo();
          }}
        >
          <AppText tone="paper" weight="strong">
            Undo
          </AppText>
        </Press>
      )}
    </Animated.View>
  );
}

const useStyles = themed((palette) => ({
  layer: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "box-none" },
  stack: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.gutter,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.control,
    backgroundColor: palette.ink,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
}));
