import { useBottomSheet } from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { Sheet } from "@/components/ui/Sheet";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

export interface ListOption {
  label: string;
  detail?: string;
  isChosen: boolean;
  choose: () => void;
}

interface OptionRowProps {
  label: string;
  /** The title of its sheet. */
  question: string;
  options: ListOption[];
  testID: string;
}

/** Shows what is chosen, and opens a sheet with the other options. */
export function OptionRow({ label, question, options, testID }: OptionRowProps): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet<true>();
  const chosen = options.find(({ isChosen }) => isChosen);
  return (
    <>
      <Press testID={testID} style={styles.row} onPress={() => sheet.open(true)}>
        <SpaceBetween style={styles.words}>
          <AppText>{label}</AppText>
          <AppText
            tone={chosen ? "quiet" : "ink"}
            weight={chosen ? "regular" : "strong"}
            style={styles.shrinks}
          >
            {chosen?.label ?? t`Choose`}
          </AppText>
        </SpaceBetween>
        <Glyph name="down" size={18} tone="quiet" />
      </Press>
      {sheet.subject && (
        <Sheet label={question} onClosed={sheet.close}>
          <AppText face="title" role="heading">
            {question}
          </AppText>
          <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
              <Option key={index} {...option} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function Option({ label, detail, isChosen, choose }: ListOption): ReactNode {
  const { close } = useBottomSheet();
  function onPress(): void {
    choose();
    close();
  }
  return (
    <Press role="radio" aria-checked={isChosen} style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText face="small" tone="quiet" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {isChosen && <Glyph name="check" size={20} />}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingVertical: SPACE.sm },
  words: { flex: 1 },
  shrinks: { flexShrink: 1 },
});
