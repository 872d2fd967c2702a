import type { DiaryDate } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";

import { GlyphButton, TextButton } from "@/components/ui/Buttons";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDayLoaded } from "@/hooks/useDay";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { useLeave } from "@/hooks/useLeave";
import { SPACE } from "@/theme";

import { DayScore } from "./DayScore";
import { DayTasks } from "./DayTasks";
import { LockedDay } from "./LockedDay";
import { SentenceField } from "./SentenceField";
import { StreakCard } from "./StreakCard";

interface DayEditorProps {
  date: DiaryDate;
  /** The Today tab has the gear; a pushed screen has Back. */
  place: "tab" | "pushed";
}

/** Give it `key={date}`: nothing typed or dragged on one date may carry over to another. */
export function DayEditor({ date, place }: DayEditorProps): ReactNode {
  const labels = useLabels();
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  const isLoaded = useDayLoaded(date);
  const scroller = useAnimatedRef<KeyboardAwareScrollViewRef>();
  useLeave(useDiary().flush);

  return (
    <Page>
      <Scroller ref={scroller}>
        <PageHeader
          eyebrow={labels.weekday(date)}
          title={labels.date(date, today)}
          titleTestID="editor-date"
          onBack={place === "pushed" ? goTo.back : undefined}
        >
          {place === "tab" && <GlyphButton glyph="gear" label="Settings" onPress={goTo.settings} />}
        </PageHeader>
        {date > today && <LockedDay date={date} />}
        {date <= today && isLoaded && (
          <View style={styles.blocks}>
            <SentenceField date={date} isToday={date === today} />
            {place === "tab" && date < today && (
              <TextButton
                look="pill"
                label={`It's now ${labels.date(today, today)}. Turn the page`}
                onPress={goTo.today}
              />
            )}
            <StreakCard nudge={date === today} />
            <DayScore date={date} />
            <DayTasks date={date} isToday={date === today} scroller={scroller} />
          </View>
        )}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ blocks: { gap: SPACE.gutter } });
