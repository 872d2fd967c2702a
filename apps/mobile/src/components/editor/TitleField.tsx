import { type DiaryDate, MAX_CODE_UNITS, TASKS_PER_DAY, TITLE_LIMIT } from "@diary/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { AppState, Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Unfold } from "@/components/ui/Unfold";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { fieldText, NEW_TASK, titleVerdict } from "@/lib/editing/fields";
import { SPACE } from "@/theme";

import { TitleSuggestions } from "./TitleSuggestions";

const TITLE_REFUSALS = {
  empty: msg`A task needs a title.`,
  "too-long": msg`A task can have up to ${TITLE_LIMIT} characters.`,
  "day-full": msg`A day can have up to ${TASKS_PER_DAY} tasks.`,
};

/** A field also loses focus when another app or window takes it. The diarist has not finished then. */
const isInFront = (): boolean =>
  AppState.currentState === "active" && (Platform.OS !== "web" || document.hasFocus());

/** The add field, or a task being edited. Return or leaving the field saves it. */
export function TitleField({ date, id }: { date: DiaryDate; id: string }): ReactNode {
  const { t } = useLingui();
  const { tasks } = useDiary();
  // Today can be open in two editors at once, and the covered one must not take the keyboard.
  const onScreen = useIsFocused();
  const wasTapped = useDiaryState((state) => state.editedTask === id);
  const isNew = id === NEW_TASK;
  const text = useDiaryState((state) => fieldText(state, date, id));
  const kind = useDiaryState((state) => titleVerdict(state, date, id).kind);
  // Answers what the text itself doesn't show: Return on an empty add field, or a paste that was not taken.
  const [answer, setAnswer] = useState("");
  const [hasFocus, setHasFocus] = useState(false);
  const refusal =
    answer || (kind === "accepted" || (kind === "empty" && isNew) ? "" : t(TITLE_REFUSALS[kind]));

  function handleChange(typed: string): void {
    const isHuge = typed.length > MAX_CODE_UNITS;
    setAnswer(isHuge ? t`That text wasn't added. A task can have up to ${TITLE_LIMIT} characters.` : "");
    if (!isHuge) tasks.typeTitle(date, id, typed);
  }

  return (
    <View>
      <View style={styles.line}>
        <Glyph name={isNew ? "plus" : "check"} size={16} tone="quiet" />
        <Field
          testID={isNew ? "task-add" : undefined}
          aria-label={isNew ? t`Add something you did` : t`Task title`}
          placeholder={isNew ? t`Add something you did` : undefined}
          value={text}
          autoFocus={wasTapped && onScreen}
          // The keyboard stays up, ready for the next task or for a correction.
          submitBehavior="submit"
          blurOnSubmit={Platform.select({ web: false })}
          onChangeText={handleChange}
          onSubmitEditing={() =>
            kind === "empty" ? setAnswer(t(TITLE_REFUSALS.empty)) : tasks.submitTitle(date, id)
          }
          onFocus={() => setHasFocus(true)}
          onBlur={() => {
            setHasFocus(false);
            setAnswer("");
            if (isInFront()) tasks.submitTitle(date, id);
          }}
          style={styles.field}
        />
      </View>
      {isNew && hasFocus && (
        <TitleSuggestions
          date={date}
          typed={text}
          onPick={(title) => {
            tasks.typeTitle(date, id, title);
            tasks.submitTitle(date, id);
          }}
        />
      )}
      <LiveRegion spoken={refusal}>
        <Unfold>
          {refusal !== "" && (
            <AppText face="small" weight="strong" style={styles.refusal}>
              {refusal}
            </AppText>
          )}
        </Unfold>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  field: { flex: 1, minWidth: 0, paddingVertical: SPACE.md },
  refusal: { paddingLeft: SPACE.lg + SPACE.md, paddingBottom: SPACE.sm },
});
