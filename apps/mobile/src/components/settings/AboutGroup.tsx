import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { useDevice } from "@/hooks/useDiary";

import { Group } from "./Group";
import { TextRow } from "./Rows";

/** States docs/privacy-policy.md in short, as the app links to nothing online. */
export function AboutGroup(): ReactNode {
  return (
    <Group title="About" note={`One Sentence Diary ${useDevice().appVersion}`}>
      <TextRow>
        <AppText>Nothing leaves this device unless you export it.</AppText>
        <AppText face="small" tone="quiet">
          Privacy policy: the app collects no data. It has no account, server, advertising, tracking or cloud
          backup, so the developer can't see or recover your diary. An export or a book is not encrypted, and
          goes only where you send it. Deleting your data or the app erases the diary.
        </AppText>
      </TextRow>
    </Group>
  );
}
