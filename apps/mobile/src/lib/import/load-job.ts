import type * as job from "./import-job";

/** The readers and their libraries load when a file is chosen, rather than at launch. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadImportJob = async (): Promise<typeof job> => require("./import-job") as typeof job;
