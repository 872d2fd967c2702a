import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const { Manifest } = AndroidConfig;
const INTERNET = "android.permission.INTERNET";
const RULES = "no_extraction";

/** From Android 12, `allowBackup: false` no longer stops a transfer to another device. These rules do. */
async function writeExtractionRules(sources: string): Promise<void> {
  const exclude = ["root", "file", "database", "sharedpref"].map((domain) => ({ $: { domain, path: "." } }));
  await XML.writeXMLAsync({
    path: join(sources, "main/res/xml", `${RULES}.xml`),
    xml: { "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } } },
  });
}

/** app.json blocks INTERNET for every build. A development build gets it back, to reach Metro. */
async function allowInternet(path: string): Promise<void> {
  const xml = Manifest.ensureToolsAvailable(await Manifest.readAndroidManifestAsync(path));
  const others = (xml.manifest["uses-permission"] ?? []).filter(({ $ }) => $["android:name"] !== INTERNET);
  xml.manifest["uses-permission"] = [...others, { $: { "android:name": INTERNET, "tools:node": "replace" } }];
  await Manifest.writeAndroidManifestAsync(path, xml);
}

const withAndroidPrivacy: ConfigPlugin = (config) => {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
    // The book is printed by a WebView, whose usage reports go through the system and need no INTERNET.
    Manifest.addMetaDataItemToMainApplication(application, "android.webkit.WebView.MetricsOptOut", "true");
    return mod;
  });
  return withDangerousMod(withRules, [
    "android",
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      await writeExtractionRules(sources);
      for (const variant of ["debug", "debugOptimized"])
        await allowInternet(join(sources, variant, "AndroidManifest.xml"));
      return mod;
    },
  ]);
};

export default withAndroidPrivacy;
