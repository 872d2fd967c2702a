import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGES } from "@diary/core";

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

const linked = (platform) =>
  JSON.parse(run("expo/bin/autolinking", "resolve", "--platform", platform, "--json")).modules;

function permissions(manifest) {
  const tags = manifest.match(/<uses-permission [^>]*>/g) ?? [];
  const names = (kept) =>
    tags.filter((tag) => kept !== tag.includes('"remove"')).map((tag) => /\.(\w+)"/.exec(tag)[1]);
  return { asked: names(true), removed: names(false) };
}

const permissionsOf = (variant) => permissions(read(`android/app/src/${variant}/AndroidManifest.xml`));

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

it("leaves an Android release only the permissions of reminders and the lock, its modules' included", () => {
  const { asked, removed } = permissionsOf("main");
  const inherited = linked("android")
    .flatMap(({ projects }) => projects ?? [])
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((path) => permissions(readFileSync(path, "utf8")).asked);
  expect([...new Set([...asked, ...inherited])].filter((name) => !removed.includes(name)).sort()).toEqual([
    // expo-screen-capture uses it at launch, and would crash without it.
    "DETECT_SCREEN_CAPTURE",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

it("blocks the network-state, push, referrer and badge permissions that Gradle libraries bring", () => {
  expect(permissionsOf("main").removed).toEqual(
    expect.arrayContaining([
      "ACCESS_NETWORK_STATE",
      "RECEIVE",
      "BIND_GET_INSTALL_REFERRER_SERVICE",
      "READ_APP_BADGE",
    ]),
  );
});

it.each(["debug", "debugOptimized"])("lets the Android %s build reach Metro", (variant) => {
  expect(permissionsOf(variant).asked).toContain("INTERNET");
});

it("turns off Android's backup, device transfer and WebView reports", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
  expect(read("android/app/src/main/res/xml/no_extraction.xml")).toMatch(
    /<device-transfer>\s*<exclude domain="root"/,
  );
});

it("asks for no iOS entitlement, push included", () => {
  expect(read("ios/OneSentenceDiary/OneSentenceDiary.entitlements")).toMatch(/<dict\s*\/>/);
});

it("starts in a scene, as iOS 27 requires", () => {
  expect(read("ios/OneSentenceDiary/Info.plist")).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = read("ios/OneSentenceDiary/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("startReactNative");
});

it("tells the iOS backup exclusion and notifications of the launch", () => {
  expect(linked("apple").flatMap((each) => each.appDelegateSubscribers)).toEqual(
    expect.arrayContaining(["BackupExclusionSubscriber", "NotificationsAppDelegateSubscriber"]),
  );
  expect(read("ios/OneSentenceDiary/AppDelegate.swift")).toContain(
    "super.application(application, didFinishLaunchingWithOptions",
  );
});

it("links the app's own iOS module", () => {
  expect(JSON.stringify(linked("apple").flatMap((each) => each.modules))).toContain("DiarySystemModule");
});

it("asks iOS for Face ID, and says why", () => {
  expect(read("ios/OneSentenceDiary/Info.plist")).toMatch(
    /NSFaceIDUsageDescription<\/key>\s*<string>Face ID unlocks/,
  );
});

it.each(LANGUAGES)("offers %s to both systems, with its own reason for Face ID", (language) => {
  expect(read("android/app/src/main/res/xml/locales_config.xml")).toContain(`android:name="${language}"`);
  expect(read("ios/OneSentenceDiary/Info.plist")).toContain(`<string>${language}</string>`);
  expect(read(`ios/OneSentenceDiary/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
    /^NSFaceIDUsageDescription = ".+";$/,
  );
});
