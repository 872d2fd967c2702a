import type { DiaryDate } from "@diary/core";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { TodayNotice } from "@/components/today/TodayNotice";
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

/** Give it `key={date}`: nothing typed or dragged on one date may carry over to another. */
export function DayEditor({ date, place }: { date: DiaryDate; place: "tab" | "pushed" }): ReactNode {
  const today = useDiaryState((state) => state.today);
  const isLocked = useDiaryState((state) => isFuture(state, date));
  const isLoaded = useDayLoaded(date);
  const isTab = place === "tab";
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useLeave(useDiary().leaveDay);

  return (
    <Page>
      <Scroller ref={scroller}>
        <DayHeader date={date} isTab={isTab} />
        {isLocked && <LockedDay date={date} />}
        {!isLocked && isLoaded && (
          <View style={styles.blocks}>
            <View>
              <DaySentence date={date} isTab={isTab} />
            </View>
            <View>
              <StreakRow date={date} />
              {isTab && <TodayNotice />}
              <OnThisDay date={date} />
            </View>
            <DayScore date={date} />
            <DayTasks date={date} isToday={date === today} scroller={scroller} />
          </View>
        )}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ blocks: { gap: SPACE.gutter } });
