import { requireNativeModule } from "expo";

interface DiarySystem {
  bookmarkFolder(uri: string): string;
  /** The folder's address, or null if access is refused. Throws if the folder can't be found. */
  openBookmark(bookmark: string): string | null;
  closeShareSheet(): Promise<void>;
}

/** The app's own Swift, in modules/diary-system. It exists only on iOS. */
export const diarySystem = (): DiarySystem => requireNativeModule<DiarySystem>("DiarySystem");
