import type { ExportFiles } from "./export-files.types";

let lastUrl = "";

export const exportFiles: ExportFiles = {
  share(name, json) {
    exportFiles.clear();
    lastUrl = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href: lastUrl, download: name }).click();
    return Promise.resolve();
  },

  clear: () => URL.revokeObjectURL(lastUrl),
};
