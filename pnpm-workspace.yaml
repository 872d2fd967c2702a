packages:
  - apps/*
  - packages/*

# Metro and native autolinking expect a flat node_modules.
nodeLinker: hoisted
# Optional peers would add native modules that the app never uses.
autoInstallPeers: false
onlyBuiltDependencies:
  - esbuild
