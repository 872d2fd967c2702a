import { type ReactNode, useEffect, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { useDiary } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import type { Losses } from "@/lib/data";
import { SPACE } from "@/theme";

import { describeLosses } from "./describe-losses";

const COUNTING = { readable: "Reading your diary…", lost: "This can take a moment." };

export function LossReport(): ReactNode {
  const { rescue } = useDiary();
  const labels = useLabels();
  const [losses, setLosses] = useState<Losses>();
  useEffect(() => void rescue.countLosses().then(setLosses), [rescue]);

  const { readable, lost } = losses ? describeLosses(losses, labels) : COUNTING;
  return (
    <Card>
      <LiveRegion testID="rescue-report" spoken={`${readable}. ${lost}`} style={{ gap: SPACE.xs }}>
        <AppText weight="strong">{readable}</AppText>
        <AppText tone="quiet">{lost}</AppText>
      </LiveRegion>
    </Card>
  );
}
