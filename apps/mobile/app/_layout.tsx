import type { ReactNode } from "react";

import { DiaryStack } from "@/components/shell/DiaryStack";
import { DiaryProvider } from "@/providers/DiaryProvider";

// A link straight to a day or to Settings still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function DiaryRoot(): ReactNode {
  return (
    <DiaryProvider>
      <DiaryStack />
    </DiaryProvider>
  );
}
