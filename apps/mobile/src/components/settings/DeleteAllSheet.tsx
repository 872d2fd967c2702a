import { ph } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Field } from "@/components/ui/Field";
import { verbatim } from "@/components/ui/wording";
import { useBusy } from "@/hooks/useBusy";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { CORNER, SPACE, themed } from "@/theme";

const IN_ANY_LANGUAGE = "delete";
/** As much of the field as could matter. */
const OPENING = /^.{0,24}/su;

/** Without spaces, capitals and accents, or the full width of a Japanese or Chinese keyboard's letters. */
const plain = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\s\u0300-\u036f]/g, "")
    .toLowerCase();

export function DeleteAllSheet({ onClosed }: { onClosed: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const diary = useDiary();
  const folder = useDiaryState((state) => state.settings.backupFolder?.name);
  const [typed, setTyped] = useState("");
  // The sheet would cover the toast of a failure.
  const [busy, deleteAll] = useBusy(() => diary.deleteAll().then(onClosed));
  const word = t({
    message: "delete",
    context: "the word to type",
    comment: "One common word, easy to type",
  });
  const isConfirmed = [plain(word), IN_ANY_LANGUAGE].includes(plain(typed));

  return (
    <ConfirmationSheet
      title={t`Delete all data?`}
      onClosed={onClosed}
      controls={
        <>
          <AppText face="small">{t`Type “${word}” to confirm`}</AppText>
          <Field
            aria-label={t`Type ${word} to confirm`}
            testID="delete-all-word"
            value={typed}
            onChangeText={(text) => setTyped(OPENING.exec(text)?.[0] ?? "")}
            readOnly={busy}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.field}
          />
          <TextButton
            label={busy ? t`Deleting…` : t`Delete everything`}
            testID="delete-all-confirm"
            disabled={busy || !isConfirmed}
            onPress={deleteAll}
          />
        </>
      }
    >
      <AppText tone="quiet">
        {t`This erases every entry, task, reminder and setting, and can't be undone.`}
      </AppText>
      {folder !== undefined && (
        <AppText tone="quiet">{t`Backups stop. The files in the folder “${ph({ folder: verbatim(folder) })}” stay there.`}</AppText>
      )}
    </ConfirmationSheet>
  );
}

const useStyles = themed((palette) => ({
  field: { padding: SPACE.md, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.quiet },
}));
