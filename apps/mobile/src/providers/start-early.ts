// The database and the fonts load on other threads, so they are started before the screens' code is evaluated.
import { loadAsync } from "expo-font";

import { device } from "@/lib/device";
import { loadDiary } from "@/lib/diary/loading";
import { FONT_FILES } from "@/theme/faces";

import { runtime } from "./runtime";

runtime.loading = loadDiary(device);
// DiaryProvider waits for both, and reports a failure.
void Promise.allSettled([runtime.loading, loadAsync(FONT_FILES)]);
