import "./src/providers/start-early";
import "expo-router/entry";
