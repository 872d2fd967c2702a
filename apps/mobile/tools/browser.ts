import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";
import sirv from "sirv";

export const DIST = join(__dirname, "../dist");

export const PHONE = { width: 390, height: 844 };

/** A page of the app's origin without the app, from which its storage can be reached. */
export const BLANK_PATH = "/blank.html";

/** Uses `CHROMIUM`, or a Chromium on the PATH, or else Playwright's own. */
export const LAUNCH: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    (process.env.PATH ?? "")
      .split(delimiter)
      .map((folder) => join(folder, "chromium"))
      .find((path) => existsSync(path)),
};

/** Expo puts a hash of the content in these names, so such a file never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves an exported web build on this computer, by default on a free port. */
export async function serveBuild(folder = DIST, port = 0): Promise<{ url: string; server: Server }> {
  if (!existsSync(join(folder, "index.html")))
    throw new Error("There is no build. Run `npm run build` first.");
  const files = sirv(folder, {
    single: true,
    // The build keeps fonts and SQLite under a folder named node_modules.
    dotfiles: true,
    // Left to guess, a browser caches a file for longer the older it is, which would favour an older build.
    setHeaders: (response, path) =>
      response.setHeader(
        "Cache-Control",
        HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache",
      ),
  });
  const server = createServer((request, response) => {
    if (request.url !== BLANK_PATH) return files(request, response);
    response.setHeader("Content-Type", "text/html").end('<link rel="icon" href="data:,">');
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
