import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 400;
const TICK_MS = 50;
/** How far a second tap strays from the first. Less than a touch target, so a neighbour can be tapped at once. */
const REACH = 24;

const useLastTap = create<{ at: { left: number; top: number } | null }>(() => ({ at: null }));

/**
 * Shields the spot of a tap, so that the second half of a double tap can't act on what appears there.
 * Returns false for a second half that came before the shield was drawn.
 */
export function claimTap(event?: { nativeEvent: { pageX?: number; pageY?: number } }): boolean {
  const { pageX: left = 0, pageY: top = 0 } = event?.nativeEvent ?? {};
  // A key or a screen reader presses without a position.
  if (left === 0 && top === 0) return true;
  const { at } = useLastTap.getState();
  if (at && Math.abs(at.left - left) < REACH && Math.abs(at.top - top) < REACH) return false;
  useLastTap.setState({ at: { left, top } });
  return true;
}

/** Goes on top of each window: the app's, and a sheet's. */
export function TapShield(): ReactNode {
  const { at } = useLastTap();

  // A slow drawing holds up the second tap. It would use up a single timer, but takes only one of these ticks.
  useEffect(() => {
    if (!at) return;
    let ticksLeft = DOUBLE_TAP_MS / TICK_MS;
    const ticks = setInterval(() => {
      if (--ticksLeft === 0) useLastTap.setState({ at: null });
    }, TICK_MS);
    return () => clearInterval(ticks);
  }, [at]);

  return at && <View collapsable={false} style={[styles.shield, at]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: REACH * 2,
    height: REACH * 2,
    margin: -REACH,
    // On Android, Gesture Handler looks through a view that has no background.
    backgroundColor: "#80808001",
  },
});
