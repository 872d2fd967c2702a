import { MAX_CODE_UNITS } from "@diary/core";
import { useLingui } from "@lingui/react";
import type { ReactNode, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useIsLocked } from "@/hooks/useIsLocked";
import { FACES, usePalette } from "@/theme";
import { scriptStyle } from "@/theme/faces";

import { directionOf } from "./direction";

interface FieldProps extends TextInputProps {
  face?: "sentence" | "body";
  ref?: Ref<TextInput>;
  "aria-label": string;
}

/** A bare text input with a monochrome caret and keyboard. */
export function Field({ face = "body", style, ...rest }: FieldProps): ReactNode {
  const palette = usePalette();
  const isLocked = useIsLocked();
  const script = scriptStyle(useLingui().i18n.locale, FACES[face].weight);
  return (
    <TextInput
      maxFontSizeMultiplier={FACES[face].maxScale}
      placeholderTextColor={palette.quiet}
      // iOS derives the caret and a translucent highlight from one colour; Android paints it solid.
      selectionColor={Platform.OS === "android" ? palette.levels[1] : palette.ink}
      cursorColor={palette.ink}
      selectionHandleColor={palette.ink}
      keyboardAppearance={palette.scheme}
      // Keeps the diary away from autofill services.
      autoComplete="off"
      importantForAutofill="no"
      // eslint-disable-next-line no-restricted-syntax -- Far past any limit: it only keeps a huge paste from being laid out.
      maxLength={MAX_CODE_UNITS * 2}
      returnKeyType="done"
      style={[
        FACES[face].style,
        script,
        styles.bare,
        { color: palette.ink },
        directionOf(rest.value ?? ""),
        style,
      ]}
      {...rest}
      // The lock takes the focus away, which is not the diarist leaving the field.
      {...(isLocked && { editable: false, onBlur: undefined })}
    />
  );
}

const styles = StyleSheet.create({ bare: { padding: 0 } });
