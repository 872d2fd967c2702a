const { readdirSync } = require("node:fs");

const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: readdirSync(`${__dirname}/src/locale`).flatMap((file) => /^(.+)\.po$/.exec(file)?.[1] ?? []),
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: "<rootDir>/src/locale/{locale}",
      include: ["<rootDir>/app", "<rootDir>/src"],
      exclude: ["**/*.test.*", "**/*.d.ts"],
    },
  ],
};
