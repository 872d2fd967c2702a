import { type ReactNode, useContext, useEffect, useRef, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";

import { RoomUnderCaret } from "./Page";

interface AboveKeyboardProps {
  /** Whether the field that this lies under has the focus. */
  isActive: boolean;
  /** The content is brought back into view whenever this changes. */
  revision: string;
  /** Room to leave under the content. */
  clearance: number;
  children: ReactNode;
}

/** Keeps what lies right under a field in view while the keyboard is up. */
export function AboveKeyboard({ isActive, revision, clearance, children }: AboveKeyboardProps): ReactNode {
  const view = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const windowHeight = useWindowDimensions().height;
  const askForRoom = useContext(RoomUnderCaret);
  const isNeeded = isActive && height > 0;

  useEffect(() => {
    if (Platform.OS !== "web") return askForRoom(isNeeded ? height + clearance : 0);
    if (!isNeeded) return;
    // A browser's keyboard shrinks the window, and the scroll view doesn't hear of it.
    const element = view.current as unknown as HTMLElement;
    element.style.scrollMarginBottom = `${clearance}px`;
    element.scrollIntoView({ block: "nearest" });
  }, [askForRoom, isNeeded, height, clearance, windowHeight, revision]);

  return (
    <View ref={view} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
