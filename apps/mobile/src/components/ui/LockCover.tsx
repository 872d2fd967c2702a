import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { LockedContext } from "@/hooks/useIsLocked";
import { SPACE, themed } from "@/theme";

import { LiveRegion } from "./LiveRegion";
import { Notice } from "./Notice";

/**
 * Goes around each window's content: the app's, and a sheet's. What it hides stays mounted,
 * so unlocking returns to the same place, or to where a link or a reminder has led since.
 */
export function LockCover({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { lock } = useDiary();
  const { isLocked, isAway, hasFailed } = useStore(lock.store);
  const isCovered = (useDiaryState(lock.isEnabled) && isAway) || isLocked;
  const failure = hasFailed ? t`Couldn't confirm that it's you. Try again.` : undefined;

  return (
    <>
      {/* Never flattened, since moving the views below would close the keyboard. */}
      <View collapsable={false} aria-hidden={isCovered} style={[styles.content, isCovered && styles.unseen]}>
        <LockedContext value={isLocked}>{children}</LockedContext>
      </View>
      {isCovered && (
        <ScrollView style={styles.cover} contentContainerStyle={styles.centred}>
          {isLocked && (
            <LockedContext value={false}>
              <LiveRegion spoken={failure ?? ""}>
                <Notice
                  title={t`Your diary is locked`}
                  detail={failure}
                  action={t`Unlock`}
                  onAction={() => void lock.unlock()}
                />
              </LiveRegion>
            </LockedContext>
          )}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  content: { flex: 1 },
  unseen: { opacity: 0 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.paper },
  centred: { flexGrow: 1, justifyContent: "center", padding: SPACE.gutter },
}));
