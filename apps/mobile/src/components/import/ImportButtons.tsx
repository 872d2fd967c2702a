import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/settings/Rows";
import { LinkButton } from "@/components/ui/Buttons";
import { useDiary } from "@/hooks/useDiary";
import { LINKS } from "@/links";

function useChooseFile(): () => void {
  const { importer } = useDiary();
  return () => void importer.choose().then((isChosen) => isChosen && router.navigate(LINKS.import));
}

export function ImportRow(): ReactNode {
  return (
    <ActionRow
      glyph="import"
      label="Import a file"
      detail="Your export, or another app's"
      testID="import-file"
      onPress={useChooseFile()}
    />
  );
}

export function ImportLink({ disabled }: { disabled: boolean }): ReactNode {
  return (
    <View style={styles.link}>
      <LinkButton
        label="I already have a diary"
        testID="import-file"
        disabled={disabled}
        onPress={useChooseFile()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignItems: "center" } });
