import { isMostlyRightToLeft } from "@diary/core";
import type { TextStyle } from "react-native";

const RIGHT_TO_LEFT: TextStyle = { writingDirection: "rtl", textAlign: "right" };

export function directionOf(text: string): TextStyle | undefined {
  return isMostlyRightToLeft(text) ? RIGHT_TO_LEFT : undefined;
}
