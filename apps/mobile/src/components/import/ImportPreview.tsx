import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useLabels } from "@/hooks/useLabels";
import type { ImportPlan } from "@/lib/state/import-plan";
import { SPACE, themed } from "@/theme";

import { describeRange, tally } from "./tally";
import { SOURCE_NAMES } from "./wording";

/** What a file holds, and what importing it would do. */
export function ImportPreview({ plan }: { plan: ImportPlan }): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const { source, days } = plan.diary;
  return (
    <View testID="import-preview" style={styles.preview}>
      <View style={styles.heading}>
        <AppText face="eyebrow">{SOURCE_NAMES[source]}</AppText>
        <AppText face="sentence" role="heading" aria-level={2}>
          {labels.counted(days.length, "day")}
        </AppText>
        {days.length > 0 && (
          <AppText face="small" tone="quiet">
            {describeRange(days, labels)}
          </AppText>
        )}
      </View>
      {!plan.hasChanges && <AppText>There is nothing new in this file.</AppText>}
      <Card style={styles.card}>
        {tally(plan, labels).map(({ label, details, count }, index) => (
          <View key={label} accessible style={[styles.row, index > 0 && styles.ruled]}>
            <View style={styles.name}>
              <AppText>{label}</AppText>
              {details.map((detail) => (
                <AppText key={detail} face="small" tone="quiet">
                  {detail}
                </AppText>
              ))}
            </View>
            {count !== undefined && <AppText tone="quiet">{labels.number(count)}</AppText>}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themed((palette) => ({
  preview: { gap: SPACE.lg },
  heading: { gap: SPACE.xs },
  card: { paddingVertical: SPACE.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  name: { flex: 1 },
}));
