import { type DiaryDate, storedText } from "@diary/core";
import { useState } from "react";

import { type FieldId, savedText, typedText } from "@/lib/editing/fields";

import { useDiaryState } from "./useDiary";

/** A field's text. A save trims it, so the spelling that was typed is shown for as long as it means the same. */
export function useFieldText(date: DiaryDate, field: FieldId): string {
  const typed = useDiaryState((state) => typedText(state, date, field));
  const saved = useDiaryState((state) => savedText(state, date, field));
  const [shown, setShown] = useState(typed ?? saved);
  const text = typed ?? (storedText(shown) === saved ? shown : saved);
  if (text !== shown) setShown(text);
  return text;
}
