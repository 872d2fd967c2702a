import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useDevice } from "@/hooks/useDiary";
import { type OpenFailure, openFailureOf } from "@/lib/diary/open-failure";

import { ErrorPage } from "./ErrorPage";

/** Retrying restarts the app, because the browser's database worker does not recover from a failed start. */
export function OpeningError({ error }: { error: unknown }): ReactNode {
  const { t } = useLingui();
  const cause = String(error).replace(/^(Error: )+/, "");
  const failures: Record<OpenFailure, { title: string; detail: string }> = {
    "no-storage": {
      title: t`This browser can't store a diary`,
      detail: t`The diary needs an up-to-date browser that allows site data, a secure (https) page, and a window that isn't private.`,
    },
    "in-use": {
      title: t`Your diary is open in another tab`,
      detail: t`Close the other tab, then try again.`,
    },
    full: {
      title: t`Storage is full`,
      detail: t`Free some space on this device, then try again.`,
    },
    unreadable: {
      title: t`Your diary couldn't be opened`,
      detail: t`Nothing has been changed. The database reported: ${cause}`,
    },
  };
  return <ErrorPage {...failures[openFailureOf(error)]} onAction={useDevice().restart} />;
}
