// What Settings and Today's line both say about the diary's copies.
import { type BackupFailure, dateInZone } from "@diary/core";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";

import { useBusy } from "@/hooks/useBusy";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { LINKS } from "@/links";

export const FAILURES: Record<
  BackupFailure["reason"],
  { cause: MessageDescriptor; remedy: MessageDescriptor }
> = {
  gone: { cause: msg`The backup folder is gone.`, remedy: msg`Choose a folder` },
  full: { cause: msg`The backup folder is full.`, remedy: msg`Try again` },
  denied: { cause: msg`The app is no longer allowed to use the backup folder.`, remedy: msg`Allow again` },
  failed: { cause: msg`The last backup couldn't be written.`, remedy: msg`Try again` },
};

/** The date of a timestamp, in words. */
function useDateOf(timestamp: string | null | undefined): string | null {
  const device = useDevice();
  const labels = useLabels();
  const today = useDiaryState((state) => state.today);
  const time = Date.parse(timestamp ?? "");
  return Number.isNaN(time) ? null : labels.date(dateInZone(time, device.timeZone()), today);
}

export function useLastExport(): string {
  const { t } = useLingui();
  const date = useDateOf(useDiaryState((state) => state.settings.lastExportAt));
  return date ? t`Last exported on ${date}.` : t`Never exported.`;
}

export function useLastBackup(): string {
  const { t } = useLingui();
  const date = useDateOf(useDiaryState((state) => state.settings.lastBackup?.at));
  return date ? t`Last backed up on ${date}.` : t`No backup yet.`;
}

/** Runs a step that can end in the offer of a backup to import, and then shows that offer. */
export function useFolderStep(step: () => Promise<boolean>): ReturnType<typeof useBusy> {
  return useBusy(async () => (await step()) && router.navigate(LINKS.import));
}
