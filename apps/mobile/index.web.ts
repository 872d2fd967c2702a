import "@expo/metro-runtime";
import "./src/providers/start-early";

// A worker starts only once this thread has had a turn to receive its script. The slower the device, the later that is.
const headStartMs = Math.min(performance.now() / 3, 100);

// The screens are a script of their own, so that SQLite's worker starts and answers while they load.
setTimeout(() => void import("expo-router/entry"), headStartMs);
