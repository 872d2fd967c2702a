import { type LanguageChoice, LANGUAGES } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { Sheet } from "@/components/ui/Sheet";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";
import { CATALOGUES } from "@/locale/catalogues";
import { SPACE } from "@/theme";

import { Group } from "./Group";
import { ActionRow } from "./Rows";

const CHOICES: LanguageChoice[] = ["system", ...LANGUAGES];

export function LanguageGroup(): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const sheet = useSheet<true>();
  const chosen = useDiaryState((state) => state.settings.language);
  const nameOf = (choice: LanguageChoice): string =>
    choice === "system" ? t`Same as the device` : CATALOGUES[choice].name;

  function choose(language: LanguageChoice): void {
    sheet.close();
    diary.changeSettings({ language });
  }

  return (
    <Group title={t`Language`}>
      <ActionRow glyph="language" testID="language" label={nameOf(chosen)} onPress={() => sheet.open(true)} />
      {sheet.subject && (
        <Sheet label={t`Language`} onClosed={sheet.close}>
          <AppText face="eyebrow" role="heading">{t`Language`}</AppText>
          <View role="radiogroup" aria-label={t`Language`}>
            {CHOICES.map((choice) => (
              <Press
                key={choice}
                role="radio"
                aria-checked={choice === chosen}
                accessibilityLanguage={choice === "system" ? undefined : choice}
                testID={`language-${choice}`}
                onPress={() => choose(choice)}
                style={styles.choice}
              >
                <AppText weight={choice === chosen ? "strong" : "regular"} style={styles.name}>
                  {nameOf(choice)}
                </AppText>
                {choice === chosen && <Glyph name="check" size={20} />}
              </Press>
            ))}
          </View>
        </Sheet>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  name: { flex: 1 },
});
