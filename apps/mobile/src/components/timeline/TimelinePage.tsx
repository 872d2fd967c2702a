import { countBefore, counted, type DayMark, type DiaryMonth, type Outline, shiftMonth } from "@diary/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/ui/Buttons";
import { Notice } from "@/components/ui/Notice";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiary } from "@/hooks/useDiary";
import { useFigure } from "@/hooks/useFigures";
import { useGoTo } from "@/hooks/useGoTo";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { EntryCard } from "./EntryCard";
import { MonthPicker } from "./MonthPicker";

const newestFirst = (outline: Outline): DayMark[] => outline.slice().reverse();
const renderCard = ({ item }: { item: DayMark }) => <EntryCard mark={item} />;
const dateOf = (mark: DayMark): string => mark.date;

export function TimelinePage(): ReactNode {
  const { store } = useDiary();
  const goTo = useGoTo();
  const marks = useFigure(newestFirst);
  const list = useRef<FlashListRef<DayMark>>(null);
  const picker = useSheet<true>();

  function jumpTo(month: DiaryMonth): void {
    picker.close();
    const index = marks.length - countBefore(store.getState().outline, shiftMonth(month, 1));
    void list.current?.scrollToIndex({ index, animated: false });
  }

  if (marks.length === 0) {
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
        <PageHeader eyebrow={counted(marks.length, "entry", "entries")} title="Timeline">
          <TextButton look="pill" label="Jump to month" onPress={() => picker.open(true)} />
        </PageHeader>
      </View>
      <FlashList ref={list} data={marks} renderItem={renderCard} keyExtractor={dateOf} />
      {picker.subject && <MonthPicker onPick={jumpTo} onClosed={picker.close} />}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.gutter } });
