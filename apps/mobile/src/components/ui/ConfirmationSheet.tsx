import { useBottomSheet } from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { TextButton } from "./Buttons";
import { useKeyboardState } from "./keyboard";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps {
  title: string;
  /** They stay in view above the keyboard, while the explanation scrolls. */
  controls: ReactNode;
  onClosed: () => void;
  children: ReactNode;
}

/** Asks before a step that has no Undo. */
export function ConfirmationSheet({
  title,
  controls,
  onClosed,
  children,
}: ConfirmationSheetProps): ReactNode {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <Sheet
      label={title}
      onClosed={onClosed}
      footer={
        <>
          {controls}
          {/* Cancel gives way, so that large text on a small phone still leaves the controls in view. */}
          {keyboardHeight > 0 ? (
            <View testID="keyboard-room" style={{ height: keyboardHeight }} />
          ) : (
            <Cancel />
          )}
        </>
      }
    >
      <AppText face="title" role="heading">
        {title}
      </AppText>
      {children}
    </Sheet>
  );
}

function Cancel(): ReactNode {
  const { t } = useLingui();
  const { close } = useBottomSheet();
  return <TextButton look="bare" label={t`Cancel`} onPress={() => close()} />;
}
