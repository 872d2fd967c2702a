import { hasDayToReread } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LinkButton } from "@/components/ui/Buttons";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useStat } from "@/hooks/useStats";
import { SPACE } from "@/theme";

import { SearchField } from "./SearchField";
import { SearchSummary } from "./SearchSummary";

interface TimelineHeaderProps {
  /** Null while no day is listed. */
  onJump: (() => void) | null;
  /** The running head has taken over the jump. */
  isScrolledAway: boolean;
  onRandomDay: () => void;
}

export function TimelineHeader({ onJump, isScrolledAway, onRandomDay }: TimelineHeaderProps): ReactNode {
  const { t } = useLingui();
  const entries = useDiaryState((state) => state.summaries.length);
  const hasPast = useStat(hasDayToReread);
  const count =
    entries > 0 ? t`${plural(entries, { one: "# entry", other: "# entries" })}` : t`No entries yet`;
  return (
    <View style={styles.header}>
      <PageHeader eyebrow={count} title={t`Timeline`}>
        <View style={styles.links}>
          {hasPast && <LinkButton testID="random-day" label={t`Random day`} onPress={onRandomDay} />}
          {/* It stays while a search finds nothing, or the field could move under the typing. */}
          {entries > 0 && (
            <View aria-hidden={isScrolledAway} style={[styles.jump, !onJump && styles.disabled]}>
              <LinkButton
                testID="month-picker"
                label={t`Jump to month`}
                disabled={isScrolledAway || !onJump}
                onPress={() => onJump?.()}
              />
            </View>
          )}
        </View>
      </PageHeader>
      <SearchField />
      <SearchSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    columnGap: SPACE.lg,
    marginRight: SPACE.md,
    marginVertical: -SPACE.md,
  },
  jump: { flexShrink: 1 },
  disabled: { opacity: 0.35 },
});
