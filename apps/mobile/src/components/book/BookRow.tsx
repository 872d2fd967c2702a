import { usualPaper } from "@diary/core";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/settings/Rows";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { useBusy } from "@/hooks/useBusy";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { type BookChoice, BookSheet } from "./BookSheet";

/** Saves the book at one tap. The line under it says which years and paper, and changes them. */
export function BookRow(): ReactNode {
  const diary = useDiary();
  const device = useDevice();
  const sheet = useSheet<true>();
  const hasEntries = useDiaryState((state) => state.summaries.length > 0);
  const [choice, setChoice] = useState<BookChoice>(() => ({
    year: null,
    paper: usualPaper(device.region().country),
  }));
  const [busy, save] = useBusy(() => {
    sheet.close();
    return diary.saveBook(choice.year, choice.paper);
  });

  return (
    <>
      <ActionRow glyph="book" label="Save as a book" testID="export-book" busy={busy} onPress={save} />
      {hasEntries && (
        <Press testID="book-choice" disabled={busy} onPress={() => sheet.open(true)} style={styles.choice}>
          <View style={styles.line}>
            <AppText face="small" tone="quiet" style={styles.text}>
              {`${choice.year ?? "All years"}, on ${choice.paper} paper`}
            </AppText>
            <View>
              <Glyph name="down" size={16} tone="quiet" />
            </View>
          </View>
        </Press>
      )}
      {sheet.subject && (
        <BookSheet choice={choice} onChange={setChoice} onSave={save} onClosed={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Tucked under the row's label, where other rows have their detail.
  choice: {
    alignSelf: "flex-start",
    justifyContent: "flex-start",
    maxWidth: "100%",
    marginTop: -10,
    paddingLeft: 44,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.md,
  },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  text: { flexShrink: 1 },
});
