import { existsSync } from "node:fs";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";
import sirv from "sirv";

export const PHONE = { width: 390, height: 844 };

/** A page of the app's origin without the app, from which its storage can be reached. */
export const BLANK_PATH = "/blank";

/** Uses `CHROMIUM`, or a Chromium on the PATH, or else Playwright's own. */
export const LAUNCH: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    (process.env.PATH ?? "")
      .split(delimiter)
      .map((folder) => join(folder, "chromium"))
      .find((path) => existsSync(path)),
};

/** Serves the exported web build on a free local port. */
export async function serveBuild(): Promise<{ url: string; server: Server }> {
  const dist = join(__dirname, "../dist");
  if (!existsSync(join(dist, "index.html"))) throw new Error("There is no build. Run `npm run build` first.");
  // The build keeps fonts and SQLite under a folder named node_modules.
  const files = sirv(dist, { single: true, dotfiles: true });
  const server = createServer((request, response) => {
    if (request.url !== BLANK_PATH) return files(request, response);
    response.setHeader("Content-Type", "text/html").end('<link rel="icon" href="data:,">');
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
