import { Component, type ComponentProps, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Page";
import { useDevice } from "@/hooks/useDiary";
import { type OpeningFault, openingFault } from "@/lib/state/diary";
import { SPACE } from "@/theme";

const FAULTS: Record<OpeningFault, { title: string; advice: string }> = {
  newer: {
    title: "This diary is from a newer version",
    advice: "Update the app to open it. Nothing has been changed.",
  },
  "in-use": {
    title: "Your diary is open in another tab",
    advice: "Close the other tab, then try again.",
  },
  unreadable: {
    title: "Your diary couldn't be opened",
    advice: "Nothing has been changed. The database reported:",
  },
};

function Trouble(props: Omit<ComponentProps<typeof Notice>, "action">): ReactNode {
  return (
    <Column>
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: SPACE.gutter }}>
        <Notice action="Retry" {...props} />
      </ScrollView>
    </Column>
  );
}

/** Retrying restarts the app, because the browser's database worker does not recover from a failed start. */
export function OpeningTrouble({ error }: { error: unknown }): ReactNode {
  const fault = openingFault(error);
  const { title, advice } = FAULTS[fault];
  const detail = fault === "unreadable" ? `${advice} ${String(error).replace(/^(Error: )+/, "")}` : advice;
  return <Trouble title={title} detail={detail} onAction={useDevice().restart} />;
}

/** Catches a screen that fails to draw. It sits inside the provider, so unsaved text outlives the retry. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Trouble
        title="This screen couldn't be shown"
        detail="Your words are kept."
        onAction={() => this.setState({ crashed: false })}
      />
    );
  }
}
