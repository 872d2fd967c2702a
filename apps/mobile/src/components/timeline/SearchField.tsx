import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { GlyphButton } from "@/components/ui/Buttons";
import { Field } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { useDiary } from "@/hooks/useDiary";
import { CORNER, SPACE, themed, THUMB } from "@/theme";

export function SearchField(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { search } = useDiary();
  const query = useStore(search.store, (state) => state.query);

  return (
    <View style={styles.box}>
      <Glyph name="search" size={18} tone="quiet" />
      <Field
        testID="search-field"
        aria-label={t`Search your diary`}
        placeholder={t({ message: "Search", comment: "In the empty search field" })}
        value={query}
        onChangeText={search.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.field}
      />
      {query !== "" && (
        <GlyphButton glyph="close" label={t`Clear search`} onPress={() => search.setQuery("")} />
      )}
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
  field: { flex: 1, minWidth: 0, minHeight: THUMB, marginHorizontal: SPACE.sm },
}));
