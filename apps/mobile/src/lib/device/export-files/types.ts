import type { FilePrintOptions } from "expo-print";

export interface ExportFiles {
  /** The text comes in parts, as a long diary is too large to hand to the system as one string. */
  share(name: string, json: readonly string[]): Promise<void>;
  /** A PDF on a phone, and the HTML itself in a browser, so `stem` has no extension. `paper` is in points. */
  shareBook(
    stem: string,
    html: string,
    paper?: Pick<FilePrintOptions, "width" | "height" | "margins">,
    /** Called between printing and sharing. Printing can't be stopped, so a book may no longer be wanted by then. */
    onPrinted?: () => "share" | "discard",
  ): Promise<void>;
  /** Removes the copies that exports, books and imports left behind. */
  clear(): void;
  /** Removes only the copy that iOS makes of a picked file, which outlasts a kill. It never throws. */
  clearPicked(): void;
  /** On iOS the sheet lies above the lock, and would hand the diary to anyone. */
  closeShareSheet(): void;
}
