import { labelsFor } from "@diary/core";

import { device } from "@/lib/device";
import { type Diary, openDiary } from "@/lib/diary/diary";
import { activateLanguage, followLanguage } from "@/locale";

/**
 * What lasts as long as the JavaScript runtime. Android mounts the root again when it recreates the activity,
 * and a second diary would compete with the first one's connection, retries and unsaved text.
 */
export const runtime: { diary?: Promise<Diary> } = {};

async function openInItsLanguage(): Promise<Diary> {
  try {
    const diary = await openDiary(device);
    followLanguage(diary.store);
    return diary;
  } catch (error) {
    activateLanguage(labelsFor(device.region()));
    throw error;
  }
}

export const openOnce = (): Promise<Diary> => (runtime.diary ??= openInItsLanguage());
