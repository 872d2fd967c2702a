import { labelsFor } from "@diary/core";
import { I18nProvider } from "@lingui/react";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RepairGate } from "@/components/backup/RepairGate";
import { CrashGuard } from "@/components/shell/CrashGuard";
import { OpeningError } from "@/components/shell/OpeningError";
import { Toasts } from "@/components/shell/Toasts";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { LockCover } from "@/components/ui/LockCover";
import { TapShield } from "@/components/ui/TapShield";
import { DeviceContext, DiaryContext, useDiaryState } from "@/hooks/useDiary";
import { useLifecycle } from "@/hooks/useLifecycle";
import { useLockLifecycle } from "@/hooks/useLockLifecycle";
import { device } from "@/lib/device";
import { type Diary, openDiary } from "@/lib/diary/diary";
import { activateLanguage, followLanguage, i18n } from "@/locale";
import { FONT_FILES } from "@/theme";

import { LiveReducedMotion } from "./LiveReducedMotion";
import { runtime } from "./runtime";
import { Theme } from "./Theme";

type Opening = { diary: Diary } | { error: unknown };

async function openInItsLanguage(): Promise<Opening> {
  runtime.diary ??= openDiary(device, runtime.loading);
  // Most diaries are in the phone's language, and so is the page for one that doesn't open.
  if (!i18n.locale) activateLanguage(labelsFor(device.region()));
  try {
    const diary = await runtime.diary;
    followLanguage(diary.store);
    return { diary };
  } catch (error) {
    return { error };
  }
}

/** Opens the diary and hands it, with the device, to the app. Draws nothing until the first screen is known. */
export function DiaryProvider({ children }: { children: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opening, setOpening] = useState<Opening>();

  useEffect(() => {
    void openInItsLanguage().then(setOpening);
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- This thread is idle while SQLite opens.
    require("./first-screen");
  }, []);

  if (!opening || !(fontsLoaded || fontError)) return null;
  return (
    <I18nProvider i18n={i18n}>
      <DeviceContext value={device}>
        <LiveReducedMotion />
        {"diary" in opening ? (
          <DiaryContext value={opening.diary}>
            <OpenDiary>{children}</OpenDiary>
          </DiaryContext>
        ) : (
          <Theme choice="system">
            <OpeningError error={opening.error} />
          </Theme>
        )}
      </DeviceContext>
    </I18nProvider>
  );
}

function OpenDiary({ children }: { children: ReactNode }): ReactNode {
  useLifecycle();
  useLockLifecycle();
  return (
    <Theme choice={useDiaryState((state) => state.settings.theme)}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <LockCover>
            <RepairGate>
              <CrashGuard>{children}</CrashGuard>
            </RepairGate>
            <Toasts />
          </LockCover>
          <TapShield />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Theme>
  );
}
