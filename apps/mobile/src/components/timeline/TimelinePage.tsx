import {
  type DaySummaries,
  type DaySummary,
  dayToReread,
  type DiaryDate,
  type DiaryMonth,
  monthOf,
} from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { DaySheet } from "@/components/calendar/DaySheet";
import { MonthPicker } from "@/components/calendar/MonthPicker";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { useDiary } from "@/hooks/useDiary";
import { useStat } from "@/hooks/useStats";
import { useGoTo } from "@/hooks/useGoTo";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { DayList } from "./DayList";
import { RunningHead } from "./MonthHeading";
import type { ListedDay } from "./rows";
import { TimelineHeader } from "./TimelineHeader";

const CARDS_ABOVE = 7;
const NO_TERMS = [] as const;

const newestFirst = (summaries: DaySummaries): DaySummary[] => summaries.slice().reverse();

export function TimelinePage(): ReactNode {
  const { t } = useLingui();
  const { store, months, search } = useDiary();
  const goTo = useGoTo();
  const entries = useStat(newestFirst);
  // The entries stay until there are results to take their place.
  const terms = useStore(search.store, (state) => (state.hasBegun ? state.terms : NO_TERMS));
  const days: readonly ListedDay[] = useStore(search.store, ({ found }) =>
    terms.length > 0 ? found : entries,
  );
  const isComplete = useStore(search.store, (state) => state.isComplete);
  const newest = days[0];
  const picker = useSheet<DiaryMonth>();
  const sheet = useSheet<DiaryDate>();
  const lastRandom = useRef<DiaryDate>(undefined);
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
    const index = days.findIndex(({ date }) => date.startsWith(month));
    // Cards grow when their words arrive, which would push the month away from the top.
    const near = days.slice(Math.max(0, index - CARDS_ABOVE), index + 1);
    await Promise.all(near.map(({ date }) => months.load(date)));
    picker.close();
    openAt(index > 0 ? month : null);
  }

  function openRandomDay(): void {
    Keyboard.dismiss();
    const { summaries, today } = store.getState();
    lastRandom.current = dayToReread(summaries, today, lastRandom.current, Math.random());
    if (lastRandom.current) sheet.open(lastRandom.current);
  }

  function whenEmpty(): ReactElement | null {
    if (terms.length === 0) {
      return (
        <View style={styles.notice}>
          <Notice
            title={t`Your first sentence will appear here`}
            action={t`Go to Today`}
            onAction={goTo.today}
          />
        </View>
      );
    }
    return isComplete ? (
      <AppText tone="quiet" style={styles.nothing}>
        {t`Nothing found. Try fewer or shorter words.`}
      </AppText>
    ) : null;
  }

  const header = (
    <TimelineHeader
      onJump={newest ? () => pickFrom(monthOf(newest.date)) : null}
      isScrolledAway={reading !== null}
      onRandomDay={openRandomDay}
    />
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
        <MonthPicker
          month={picker.subject}
          days={days.slice().reverse()}
          onPick={(month) => void jumpTo(month)}
          onClosed={picker.close}
        />
      )}
      {sheet.subject && <DaySheet date={sheet.subject} onClosed={sheet.close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
  nothing: { padding: SPACE.block, textAlign: "center" },
});
