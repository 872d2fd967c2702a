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
    return (
      <ErrorPage
        title="This screen couldn't be shown"
        detail="Your words are kept."
        onAction={() => this.setState({ crashed: false })}
      />
    );
  }
}
