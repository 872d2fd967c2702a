import { countBefore, type DaySummaries, type DaySummary, type DiaryMonth, shiftMonth } from "@diary/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/ui/Buttons";
import { Notice } from "@/components/ui/Notice";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiary } from "@/hooks/useDiary";
import { useFigure } from "@/hooks/useFigures";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { EntryCard } from "./EntryCard";
import { landOn } from "./land-on";
import { MonthPicker } from "./MonthPicker";

const NEAR_CARDS = 15;

const newestFirst = (summaries: DaySummaries): DaySummary[] => summaries.slice().reverse();
const renderCard = ({ item }: { item: DaySummary }): ReactElement => <EntryCard summary={item} />;
const dateOf = (summary: DaySummary): string => summary.date;

export function TimelinePage(): ReactNode {
  const labels = useLabels();
  const { store, months } = useDiary();
  const goTo = useGoTo();
  const entries = useFigure(newestFirst);
  const list = useRef<FlashListRef<DaySummary>>(null);
  const picker = useSheet<true>();

  async function jumpTo(month: DiaryMonth): Promise<void> {
    picker.close();
    const index = entries.length - countBefore(store.getState().summaries, shiftMonth(month, 1));
    // Cards grow when their words arrive, which would push the month away from the top.
    const near = entries.slice(Math.max(0, index - NEAR_CARDS), index + NEAR_CARDS);
    await Promise.all(near.map((summary) => months.load(summary.date)));
    if (list.current) await landOn(list.current, index);
  }

  if (entries.length === 0) {
    return (
      <Page>
        <Scroller>
          <PageHeader eyebrow="No entries yet" title="Timeline" />
          <Notice title="Your first sentence will appear here" action="Go to Today" onAction={goTo.today} />
        </Scroller>
      </Page>
    );
  }
  return (
    <Page>
      <View style={styles.header}>
        <PageHeader eyebrow={labels.counted(entries.length, "entry", "entries")} title="Timeline">
          <TextButton look="pill" label="Jump to month" onPress={() => picker.open(true)} />
        </PageHeader>
      </View>
      {/* The list holds its place as cards change. The key makes a new top card the exception. */}
      <FlashList
        key={entries[0]?.date}
        ref={list}
        data={entries}
        renderItem={renderCard}
        keyExtractor={dateOf}
      />
      {picker.subject && <MonthPicker onPick={(month) => void jumpTo(month)} onClosed={picker.close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.gutter + SPACE.md },
});
