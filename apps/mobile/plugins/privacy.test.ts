import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

const APP = join(__dirname, "..");
let project;

const read = (path) => readFileSync(join(project, path), "utf8");
const run = (cli, ...args) =>
  execFileSync(process.execPath, [require.resolve(cli), ...args], {
    cwd: project,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_GIT_STATUS: "1" },
  });

function permissions(variant) {
  const tags = read(`android/app/src/${variant}/AndroidManifest.xml`).match(/<uses-permission [^>]*>/g);
  const names = (kept) =>
    tags.filter((tag) => kept !== tag.includes('"remove"')).map((tag) => /\.(\w+)"/.exec(tag)[1]);
  return { asked: names(true).sort(), removed: names(false) };
}

// Generates the native projects in a copy, which sits inside the workspace so that it finds node_modules.
beforeAll(() => {
  mkdirSync(join(APP, ".expo"), { recursive: true });
  project = mkdtempSync(join(APP, ".expo/prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins", "modules"]) {
    cpSync(join(APP, name), join(project, name), {
      recursive: true,
      filter: (path) => !path.endsWith(".test.ts"),
    });
  }
  run("expo/bin/cli", "prebuild", "--no-install");
});

afterAll(() => rmSync(project, { recursive: true }));

it("gives an Android release no network, overlay or storage permission", () => {
  const { asked, removed } = permissions("main");
  expect(asked).toEqual(["SCHEDULE_EXACT_ALARM", "VIBRATE"]);
  expect(removed).toEqual(
    expect.arrayContaining([
      "INTERNET",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

it.each(["debug", "debugOptimized"])("lets the Android %s build reach Metro", (variant) => {
  expect(permissions(variant).asked).toContain("INTERNET");
});

it("turns off Android's backup and device transfer", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
  expect(read("android/app/src/main/res/xml/no_extraction.xml")).toMatch(
    /<device-transfer>\s*<exclude domain="root"/,
  );
});

it("asks for no iOS entitlement, push included", () => {
  expect(read("ios/OneSentenceDiary/OneSentenceDiary.entitlements")).toMatch(/<dict\s*\/>/);
});

it("links the iOS backup exclusion", () => {
  const { modules } = JSON.parse(run("expo/bin/autolinking", "resolve", "--platform", "apple", "--json"));
  expect(modules.flatMap((each) => each.appDelegateSubscribers)).toContain("BackupExclusionSubscriber");
});
