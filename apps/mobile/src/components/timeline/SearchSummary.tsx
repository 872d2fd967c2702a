import { compareScores } from "@diary/core";
import { ph, plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

/** How many days a search found, and how their scores compare with the whole diary's. */
export function SearchSummary(): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { terms, found, isComplete } = useStore(useDiary().search.store);
  const summaries = useDiaryState((state) => state.summaries);

  const days = found.length;
  const count = isComplete ? t`${plural(days, { one: "# day", other: "# days" })}` : t`Searching…`;
  const scores = isComplete ? compareScores(found, summaries) : null;
  const comparison =
    scores &&
    t({
      message: `average ${ph({ average: labels.number(scores.average, 1) })}, usually ${ph({ usual: labels.number(scores.usual, 1) })}`,
      comment: "After “156 days · ”: the average score of the days found, then of the whole diary",
    });
  const rest = comparison ? ` · ${comparison}` : "";

  return (
    <LiveRegion spoken={terms.length > 0 ? count + rest : ""}>
      {terms.length > 0 && (
        <AppText testID="search-summary" face="small" style={styles.summary}>
          <AppText testID="search-count" face="small" weight="strong">
            {count}
          </AppText>
          {rest}
        </AppText>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACE.sm } });
