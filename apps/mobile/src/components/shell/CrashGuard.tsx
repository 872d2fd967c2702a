import { Component, type ReactNode } from "react";

import { ErrorPage } from "./ErrorPage";

/** Catches a screen that fails to draw. It sits inside the provider, so unsaved text outlives the retry. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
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
