import type { Diary } from "@/lib/diary/diary";
import type { LoadedDiary } from "@/lib/diary/loading";

/**
 * What lasts as long as the JavaScript runtime. Android mounts the root again when it recreates the activity,
 * and a second diary would compete with the first one's connection, retries and unsaved text.
 */
export const runtime: { loading?: Promise<LoadedDiary>; diary?: Promise<Diary> } = {};
