import { readFileSync } from "node:fs";
import { join } from "node:path";

export const ALL_CHANGES = ["write", "truncate", "flush"];

function install(fault) {
  self.fault = { ...fault, thrown: 0 };
  // expo-sqlite prints this when it meets the fault while making a file.
  const message = "No space available for this operation";
  const { error } = console;
  console.error = (...words) => words[0] === message || error(...words);
  const files = self.FileSystemSyncAccessHandle.prototype;
  for (const method of ["write", "truncate", "flush"]) {
    const real = files[method];
    files[method] = function (...args) {
      if (self.fault.after-- > 0 || !self.fault.methods.includes(method)) return real.apply(this, args);
      self.fault.thrown++;
      throw new DOMException(message, "QuotaExceededError");
    };
  }
}

/** At each page load from now on, SQLite's worker first runs the code that `prelude` returns. */
export function beforeWorker(page, prelude) {
  return page.context().route("**/worker-*.js", (route) => {
    const script = readFileSync(join(__dirname, "../dist", new URL(route.request().url()).pathname));
    return route.fulfill({ body: `${prelude()};${script}`, contentType: "text/javascript" });
  });
}

/**
 * Takes hold of the files in SQLite's worker, from the next page load on. Once `after` changes have passed,
 * each call of `methods` throws as it does when the browser's storage is full.
 */
export async function fileFaults(page) {
  let atLaunch;
  await beforeWorker(page, () => {
    const fault = atLaunch ?? { methods: [] };
    atLaunch = undefined;
    return `(${install})(${JSON.stringify(fault)})`;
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
