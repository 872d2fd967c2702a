import type { DiaryMonth, SearchTerm } from "@diary/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { SPACE, THUMB } from "@/theme";

import { DayCard } from "./DayCard";
import { MonthHeading } from "./MonthHeading";
import { type ListedDay, monthOfRow, type MonthOrDay, withHeadings } from "./rows";
import { useLanding } from "./useLanding";

const DAYS_PER_STEP = 120;

// A browser would take any scroll for a drag, even the one that shorter results cause.
const KEYBOARD_DISMISS = Platform.select({ native: "on-drag" } as const);

interface DayListProps {
  /** Newest first. */
  days: readonly ListedDay[];
  terms: readonly SearchTerm[];
  /** A month among `days` to open on, in place of the top. It is read once, so a jump needs a new `key`. */
  openAt: DiaryMonth | null;
  header: ReactElement;
  empty: ReactElement | null;
  /** Gets the month at the top of the screen, or null while the header is there. */
  onRead: (month: DiaryMonth | null) => void;
}

function keyOf(row: MonthOrDay, index: number): string {
  // The list holds its first visible row still. At the very top, newer days should come into view instead.
  if (index === 0) return "top";
  return typeof row === "string" ? row : row.date;
}

/** A browser reports a row's size late, to the handler of its old place. FlashList throws if that place is gone. */
function Cell({ onLayout, ...rest }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}

/** Lays days out only a step beyond the reader, so that opening and searching cost the same in any diary. */
export function DayList({ days, terms, openAt, header, empty, onRead }: DayListProps): ReactNode {
  const list = useRef<FlashListRef<MonthOrDay>>(null);
  const [reach, setReach] = useState(() => ({
    terms,
    count: DAYS_PER_STEP + (openAt ? days.findIndex(({ date }) => date.startsWith(openAt)) : 0),
  }));
  if (reach.terms !== terms) setReach({ terms, count: DAYS_PER_STEP });
  const { count } = reach;
  const rows = useMemo(() => withHeadings(days.slice(0, count)), [days, count]);
  const [firstRow] = useState(() => (openAt ? rows.indexOf(openAt) : undefined));
  const holdLanding = useLanding(list, firstRow);

  const renderRow = useCallback(
    ({ item }: { item: MonthOrDay }) =>
      typeof item === "string" ? <MonthHeading month={item} /> : <DayCard day={item} terms={terms} />,
    [terms],
  );

  // The list guesses heights from the measured rows of the same type. If the rows above a jump shared a type with
  // those it lands on, each measurement would change thousands of guesses and move the target away.
  const typeOf = (row: MonthOrDay, index: number): string => (index < (firstRow ?? 0) ? "above" : typeof row);

  function reportMonth(): void {
    if (!list.current) return;
    // The middle of the running head.
    const line = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset() + THUMB / 2;
    const index = list.current.getFirstVisibleIndex();
    const row = rows[(list.current.getLayout(index + 1)?.y ?? Infinity) <= line ? index + 1 : index];
    onRead(row && line >= 0 ? monthOfRow(row) : null);
  }

  return (
    <FlashList
      ref={list}
      testID="timeline-list"
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={Cell}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={firstRow}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={() => count < days.length && setReach({ terms, count: count + DAYS_PER_STEP })}
      onEndReachedThreshold={3}
      onScroll={reportMonth}
      // A card that comes or goes moves the others without a scroll.
      onCommitLayoutEffect={() => {
        holdLanding();
        reportMonth();
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACE.block } });
