import { type ThemeChoice, withCapital } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { BackupRow } from "@/components/backup/BackupRow";
import { BookRow } from "@/components/book/BookRow";
import { ImportRow } from "@/components/import/ImportButtons";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { Segments } from "@/components/ui/Segments";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

import { AboutGroup } from "./AboutGroup";
import { DeleteAll } from "./DeleteAll";
import { ExportRow } from "./ExportRow";
import { Group } from "./Group";
import { LanguageGroup } from "./LanguageGroup";
import { LockGroup } from "./LockGroup";
import { OnThisDayRow } from "./OnThisDayRow";
import { ReminderGroup } from "./ReminderGroup";

const WEEK_STARTS = [0, 1] as const;

export function SettingsPage(): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const diary = useDiary();
  const settings = useDiaryState((state) => state.settings);
  return (
    <Page>
      <Scroller>
        <PageHeader title={t`Settings`} onBack={useGoTo().back} />
        <ReminderGroup />
        <Group title={t`Theme`}>
          <Segments<ThemeChoice>
            key={labels.language}
            label={t`Theme`}
            options={[
              { value: "system", label: t({ message: "System", context: "theme" }) },
              { value: "light", label: t({ message: "Light", context: "theme" }) },
              { value: "dark", label: t({ message: "Dark", context: "theme" }) },
            ]}
            value={settings.theme}
            onChange={(theme) => diary.changeSettings({ theme })}
          />
        </Group>
        <LanguageGroup />
        <Group title={t`First weekday`}>
          <Segments
            key={labels.language}
            label={t`First weekday`}
            options={WEEK_STARTS.map((value) => ({
              value,
              label: withCapital(labels.weekdays(value)[0] ?? ""),
            }))}
            value={settings.weekStart}
            onChange={(weekStart) => diary.changeSettings({ weekStart })}
          />
        </Group>
        <Group title={t`Rereading`}>
          <OnThisDayRow />
        </Group>
        <LockGroup />
        <Group title={t`Your data`}>
          <BackupRow />
          <ExportRow />
          <ImportRow />
          <BookRow />
        </Group>
        <Group title={t`Erase`}>
          <DeleteAll />
        </Group>
        <AboutGroup />
      </Scroller>
    </Page>
  );
}
