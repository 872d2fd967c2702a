import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportFiles } from "./export-files.types";

const folder = (): Directory => new Directory(Paths.cache, "exports");

export const exportFiles: ExportFiles = {
  async share(name, json) {
    // The last file is removed only now, since the app that received it may read it after the sheet closes.
    exportFiles.clear();
    folder().create();
    const file = new File(folder(), name);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  clear() {
    if (folder().exists) folder().delete();
  },
};
