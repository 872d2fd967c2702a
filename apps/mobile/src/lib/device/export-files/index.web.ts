import type { ExportFiles } from "./types";

let lastUrl = "";

function download(name: string, parts: readonly string[], type: string): Promise<void> {
  exportFiles.clear();
  lastUrl = URL.createObjectURL(new Blob([...parts], { type }));
  Object.assign(document.createElement("a"), { href: lastUrl, download: name }).click();
  return Promise.resolve();
}

export const exportFiles: ExportFiles = {
  share: (name, json) => download(name, json, "application/json"),
  shareBook: (stem, html) => download(`${stem}.html`, [html], "text/html"),
  clear: () => URL.revokeObjectURL(lastUrl),
  clearPicked() {},
  closeShareSheet() {},
};
