import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { useCoveredStyle } from "@/hooks/useCoveredStyle";
import { useDevice, useDiary } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { COLUMN_WIDTH, SPACE, TAB_BAR_HEIGHT, themed } from "@/theme";

const TABS: { route: string; label: string; glyph: GlyphName }[] = [
  { route: "index", label: "Today", glyph: "pen" },
  { route: "calendar", label: "Calendar", glyph: "calendar" },
  { route: "timeline", label: "Timeline", glyph: "list" },
  { route: "progress", label: "Progress", glyph: "grid" },
];

// iOS has no trait for the tab role.
const TAB_HINT = Platform.select({ ios: "Tab" });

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
  const styles = useStyles();
  const { turnToToday } = useDiary();
  const current = state.routes[state.index];

  function pressAgain(): void {
    turnToToday();
    // `useScrollToTop` listens for this.
    navigation.emit({ type: "tabPress", target: current?.key, canPreventDefault: true });
  }

  return (
    <View role="navigation" style={[styles.bar, useCoveredStyle(), { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, glyph }) => {
          const selected = current?.name === route;
          const tone = selected ? "ink" : "quiet";
          return (
            <Press
              key={route}
              role="tab"
              accessibilityHint={TAB_HINT}
              aria-selected={selected}
              testID={`tab-${label.toLowerCase()}`}
              onPress={() => (selected ? pressAgain() : navigation.navigate(route))}
              style={styles.tab}
            >
              <Glyph name={glyph} tone={tone} />
              <AppText face="label" tone={tone} weight={selected ? "strong" : "regular"}>
                {label}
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
