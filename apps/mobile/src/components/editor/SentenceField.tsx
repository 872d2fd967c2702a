import {
  type DiaryDate,
  fitEdit,
  isUnfinished,
  judgeSentence,
  type Rewrite,
  suggestRewrite,
  type TextRange,
} from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, type RefObject, useRef, useState } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from "react-native";

import { AboveKeyboard } from "@/components/ui/AboveKeyboard";
import { Field } from "@/components/ui/Field";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useFieldText } from "@/hooks/useFieldText";
import { storedDay } from "@/lib/diary/store";
import { fieldText, SENTENCE } from "@/lib/editing/fields";
import { SPACE, TOAST_HEIGHT } from "@/theme";

import { SentenceFooter } from "./SentenceFooter";
import { SentenceHint } from "./SentenceHint";

/** What Safari reports for the Return that confirms a composition. */
const COMPOSING_KEY_CODE = 229;

interface SentenceFieldProps {
  date: DiaryDate;
  isTab: boolean;
  input: RefObject<TextInput | null>;
}

/** The only part of the editor that a keystroke re-renders. */
export function SentenceField({ date, isTab, input }: SentenceFieldProps): ReactNode {
  const { t } = useLingui();
  const { store, sentences, flush } = useDiary();
  const text = useFieldText(date, SENTENCE);
  const isToday = useDiaryState((state) => date >= state.shownDate);
  const canUndo = useDiaryState((state) => state.history.length > 0);
  // A blank day is opened in order to write it. Unsaved text would lie under the keyboard, though.
  const [opensToType] = useState(
    () => !isTab && !text && !storedDay(store.getState(), date).kept.some(isUnfinished),
  );
  const [hasFocus, setHasFocus] = useState(false);
  const selected = useRef<TextRange>(undefined);
  // Set only when the app has changed the text: a controlled selection at any other time would break composition.
  const [selection, setSelection] = useState<TextRange>();
  const setCaret = (at: number | null): void =>
    setSelection(at === null ? undefined : { start: at, end: at });
  // What was refused while the field held this text. It is forgotten once the text changes, by any means.
  const [refused, setRefused] = useState<{ text: string; edit?: boolean; returns?: number }>();
  if (refused && refused.text !== text) setRefused(undefined);
  const refusedReturns = refused?.returns ?? 0;

  function handleChange(typed: string): void {
    const edit = fitEdit(text, typed, selected.current);
    setCaret(edit.caret);
    setRefused(edit.refused ? { text, edit: true } : undefined);
    sentences.type(date, edit.text);
  }

  function handleRewrite(rewrite: Rewrite): void {
    sentences.rewrite(date, rewrite);
    input.current?.focus();
    setCaret(rewrite.sentence.length);
  }

  /** The keyboard closes only on a save, since its closing is what tells a tired diarist that the day is done. */
  function handleReturn(): void {
    // Autocorrection changes the text with the same key, before it is drawn.
    const typed = fieldText(store.getState(), date);
    const rewrite = suggestRewrite(typed);
    flush();
    if (rewrite?.looksTheSame) sentences.rewrite(date, rewrite);
    else if (judgeSentence(typed).kind !== "accepted")
      return setRefused({ text: typed, returns: refusedReturns + 1 });
    input.current?.blur();
  }

  // A browser's multiline field can submit only by losing the focus, so Return is caught here.
  function handleBrowserKey(event: TextInputKeyPressEvent): void {
    const { key, keyCode, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== "Enter" || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    event.preventDefault();
    handleReturn();
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => input.current?.focus()} style={styles.area}>
        <Field
          ref={input}
          face="sentence"
          testID="sentence-field"
          aria-label={t`Your sentence`}
          placeholder={isToday ? t`How was today?` : t`How was this day?`}
          value={text}
          selection={selection}
          autoFocus={opensToType}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          onChangeText={handleChange}
          onSelectionChange={({ nativeEvent }) => {
            selected.current = nativeEvent.selection;
            setCaret(null);
          }}
          onKeyPress={Platform.OS === "web" ? handleBrowserKey : undefined}
          onSubmitEditing={handleReturn}
          onFocus={() => setHasFocus(true)}
          onBlur={() => {
            setHasFocus(false);
            flush();
          }}
          style={styles.field}
        />
        <AboveKeyboard
          isActive={hasFocus}
          revision={text + refusedReturns}
          clearance={SPACE.sm + (canUndo ? TOAST_HEIGHT : 0)}
        >
          <SentenceHint
            text={text}
            wasEditRefused={refused?.edit ?? false}
            refusedReturns={refusedReturns}
            onRewrite={handleRewrite}
          />
        </AboveKeyboard>
      </Pressable>
      <SentenceFooter date={date} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 132, paddingTop: SPACE.gutter, paddingBottom: SPACE.md },
  field: { textAlignVertical: "top" },
});
