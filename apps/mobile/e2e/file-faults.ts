import { readFileSync } from "node:fs";
import { join } from "node:path";

export const ALL_CHANGES = ["write", "truncate", "flush"];

function install(fault) {
  self.fault = { ...fault, thrown: 0 };
  const files = self.FileSystemSyncAccessHandle.prototype;
  for (const method of ["write", "truncate", "flush"]) {
    const real = files[method];
    files[method] = function (...args) {
      if (self.fault.after-- > 0 || !self.fault.methods.includes(method)) return real.apply(this, args);
      self.fault.thrown++;
      throw new DOMException("No space available for this operation", "QuotaExceededError");
    };
  }
}

/**
 * Takes hold of the files in SQLite's worker, from the next page load on. Once `after` changes have passed,
 * each call of `methods` throws as it does when the browser's storage is full.
 */
export async function fileFaults(page) {
  let atLaunch;
  await page.context().route("**/worker-*.js", (route) => {
    const script = readFileSync(join(__dirname, "../dist", new URL(route.request().url()).pathname));
    const body = `(${install})(${JSON.stringify(atLaunch ?? { methods: [] })});${script}`;
    atLaunch = undefined;
    return route.fulfill({ body, contentType: "text/javascript" });
  });
  const worker = () => page.workers().at(-1);
  const fail = (methods, after = 0) =>
    worker().evaluate((fault) => void (self.fault = fault), { methods, after, thrown: 0 });
  return {
    fail,
    failAtLaunch: (methods, after = 0) => (atLaunch = { methods, after }),
    thrown: () => worker().evaluate(() => self.fault.thrown),
    mend: () => fail([]),
  };
}
