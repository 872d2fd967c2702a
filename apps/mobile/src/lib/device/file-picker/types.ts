import type { ByteSource } from "@diary/core/import";

export interface PickedFile extends ByteSource {
  /** Lets go of the file, and removes any copy that was made of it. */
  close(): void;
}

/** Shows the system's file chooser. Null means that it was cancelled. */
export type FilePicker = () => Promise<PickedFile | null>;
