import type { ReactNode } from "react";

import { ImportRow } from "@/components/import/ImportButtons";
import { BookRow } from "@/components/book/BookRow";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { Segments } from "@/components/ui/Segments";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";

import { AboutGroup } from "./AboutGroup";
import { DeleteAll } from "./DeleteAll";
import { ExportRow } from "./ExportRow";
import { Group } from "./Group";
import { LockGroup } from "./LockGroup";
import { OnThisDayRow } from "./OnThisDayRow";
import { ReminderGroup } from "./ReminderGroup";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const WEEK_STARTS = [
  { value: 0, label: "Sunday" },
  { value: 1, label: "Monday" },
] as const;

export function SettingsPage(): ReactNode {
  const diary = useDiary();
  const settings = useDiaryState((state) => state.settings);
  return (
    <Page>
      <Scroller>
        <PageHeader title="Settings" onBack={useGoTo().back} />
        <ReminderGroup />
        <Group title="Theme">
          <Segments
            label="Theme"
            options={THEMES}
            value={settings.theme}
            onChange={(theme) => diary.changeSettings({ theme })}
          />
        </Group>
        <Group title="First weekday">
          <Segments
            label="First weekday"
            options={WEEK_STARTS}
            value={settings.weekStart}
            onChange={(weekStart) => diary.changeSettings({ weekStart })}
          />
        </Group>
        <Group title="Rereading">
          <OnThisDayRow />
        </Group>
        <LockGroup />
        <Group title="Your data">
          <ExportRow />
          <ImportRow />
          <BookRow />
        </Group>
        <Group title="Erase">
          <DeleteAll />
        </Group>
        <AboutGroup />
      </Scroller>
    </Page>
  );
}
