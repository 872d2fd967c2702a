import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { useCoveredStyle } from "@/hooks/useCoveredStyle";
import { useDevice, useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { COLUMN_WIDTH, SPACE, TAB_BAR_HEIGHT, themed } from "@/theme";

const TABS = [
  { route: "index", testID: "tab-today", glyph: "pen", label: msg`Today` },
  { route: "calendar", testID: "tab-calendar", glyph: "calendar", label: msg`Calendar` },
  { route: "timeline", testID: "tab-timeline", glyph: "list", label: msg`Timeline` },
  { route: "progress", testID: "tab-progress", glyph: "grid", label: msg`Progress` },
] as const;

export function DiaryTabs(): ReactNode {
  const { scheduler } = useDevice();
  const { turnToToday } = useDiary();
  const goTo = useGoTo();
  useEffect(() => scheduler.onOpen(goTo.today), [scheduler, goTo]);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: turnToToday }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { turnToToday } = useDiary();
  const current = state.routes[state.index];
  // iOS has no trait for the tab role.
  const hint = Platform.select({
    ios: t({ message: "Tab", comment: "VoiceOver's word for an item of the tab bar" }),
  });

  function pressAgain(): void {
    turnToToday();
    // `useScrollToTop` listens for this.
    navigation.emit({ type: "tabPress", target: current?.key, canPreventDefault: true });
  }

  return (
    <View role="navigation" style={[styles.bar, useCoveredStyle(), { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, testID, glyph, label }) => {
          const selected = current?.name === route;
          const tone = selected ? "ink" : "quiet";
          return (
            <Press
              key={route}
              role="tab"
              accessibilityHint={hint}
              aria-selected={selected}
              testID={testID}
              onPress={() => (selected ? pressAgain() : navigation.navigate(route))}
              style={styles.tab}
            >
              <Glyph name={glyph} tone={tone} />
              <AppText face="label" tone={tone} weight={selected ? "strong" : "regular"}>
                {t(label)}
              </AppText>
            </Press>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: COLUMN_WIDTH, height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: "center", gap: SPACE.xs },
}));
