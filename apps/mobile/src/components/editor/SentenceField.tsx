import { type DiaryDate, fitEdit, type TextRange } from "@diary/core";
import { type ReactNode, type RefObject, useRef, useState } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from "react-native";

import { Field } from "@/components/ui/Field";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useFieldText } from "@/hooks/useFieldText";
import { SENTENCE } from "@/lib/editing/fields";
import { storedDay } from "@/lib/diary/store";
import { SPACE } from "@/theme";

import { SentenceFooter } from "./SentenceFooter";
import { SentenceHint } from "./SentenceHint";

/** The only part of the editor that a keystroke re-renders. */
export function SentenceField({
  date,
  input,
}: {
  date: DiaryDate;
  input: RefObject<TextInput | null>;
}): ReactNode {
  const { store, sentences, flush } = useDiary();
  const text = useFieldText(date, SENTENCE);
  const isToday = useDiaryState((state) => date >= state.shownDate);
  // A missed day is opened in order to write it. Kept text would lie under the keyboard, though.
  const [isMissed] = useState(() => !isToday && !text && storedDay(store.getState(), date).kept.length === 0);
  const selected = useRef<TextRange>(undefined);
  // Set only after a rewrite: a controlled selection at any other time would break composition.
  const [caret, setCaret] = useState<TextRange>();
  // The text that stayed when an edit was refused. The message goes once the text changes, by any means.
  const [refusedAt, setRefusedAt] = useState<string | null>(null);

  function handleChange(typed: string): void {
    const edit = fitEdit(text, typed, selected.current);
    setCaret(edit.caret === null ? undefined : { start: edit.caret, end: edit.caret });
    setRefusedAt(edit.refused ? edit.text : null);
    sentences.type(date, edit.text);
  }

  // A browser submits on Return, but would insert a line break for Shift+Return.
  function handleKey(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key !== "Enter" || !shiftKey) return;
    event.preventDefault();
    input.current?.blur();
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => input.current?.focus()} style={styles.area}>
        <Field
          ref={input}
          face="sentence"
          testID="sentence-field"
          aria-label="Your sentence"
          placeholder={isToday ? "How was today?" : "How was this day?"}
          value={text}
          selection={caret}
          autoFocus={isMissed}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          blurOnSubmit={Platform.select({ web: true })}
          onChangeText={handleChange}
          onSelectionChange={({ nativeEvent }) => {
            selected.current = nativeEvent.selection;
            setCaret(undefined);
          }}
          onKeyPress={handleKey}
          onSubmitEditing={flush}
          onBlur={flush}
          style={styles.field}
        />
        <SentenceHint
          text={text}
          refused={refusedAt === text}
          onRewrite={(rewrite) => sentences.rewrite(date, rewrite)}
        />
      </Pressable>
      <SentenceFooter date={date} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 148, paddingTop: SPACE.gutter, paddingBottom: SPACE.md },
  field: { textAlignVertical: "top" },
});
