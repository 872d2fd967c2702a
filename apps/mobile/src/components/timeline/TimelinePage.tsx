import { type DaySummaries, type DaySummary, type DiaryMonth, monthOf } from "@diary/core";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { MonthPicker } from "@/components/calendar/MonthPicker";
import { AppText } from "@/components/ui/AppText";
import { LinkButton } from "@/components/ui/Buttons";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiary } from "@/hooks/useDiary";
import { useStat } from "@/hooks/useStats";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { DayList } from "./DayList";
import { RunningHead } from "./MonthHeading";
import type { ListedDay } from "./rows";
import { SearchField } from "./SearchField";

const CARDS_ABOVE = 7;

const newestFirst = (summaries: DaySummaries): DaySummary[] => summaries.slice().reverse();

export function TimelinePage(): ReactNode {
  const labels = useLabels();
  const { months, search } = useDiary();
  const goTo = useGoTo();
  const entries = useStat(newestFirst);
  const { terms, found, isComplete } = useStore(search.store);
  const days: readonly ListedDay[] = terms.length > 0 ? found : entries;
  const newest = days[0];
  const picker = useSheet<DiaryMonth>();
  const [reading, setReading] = useState<DiaryMonth | null>(null);
  const [opening, setOpening] = useState({ key: 0, month: null as DiaryMonth | null });

  function openAt(month: DiaryMonth | null): void {
    setOpening(({ key }) => ({ key: key + 1, month }));
    setReading(null);
  }
  useScrollToTop(useRef({ scrollToTop: () => openAt(null) }));

  function pickFrom(month: DiaryMonth): void {
    Keyboard.dismiss();
    picker.open(month);
  }

  async function jumpTo(month: DiaryMonth): Promise<void> {
    picker.close();
    // A search may have found nothing in that month.
    const day = days.find(({ date }) => monthOf(date) <= month) ?? days[days.length - 1];
    if (!day) return;
    // Cards grow when their words arrive, which would push the month away from the top.
    const index = days.indexOf(day);
    const near = days.slice(Math.max(0, index - CARDS_ABOVE), index + 1);
    await Promise.all(near.map(({ date }) => months.load(date)));
    openAt(index === 0 ? null : monthOf(day.date));
  }

  function whenEmpty(): ReactElement | null {
    if (terms.length === 0) {
      return (
        <View style={styles.notice}>
          <Notice title="Your first sentence will appear here" action="Go to Today" onAction={goTo.today} />
        </View>
      );
    }
    return isComplete ? (
      <AppText tone="quiet" style={styles.nothing}>
        Nothing found. Try fewer or shorter words.
      </AppText>
    ) : null;
  }

  const header = (
    <View style={styles.header}>
      <PageHeader
        eyebrow={entries.length > 0 ? labels.counted(entries.length, "entry", "entries") : "No entries yet"}
        title="Timeline"
      >
        {newest && (
          // The running head takes over from it.
          <View aria-hidden={reading !== null} style={styles.jump}>
            <LinkButton
              label="Jump to month"
              disabled={reading !== null}
              onPress={() => pickFrom(monthOf(newest.date))}
            />
          </View>
        )}
      </PageHeader>
      <SearchField />
    </View>
  );

  return (
    <Page>
      <View style={styles.list}>
        {reading && <RunningHead month={reading} onJump={() => pickFrom(reading)} />}
        <DayList
          key={opening.key}
          days={days}
          terms={terms}
          openAt={opening.month}
          header={header}
          empty={whenEmpty()}
          onRead={setReading}
        />
      </View>
      {picker.subject && (
        <MonthPicker month={picker.subject} onPick={(month) => void jumpTo(month)} onClosed={picker.close} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: SPACE.gutter },
  jump: { marginRight: SPACE.md },
  notice: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
  nothing: { padding: SPACE.block, textAlign: "center" },
});
