import type { DiaryDate } from "@diary/core";
import { Fragment, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { TodayNotice } from "@/components/today/TodayNotice";
import type { KeyboardAwareScrollViewRef } from "@/components/ui/keyboard";
import { Page, Scroller } from "@/components/ui/Page";
import { useDayLoaded } from "@/hooks/useDay";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useLeave } from "@/hooks/useLeave";
import { isFuture } from "@/lib/diary/store";
import { SPACE } from "@/theme";

import { DayHeader } from "./DayHeader";
import { DayScore } from "./DayScore";
import { DaySentence } from "./DaySentence";
import { DayTasks } from "./DayTasks";
import { LockedDay } from "./LockedDay";
import { OnThisDay } from "./OnThisDay";
import { StreakRow } from "./StreakRow";

/** Its inputs are keyed by the date, since nothing typed or dragged on one may carry over to another. */
export function DayEditor({ date, place }: { date: DiaryDate; place: "tab" | "pushed" }): ReactNode {
  const today = useDiaryState((state) => state.today);
  const isLocked = useDiaryState((state) => isFuture(state, date));
  const isLoaded = useDayLoaded(date);
  const isTab = place === "tab";
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { leaveDay } = useDiary();
  useLeave(leaveDay);
  useEffect(() => {
    const page = scroller.current;
    return () => {
      leaveDay();
      page?.scrollTo({ y: 0, animated: false });
    };
  }, [leaveDay, date]);

  return (
    <Page>
      <Scroller ref={scroller}>
        <DayHeader date={date} isTab={isTab} />
        {isLocked && <LockedDay key={date} date={date} />}
        {!isLocked && isLoaded && (
          <View style={styles.blocks}>
            <View>
              <DaySentence key={date} date={date} isTab={isTab} />
            </View>
            <View>
              <StreakRow date={date} />
              {isTab && <TodayNotice />}
              <OnThisDay key={date} date={date} />
            </View>
            <Fragment key={date}>
              <DayScore date={date} />
              <DayTasks date={date} isToday={date === today} scroller={scroller} />
            </Fragment>
          </View>
        )}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ blocks: { gap: SPACE.gutter } });
