const resolve = require("react-native-worklets/jest/resolver.js");

// Takes the entry that Metro takes. Worklets cannot be compiled from a package's CommonJS build.
const packageFilter = (manifest) =>
  /gorhom|sortables/.test(manifest.name) || manifest.main?.includes("ReanimatedSwipeable")
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;

module.exports = (request, options) => resolve(request, { ...options, packageFilter });
