import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ActionRow } from "@/components/settings/Rows";
import { LinkButton } from "@/components/ui/Buttons";
import { useDiary } from "@/hooks/useDiary";
import { LINKS } from "@/links";

import { useImportUndo } from "./useImportUndo";

function useChooseFile(): () => void {
  const { importer } = useDiary();
  return () => void importer.choose().then((isChosen) => isChosen && router.navigate(LINKS.import));
}

/** Settings' way to import, and to take the last import back. */
export function ImportRow(): ReactNode {
  const { t } = useLingui();
  const { importer } = useDiary();
  const { isUndoing, undo } = useImportUndo();
  const canUndo = useStore(importer.last, Boolean);
  // The import's own page lies above Settings, and has the button until it is left.
  const isPageOpen = useStore(importer.current, Boolean);
  return (
    <>
      <ActionRow
        glyph="import"
        label={t`Import a file`}
        detail={t`Your export, Daylio, Day One, Pixels, Excel, CSV, text or Markdown`}
        testID="import-file"
        onPress={useChooseFile()}
      />
      {canUndo && !isPageOpen && (
        <ActionRow
          glyph="back"
          label={t`Undo this import`}
          detail={t`Days that you edited since stay`}
          testID="import-undo"
          busy={isUndoing}
          onPress={undo}
        />
      )}
    </>
  );
}

export function ImportLink({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.link}>
      <LinkButton
        label={t`I already have a diary`}
        testID="import-file"
        disabled={disabled}
        onPress={useChooseFile()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignItems: "center" } });
