import { device } from "@/lib/device";
import { type Diary, openDiary } from "@/lib/diary/diary";

/**
 * What lasts as long as the JavaScript runtime. Android mounts the root again when it recreates the activity,
 * and a second diary would compete with the first one's connection, retries and unsaved text.
 */
export const runtime: { diary?: Promise<Diary> } = {};

export const openOnce = (): Promise<Diary> => (runtime.diary ??= openDiary(device));
