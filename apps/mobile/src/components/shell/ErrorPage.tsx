import { useLingui } from "@lingui/react/macro";
import type { ComponentProps, ReactNode } from "react";
import { ScrollView } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Page";
import { SPACE } from "@/theme";

export function ErrorPage(props: Omit<ComponentProps<typeof Notice>, "action">): ReactNode {
  const { t } = useLingui();
  return (
    <Column>
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: SPACE.gutter }}>
        <Notice action={t`Retry`} {...props} />
      </ScrollView>
    </Column>
  );
}
