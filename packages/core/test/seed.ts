import fc from "fast-check";

fc.configureGlobal({ seed: 140, numRuns: 1000 });
