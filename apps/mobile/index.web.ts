import "@expo/metro-runtime";
import "./src/providers/start-early";

// The screens are a script of their own, so that SQLite's worker starts and answers while they load.
void import("expo-router/entry");
