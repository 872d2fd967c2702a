import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { NotFoundPage } from "@/components/shell/NotFoundPage";

export default function NotFoundRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <NotFoundPage
      title={t`There is no such page`}
      detail={t`This link doesn't lead anywhere in the diary.`}
    />
  );
}
