import { test as base, expect } from "@playwright/test";

import { serveBuild } from "../tools/browser";
import { plantDatabase, readDatabase } from "../tools/browser-storage";
import { withDatabase } from "../tools/database-file";
import { diaryFile } from "../tools/seed";

export { expect };
export const TODAY = "2027-01-06";
export const written = (...days) => days.map((day) => ({ date: `2027-01-0${day}`, sentence: `Day ${day}` }));

/** The diary as a user handles it. Covered screens stay in the page, so lookups take what is visible. */
export class App {
  constructor(page) {
    this.page = page;
    this.field = this.id("sentence-field");
    this.status = this.id("save-status");
  }

  id = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  button = (name) => this.page.getByRole("button", { name, exact: true });
  tab = (name) => this.id(`tab-${name}`).tap();
  dot = (date, kind) => this.id(`calendar-day-${date}`).getByTestId(`dot-${kind}`);

  /** Sets the wall clock, which then runs on. Timers stay real. */
  async setTime(instant) {
    const shift = (offset) => {
      const Real = (globalThis.RealDate ??= Date);
      globalThis.Date = new Proxy(Real, {
        construct: (_, args) => new Real(...(args.length ? args : [Real.now() + offset])),
        get: (_, key) => (key === "now" ? () => Real.now() + offset : Real[key]),
      });
    };
    const offset = Date.parse(instant) - Date.now();
    await this.page.addInitScript(shift, offset);
    await this.page.evaluate(shift, offset);
  }

  async install() {
    await this.page.goto("/");
    await this.id("onboarding-skip").tap();
    await this.field.waitFor();
  }

  async open(days, path = "/") {
    await plantDatabase(this.page, diaryFile(days));
    await this.page.goto(path);
    await this.page.getByRole("heading").first().waitFor();
  }

  async write(text) {
    await this.field.fill(text);
    await expect(this.status).toHaveText(text ? ["Saved"] : []);
  }

  async addTask(title) {
    await this.id("task-add").fill(title);
    await this.id("task-add").press("Enter");
  }

  /** Leaves the app and queries its file. */
  async rows(sql) {
    return withDatabase(await readDatabase(this.page), (db) => db.all(sql)).result;
  }

  setVisible(visible) {
    return this.page.evaluate(
      (state) => {
        Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      visible ? "visible" : "hidden",
    );
  }

  async resumeAt(instant) {
    await this.setVisible(false);
    await this.setTime(instant);
    await this.setVisible(true);
  }

  /** The box of an element, once it has stopped moving. */
  async box(locator) {
    await locator.scrollIntoViewIfNeeded();
    await locator.tap({ trial: true });
    return locator.boundingBox();
  }

  /** A finger that lands on the middle of an element, rests for `hold` ms, moves and lifts. */
  async drag(locator, { x: dx = 0, y: dy = 0, hold = 0, end = "touchEnd" }) {
    const box = await this.box(locator);
    const cdp = await this.page.context().newCDPSession(this.page);
    const at = (part) => [{ x: box.x + box.width / 2 + dx * part, y: box.y + box.height / 2 + dy * part }];
    await cdp.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
    await this.page.waitForTimeout(hold);
    for (let step = 1; step <= 12; step++) {
      await cdp.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step / 12) });
      await this.page.waitForTimeout(16);
    }
    // Lifting at speed starts a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(150);
    await cdp.send("Input.dispatchTouchEvent", { type: end, touchPoints: [] });
  }

  async openSheet(target, position) {
    await target.tap({ position });
    await this.box(this.button("Close"));
  }

  async closeSheet() {
    await this.page.keyboard.press("Escape");
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }
}

export const test = base.extend({
  site: [
    async ({ browserName: _ }, use) => {
      const { url, server } = await serveBuild();
      await use(url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ site }, use) => use(site),

  // Every test also fails on a console error, or on a request for anything but the app's own files.
  app: async ({ page, context, site }, use) => {
    const faults = [];
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("websocket", (socket) => faults.push(socket.url()));
    context.on("request", (request) => {
      const own =
        request
          .url()
          .replace(/^blob:/, "")
          .startsWith(`${site}/`) && request.method() === "GET";
      if (!own) faults.push(`${request.method()} ${request.url()}`);
    });
    const app = new App(page);
    await app.setTime(`${TODAY}T12:00:00Z`);
    await use(app);
    expect(faults).toEqual([]);
  },
});
