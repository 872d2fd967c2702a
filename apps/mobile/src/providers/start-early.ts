// The database and the fonts load on other threads, so they are started before the screens' code is evaluated.
import { loadAsync } from "expo-font";

import { FONT_FILES } from "@/theme/faces";

import { openOnce } from "./runtime";

// DiaryProvider waits for both, and reports a failure.
void Promise.allSettled([openOnce(), loadAsync(FONT_FILES)]);
