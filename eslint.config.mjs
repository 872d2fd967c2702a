import js from "@eslint/js";
import lingui from "eslint-plugin-lingui";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

import core from "./packages/core/package.json" with { type: "json" };

const APP = "apps/mobile";
const SHIPPED = [`${APP}/{app,src}/**`, "packages/core/src/**"];
const TESTS = ["**/*.{test,spec}.{ts,tsx}", "**/test/**", "**/e2e/**", "**/vitest.config.ts"];

// A layer may import only from those after it. The state's folders, one per feature, make up one layer.
const STATE = "lib/{diary,editing,backup,import,search,reminders,lock}";
const LAYERS = ["app", "providers", "components", "hooks", STATE, "lib/data", "lib/device", "theme"];
const asRegex = (glob) => glob.replace("{", "(").replace("}", ")").replaceAll(",", "|");
const DEVICE_PACKAGES =
  "^expo(-(constants|crypto|document-picker|file-system|haptics|intent-launcher|linking|local-authentication|localization|navigation-bar|notifications|print|screen-capture|sharing|splash-screen|system-ui))?$";

function layerRules(layer, index) {
  const patterns = [
    { regex: "^\\.\\./", message: "Import from another folder through @/." },
    {
      regex: "^lucide-react-native$",
      message: "The index adds 2.5 MB. Import lucide-react-native/icons/NAME.",
    },
    ...LAYERS.slice(0, index).map((above) => ({
      regex: `^@/${asRegex(above)}(/|$)`,
      message: `${layer} lies below ${above}.`,
    })),
  ];
  const forbid = (regex, message) => patterns.push({ regex, message, allowTypeImports: true });
  if (layer !== "lib/data") forbid("^expo-sqlite", "All SQL lives in lib/data.");
  if (layer !== "lib/device") forbid(DEVICE_PACKAGES, "Device APIs live in lib/device.");
  if (![STATE, "lib/data"].includes(layer)) forbid("^@/lib/data", "Reach the database through the state.");
  if (!["providers", "lib/device"].includes(layer))
    forbid("^@/lib/device", "Take the device from the provider.");
  return {
    files: [layer === "app" ? `${APP}/app/**` : `${APP}/src/${layer}/**`],
    ignores: TESTS,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES = "Hermes lacks this.";
const OFFLINE = "Nothing leaves the device.";
const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

const element = (name) => `JSXOpeningElement:matches([name.name=${name}], [name.property.name=${name}])`;
const prop = (name) => `JSXAttribute[name.name=${name}]`;
const having = (selector) => `:has(> ${selector})`;
const lacking = (selector) => `:not(${having(selector)})`;
const role = (pattern) => `${prop("role")}[value.value=${pattern}]`;
const outside = (component) => `:not(FunctionDeclaration[id.name=${component}] *)`;

// Each of these passes in a browser and fails with VoiceOver, TalkBack or the lock.
const PHONE_ACCESS = [
  {
    selector: `:matches(${prop("/^(aria-live|accessibilityLiveRegion)$/")}, Identifier[name=/^announceForAccessibility/])${outside("LiveRegion")}`,
    message:
      "Use LiveRegion: iOS has no live regions, Android flattens them, and the lock must silence them.",
  },
  {
    selector: `JSXOpeningElement[name.name!=LiveRegion] > ${role("/^(alert|status|log)$/")}`,
    message: "A phone announces nothing for this role. Use LiveRegion.",
  },
  {
    selector: `${element("/^(Switch|Svg|ActivityIndicator|DateTimePicker|Fla(sh|t)List|.*ScrollView)$/")} > ${prop("/^aria-(?!hidden)/")}`,
    message: "This component drops aria-* props on a phone. Use accessibility* props, or a View around it.",
  },
  {
    selector: `${element("View")}${lacking(prop("accessible"))}${lacking(role("/group$|list$|^(navigation|region|search)$/"))} > :matches(${prop("/^aria-(label|value)/")}, ${prop("accessibilityActions")})`,
    message: "A phone's screen reader stops on a View only if it is `accessible`.",
  },
  {
    selector: `JSXOpeningElement${lacking(prop("collapsable"))} > ${prop("onAccessibilityEscape")}`,
    message: "Add collapsable={false}, or the view is flattened away with its handler.",
  },
  {
    selector: `JSXOpeningElement${lacking(prop("onAccessibilityTap"))} > ${prop("accessibilityActions")}, ObjectExpression${lacking("[key.name=onAccessibilityTap]")} > [key.name=accessibilityActions]`,
    message: "Add onAccessibilityTap: VoiceOver's double tap does not send the `activate` action.",
  },
  {
    selector: `${element("Modal")}${outside("Sheet")}, [object.name=Alert]`,
    message: "Use Sheet: another native window would lie above the lock.",
  },
];

// Codes, ids and style values have no space and start with no capital. Words on screen nearly always do.
const NOT_WORDS = {
  ignore: ["^[^\\sA-Z]\\S*$", "^[A-Z\\d_]+$"],
  ignoreNames: ["style", "d", "viewBox", "transform"],
  ignoreFunctions: ["logFailure", "Error", "themed", "StyleSheet.create"],
  useTsTypes: true,
};

// These are words even as one in lower case, which the rule above lets through.
const WORDED_PROP = prop(
  "/^(label|title|detail|note|action|eyebrow|placeholder|spoken|aria-label|accessibility(Label|Hint))$/",
);
const SHOWN = `:matches(JSXElement, ${WORDED_PROP}) > JSXExpressionContainer`;
const BARE_WORDS = {
  selector: [
    "JSXText[value=/[a-z]/i]:not([openingElement.name.name=Trans] *)",
    `:matches(${WORDED_PROP}, ${SHOWN}, ${SHOWN} > :matches(ConditionalExpression, LogicalExpression)) > Literal[raw=/^.[a-z].*["']$/]`,
    `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/]`,
  ].join(),
  message: "Put words through Lingui's t``.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/test-results", `${APP}/{android,ios}`]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }] } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: [`${APP}/tsconfig*.json`, "packages/core/tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  { files: [`${APP}/{app,src}/**`], ignores: TESTS, ...reactHooks.configs.flat.recommended },
  ...LAYERS.map(layerRules),
  {
    files: [`${APP}/{app,src/{components,hooks,providers}}/**`],
    ignores: TESTS,
    plugins: { lingui },
    rules: { "lingui/no-unlocalized-strings": ["error", NOT_WORDS], "lingui/t-call-in-function": "error" },
  },
  {
    files: ["packages/core/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(?!\\.|${Object.keys(core.dependencies).join("|")})`,
              message: "The core is pure.",
            },
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      "no-restricted-globals": ["error", ...NETWORK.map((name) => ({ name, message: OFFLINE }))],
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "PluralRules", "RelativeTimeFormat"].map((property) => ({
          object: "Intl",
          property,
          message: HERMES,
        })),
        { property: "toSorted", message: HERMES },
        ...[...NETWORK, "sendBeacon", "downloadFileAsync"].map((property) => ({
          property,
          message: OFFLINE,
        })),
        ...["getFullYear", "getMonth", "getDate", "getDay", "getHours", "getTimezoneOffset"].map(
          (property) => ({
            property,
            message: "Hermes keeps the old zone after a flight. Use the core's dates.",
          }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES },
        { selector: "[callee.name='RegExp'][arguments.1.value=/v/]", message: HERMES },
        { selector: "Identifier[name=/PushToken|subscribeToTopic/]", message: OFFLINE },
        {
          selector: "JSXAttribute[name.name='maxLength']",
          message: "It counts code units and breaks composition.",
        },
        {
          selector: "Identifier[name=/^toLocale(Date|Time)?String$/]",
          message: "This follows the phone's language, digits and calendar. Use the core's labels.",
        },
        ...PHONE_ACCESS,
        BARE_WORDS,
      ],
    },
  },
  {
    files: ["**/*.js", ...TESTS],
    languageOptions: { globals: { __dirname: "readonly", module: "writable", require: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
