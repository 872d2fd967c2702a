module.exports = {
  sourceLocale: "en",
  locales: ["en"],
  catalogs: [{ path: "<rootDir>/src/locale/{locale}", include: ["<rootDir>/app", "<rootDir>/src"] }],
};
