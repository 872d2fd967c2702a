import { withCapital } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { usePathname } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { KeyboardStickyView } from "@/components/ui/keyboard";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Press } from "@/components/ui/Press";
import { inWords } from "@/components/ui/wording";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useLabels } from "@/hooks/useLabels";
import { useIsUnderSheet } from "@/hooks/useOpenSheets";
import { dismissToast, toastStore } from "@/lib/diary/toasts";
import { coversTabs, dateAtPath } from "@/links";
import { COLUMN_WIDTH, CORNER, SPACE, TAB_BAR_HEIGHT, themed } from "@/theme";

import { TOASTS, UNDOS } from "./toast-wording";

const READ_MS = 5000;
const UNDO_MS = 8000;

/** The messages, and the newest step that can be undone. They sit above the tab bar, or above the keyboard. */
export function Toasts(): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const styles = useStyles();
  const diary = useDiary();
  const { toasts } = useStore(toastStore);
  const undo = useDiaryState(({ history }) => history[history.length - 1]);
  const today = useDiaryState((state) => state.today);
  const path = usePathname();
  const openDate = dateAtPath(
    path,
    useDiaryState((state) => state.shownDate),
  );
  const expireUndos = useCallback(() => diary.expireUndos(openDate), [diary, openDate]);
  const bottom = useSafeAreaInsets().bottom + (coversTabs(path) ? 0 : TAB_BAR_HEIGHT);

  const messages = toasts.map((toast) => t(inWords(TOASTS, toast, labels)));
  const change = undo && t(inWords(UNDOS, undo, labels));
  const day = undo?.date && undo.date !== openDate && labels.fullDate(undo.date, today);
  const undoMessage = day && change ? withCapital(t`${day}: ${change}`) : change;

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.layer, { bottom }]}>
      <LiveRegion role="status" spoken={messages[messages.length - 1] ?? ""} style={styles.stack}>
        {toasts.map((toast, index) => (
          <ToastBar key={toast.code} subject={toast} message={messages[index]} onExpired={dismissToast} />
        ))}
      </LiveRegion>
      <LiveRegion role="status" spoken={undoMessage ?? ""} style={styles.stack}>
        {undo && (
          <ToastBar subject={undo} message={undoMessage} onExpired={expireUndos} onUndo={diary.undo} />
        )}
      </LiveRegion>
    </KeyboardStickyView>
  );
}

interface ToastBarProps<Subject> {
  /** The time starts again when this changes. */
  subject: Subject;
  message: string | undefined;
  onExpired: (subject: Subject) => void;
  onUndo?: () => void;
}

function ToastBar<Subject>({ subject, message, onExpired, onUndo }: ToastBarProps<Subject>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isLocked = useIsLocked();
  const isUnderSheet = useIsUnderSheet();
  const isHidden = isLocked || isUnderSheet;
  const duration = onUndo ? UNDO_MS : READ_MS;

  useEffect(() => {
    if (isHidden) return;
    const timer = setTimeout(() => onExpired(subject), duration);
    return () => clearTimeout(timer);
  }, [subject, onExpired, duration, isHidden]);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
      <AppText tone="paper" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Press testID="undo" onPress={onUndo}>
          <AppText tone="paper" weight="strong">
            {t`Undo`}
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
