import { useLingui } from "@lingui/react/macro";
import { Component, type ReactNode } from "react";

import { logFailure } from "@/lib/log";

import { ErrorPage } from "./ErrorPage";

/** Catches a screen that fails to draw. It sits inside the provider, so unsaved text outlives the retry. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    logFailure("Drawing a screen", error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ crashed: false })} />;
  }
}

function CrashPage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ErrorPage title={t`This screen couldn't be shown`} detail={t`Your words are kept.`} onAction={onRetry} />
  );
}
