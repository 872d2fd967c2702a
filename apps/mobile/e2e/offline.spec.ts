import { cpSync, existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { BLANK_PATH, DIST, serveBuild } from "../tools/browser";
import { writeServiceWorker } from "../tools/offline";
import { expect, test as base, TODAY } from "./app";
import { chooseFile, confirmImport } from "./import";
import { downloadExport } from "./your-data";

/** These tests can stop the server, and start it again at the same address with another build. */
const test = base.extend({
  serviceWorkers: "allow",
  host: [
    async ({ browserName: _ }, use) => {
      let running = await serveBuild();
      const { url } = running;
      const stop = () => new Promise((resolve) => running.server.close(resolve).closeAllConnections());
      async function publish(folder) {
        await stop();
        running = await serveBuild(folder, Number(new URL(url).port));
      }
      await use({ url, stop, publish });
      await stop();
    },
    { scope: "worker" },
  ],
  site: [({ host }, use) => use(host.url), { scope: "worker" }],
});

test.beforeEach(({ host }) => host.publish(DIST));

async function visitOnce(app) {
  await app.install();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}

test("after one visit, every route opens and saves with the server stopped", async ({ app, page, host }) => {
  await visitOnce(app);
  await host.stop();
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");

  await page.goto("/");
  await app.write("No signal on the ferry.");
  await page.goto("/day/2027-01-05");
  await app.write("Packed for the island.");

  const routes = {
    "/calendar": app.dot(TODAY, "filled"),
    "/timeline": app.text("Packed for the island."),
    "/progress": app.id("contribution-grid"),
    "/settings": app.id("export-json"),
    "/import": app.button("Choose a file"),
    "/welcome": app.field,
    "/?from=home-screen": app.field,
  };
  for (const [path, content] of Object.entries(routes)) {
    await page.goto(path);
    await expect(content, path).toBeVisible();
  }
  await expect(app.field).toHaveValue("No signal on the ferry.");
});

test("the first visit imports, exports and makes the book with the server stopped", async ({
  app,
  page,
  host,
}) => {
  await visitOnce(app);
  await host.stop();

  await app.button("Settings").tap();
  await chooseFile(app, "Date,Note\n2027-01-04,From a spreadsheet.");
  await confirmImport(app);

  await app.button("Settings").tap();
  expect((await downloadExport(app)).file.dayEntries).toMatchObject([{ sentence: "From a spreadsheet." }]);
  await app.openSheet(app.id("export-book"));
  const [book] = await Promise.all([page.waitForEvent("download"), app.id("export-book-confirm").tap()]);
  expect(readFileSync(await book.path(), "utf8")).toContain("From a spreadsheet.");
});

test("a new version waits until the diary has been closed", async ({
  app,
  page,
  context,
  host,
}, testInfo) => {
  const next = testInfo.outputPath("next");
  cpSync(DIST, next, { recursive: true });
  const index = join(next, "index.html");
  writeFileSync(index, readFileSync(index, "utf8").replace("<body", "<body data-next"));
  await writeServiceWorker(next);
  const nextVersion = page.locator("[data-next]");

  await visitOnce(app);
  await app.field.pressSequentially("Typing through");
  await host.publish(next);
  const [worker] = await Promise.all([
    context.waitForEvent("serviceworker"),
    page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update())),
  ]);
  const state = () => worker.evaluate(() => self.serviceWorker.state);
  await expect.poll(state).toBe("installed");

  await page.keyboard.type(" an update.");
  await expect(app.status).toHaveText("Saved");
  await page.reload();
  await expect(app.field).toHaveValue("Typing through an update.");
  await expect(nextVersion).toHaveCount(0);

  await page.goto("about:blank");
  await expect.poll(state).toBe("activated");
  await host.stop();
  await page.goto("/");
  await expect(app.field).toHaveValue("Typing through an update.");
  await expect(nextVersion).toHaveCount(1);
});

test("the service worker asks only for the web export's own files", async ({ app, context, host }) => {
  const urls = [];
  context.on("request", (request) => request.serviceWorker() && urls.push(request.url()));
  await visitOnce(app);

  const paths = urls.map((url) => url.replace(host.url, ""));
  expect(paths).toContain("/index.html");
  expect(paths.filter((path) => !existsSync(join(DIST, path)) || /\/(android|ios)\//.test(path))).toEqual([]);
});

test("the host's other pages are not taken for routes", async ({ app, page }) => {
  await visitOnce(app);
  expect((await page.goto(BLANK_PATH)).fromServiceWorker()).toBe(false);
});

test("the browser finds the diary installable", async ({ app, page, context }) => {
  await visitOnce(app);
  const cdp = await context.newCDPSession(page);
  expect((await cdp.send("Page.getAppManifest")).errors).toEqual([]);
  // A test's window is a private one.
  const { installabilityErrors } = await cdp.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(["in-incognito"]);
});
