import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ImportLink } from "@/components/import/ImportButtons";
import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Page, Scroller } from "@/components/ui/Page";
import { useDiary } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { EVENING } from "@/lib/reminders/reminders";
import { SPACE } from "@/theme";

export function FirstLaunch(): ReactNode {
  const { t } = useLingui();
  const time = useLabels().clock(EVENING);
  const diary = useDiary();
  const [answered, setAnswered] = useState(false);

  function answer(remind: boolean): void {
    setAnswered(true);
    void diary.finishFirstLaunch({ remind });
  }

  return (
    <Page>
      <Scroller>
        <View style={styles.pitch}>
          <AppText face="eyebrow">{t`One Sentence Diary`}</AppText>
          <AppText face="display" role="heading">
            {t`One sentence a day.`}
          </AppText>
          <AppText face="quote" style={styles.example}>
            {t`“Rain all day, but the soup was good.”`}
          </AppText>
          <AppText tone="quiet">
            {t`That is the whole diary. Write one line about your day and it saves itself. It never leaves this device.`}
          </AppText>
          <AppText tone="quiet">{t`An ending mark (. ! ?) goes only at the end.`}</AppText>
        </View>
        <View style={styles.choices}>
          <TextButton label={t`Remind me at ${time}`} disabled={answered} onPress={() => answer(true)} />
          <TextButton
            label={t`Not now`}
            look="bare"
            testID="onboarding-skip"
            disabled={answered}
            onPress={() => answer(false)}
          />
          <ImportLink disabled={answered} />
        </View>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: "center", gap: SPACE.md, paddingVertical: SPACE.block },
  example: { marginVertical: SPACE.sm },
  choices: { gap: SPACE.sm },
});
