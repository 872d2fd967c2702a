import { appendFileSync, copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { generateSW } from "workbox-build";

import { expo } from "../app.json";
import { type Palette, PALETTES } from "../src/theme/palettes";
import { HASHED_NAME } from "./browser";

const ICON_SIZES = [192, 512];

const MANIFEST = {
  id: "/",
  start_url: "/",
  name: expo.name,
  display: "standalone",
  background_color: PALETTES.light.paper,
  theme_color: PALETTES.light.paper,
  // The drawing lies well inside the circle that a launcher may cut out, so one picture serves both purposes.
  icons: ICON_SIZES.flatMap((size) =>
    ["any", "maskable"].map((purpose) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: "image/png",
      purpose,
    })),
  ),
};

const barColor = ({ scheme, paper }: Palette): string =>
  `<meta name="theme-color" media="(prefers-color-scheme: ${scheme})" content="${paper}" />`;

// An insecure page has no service workers.
const HEAD = `<link rel="manifest" href="/manifest.webmanifest" />
<link rel="apple-touch-icon" href="/icon-192.png" />
${Object.values(PALETTES).map(barColor).join("\n")}
<script>addEventListener("load", () => navigator.serviceWorker?.register("/sw.js"))</script>
`;

// Chromium compiles every function of a script that is stored while a worker installs. That suits the screens, whose
// code loads while the database opens. The first script has to start at once: stored again, it keeps only what it runs.
const STORE_FIRST_SCRIPT_AGAIN = `
async function storeFirstScriptAgain() {
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) {
      const script = request.url.includes("/web/index-") && (await cache.match(request));
      if (script) await cache.put(request, script);
    }
  }
}
addEventListener("activate", (event) => event.waitUntil(storeFirstScriptAgain()));
`;

/** Writes the worker that keeps every file of the web export in `folder`, and answers every route with the app. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const swDest = join(folder, "sw.js");
  const { warnings } = await generateSW({
    swDest,
    globDirectory: folder,
    // The phones' assets have no extension.
    globPatterns: ["**/*.*"],
    globIgnores: ["_expo/static/js/{android,ios}/**", "metadata.json"],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: "/index.html",
    // Other pages on the same host are not routes.
    navigateFallbackDenylist: [/\.html$/],
    // A new version waits until the old one's last tab has closed, as an open page may still need the old files.
    skipWaiting: false,
    // The first visit can then go on offline without a reload.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  appendFileSync(swDest, STORE_FIRST_SCRIPT_AGAIN);
}

/** Makes a fresh web export installable and able to open offline. The development server has none of this. */
export async function makeInstallable(folder: string): Promise<void> {
  for (const size of ICON_SIZES) {
    copyFileSync(join(__dirname, `../assets/web-icon-${size}.png`), join(folder, `icon-${size}.png`));
  }
  writeFileSync(join(folder, "manifest.webmanifest"), JSON.stringify(MANIFEST));
  const page = join(folder, "index.html");
  writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${HEAD}</head>`));
  await writeServiceWorker(folder);
}
