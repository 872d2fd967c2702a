import type * as job from "./import-job";

/** This keeps the readers out of the script that starts the database. */
export const loadImportJob = (): Promise<typeof job> => import("./import-job");
