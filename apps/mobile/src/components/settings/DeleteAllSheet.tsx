import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Field } from "@/components/ui/Field";
import { useBusy } from "@/hooks/useBusy";
import { useDiary } from "@/hooks/useDiary";
import { CORNER, SPACE, themed } from "@/theme";

const CONFIRMATION = "delete";
/** As much of the field as could matter. */
const OPENING = /^.{0,24}/su;

export function DeleteAllSheet({ onClosed }: { onClosed: () => void }): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const [typed, setTyped] = useState("");
  // The sheet would cover the toast of a failure.
  const [busy, deleteAll] = useBusy(() => diary.deleteAll().then(onClosed));
  // NFKC accepts the full-width letters of a Japanese or Chinese keyboard.
  const isConfirmed = typed.normalize("NFKC").replace(/\s/g, "").toLowerCase() === CONFIRMATION;

  return (
    <ConfirmationSheet
      title="Delete all data?"
      onClosed={onClosed}
      controls={
        <>
          <AppText face="small" weight="medium">{`Type “${CONFIRMATION}” to confirm`}</AppText>
          <Field
            aria-label={`Type ${CONFIRMATION} to confirm`}
            value={typed}
            onChangeText={(text) => setTyped(OPENING.exec(text)?.[0] ?? "")}
            readOnly={busy}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.field}
          />
          <TextButton
            label={busy ? "Deleting…" : "Delete everything"}
            disabled={busy || !isConfirmed}
            onPress={deleteAll}
          />
        </>
      }
    >
      <AppText tone="quiet">
        This erases every entry, task, reminder and setting, and can't be undone.
      </AppText>
    </ConfirmationSheet>
  );
}

const useStyles = themed((palette) => ({
  field: { padding: SPACE.md, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.quiet },
}));
