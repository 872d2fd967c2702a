import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { Page, Scroller } from "@/components/ui/Page";
import { useGoTo } from "@/hooks/useGoTo";

/** A link that leads nowhere, with the way back. */
export function NotFoundPage({ title, detail }: { title: string; detail: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Page>
      <Scroller>
        <Notice title={title} detail={detail} action={t`Go to Today`} onAction={useGoTo().today} />
      </Scroller>
    </Page>
  );
}
