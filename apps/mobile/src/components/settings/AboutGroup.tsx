import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { useDevice } from "@/hooks/useDiary";

import { Group } from "./Group";
import { TextRow } from "./Rows";

/** States docs/privacy-policy.md in short, as the app links to nothing online. */
export function AboutGroup(): ReactNode {
  const { t } = useLingui();
  const version = useDevice().appVersion;
  return (
    <Group title={t`About`} note={t`One Sentence Diary ${version}`}>
      <TextRow>
        <AppText>{t`Nothing leaves this device unless you export it or choose a backup folder.`}</AppText>
        <AppText face="small" tone="quiet">
          {t`Privacy policy: the app collects no data. It has no account, server, advertising or tracking, so the developer can't see or recover your diary. Exports, backups and books are not encrypted, and go only where you send them. Deleting your data or the app erases the diary, but not those files.`}
        </AppText>
      </TextRow>
    </Group>
  );
}
