import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Field } from "@/components/ui/Field";
import { useDiary } from "@/hooks/useDiary";
import { CORNER, SPACE, themed } from "@/theme";

import { ActionRow, TextRow } from "./Rows";

const CONFIRMATION = "delete";

export function DeleteAll(): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const [typed, setTyped] = useState<string | null>(null);

  if (typed === null) return <ActionRow glyph="trash" label="Delete all data" onPress={() => setTyped("")} />;

  // NFKC accepts the full-width letters of a Japanese or Chinese keyboard.
  const confirmed = typed.normalize("NFKC").replace(/\s/g, "").toLowerCase() === CONFIRMATION;
  return (
    <TextRow>
      <AppText>{`This erases every entry, task, reminder and setting, and can't be undone. Type “${CONFIRMATION}” to confirm.`}</AppText>
      <Field
        aria-label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.field}
      />
      <TextButton label="Delete everything" disabled={!confirmed} onPress={() => void diary.deleteAll()} />
      <TextButton look="bare" label="Cancel" onPress={() => setTyped(null)} />
    </TextRow>
  );
}

const useStyles = themed((palette) => ({
  field: { padding: SPACE.md, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.quiet },
}));
