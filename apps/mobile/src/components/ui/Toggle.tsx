import type { ReactNode } from "react";
import { Platform, Switch, View } from "react-native";

import { usePalette } from "@/theme";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch, in monochrome. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <Switch
        // Switch does not pass aria-label on to a phone.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.levels[1], true: palette.quiet }}
        ios_backgroundColor={palette.levels[1]}
        thumbColor={value ? palette.ink : palette.levels[0]}
        {...Platform.select({ web: { activeThumbColor: palette.ink } })}
      />
    </View>
  );
}
