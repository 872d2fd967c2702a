import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LiveRegion } from "@/components/ui/LiveRegion";
import { Page } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useGoTo } from "@/hooks/useGoTo";
import { SPACE } from "@/theme";

interface ImportFrameProps {
  /** Read aloud when it changes. Alone, it fills the page. */
  headline: ReactNode;
  spoken?: string;
  /** Stays in view under the content. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

export function ImportFrame({
  headline,
  spoken = "",
  footer,
  testID,
  children,
}: ImportFrameProps): ReactNode {
  const { t } = useLingui();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <PageHeader
          title={t({ message: "Import", comment: "The title of a page" })}
          onBack={useGoTo().back}
        />
        <View testID={testID} style={styles.grow}>
          <LiveRegion spoken={spoken} style={!children && styles.grow}>
            {headline}
          </LiveRegion>
          {children}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
  grow: { flexGrow: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
});
