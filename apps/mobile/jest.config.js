const PACKAGES_TO_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "standard-navigation",
  "nanoevents",
  "entities",
  "htmlparser2",
  "dom(handler|utils|elementtype|-serializer)",
  "marked",
];

module.exports = {
  preset: "jest-expo",
  resolver: "./test/resolver.js",
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 120_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["./test/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Its entry for React Native is an .mjs file, which Jest doesn't transform.
    "^@badrap/valita$": "<rootDir>/../../node_modules/@badrap/valita/dist/cjs/index.js",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    // Expo Router's test helpers would swap in a mock that lacks half of Reanimated.
    "^react-native-reanimated/mock$": "<rootDir>/../../node_modules/react-native-reanimated/src/index.ts",
  },
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")}))`],
};
