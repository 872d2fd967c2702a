import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Field } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { useDiary } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { CORNER, SPACE, themed, THUMB } from "@/theme";

export function SearchField(): ReactNode {
  const labels = useLabels();
  const styles = useStyles();
  const { search } = useDiary();
  const { query, terms, found, isComplete } = useStore(search.store);
  const count = terms.length === 0 ? "" : isComplete ? labels.counted(found.length, "day") : "Searching…";

  return (
    <View style={styles.box}>
      <Glyph name="search" size={18} tone="quiet" />
      <View style={styles.words}>
        <Field
          testID="search-field"
          aria-label="Search your diary"
          placeholder="Search"
          value={query}
          onChangeText={search.setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.field}
        />
        <LiveRegion spoken={count}>
          <AppText testID="search-count" face="small" tone="quiet">
            {count}
          </AppText>
        </LiveRegion>
      </View>
      {query !== "" && <GlyphButton glyph="close" label="Clear search" onPress={() => search.setQuery("")} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  // With large text, the count drops under the field.
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginLeft: SPACE.sm },
  field: { flexGrow: 1, flexBasis: 130, minWidth: 0, minHeight: THUMB, marginRight: SPACE.sm },
}));
