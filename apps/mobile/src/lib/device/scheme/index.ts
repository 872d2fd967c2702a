import { Appearance } from "react-native";

import type { Device } from "@/lib/device/types";

export const overrideScheme: Device["overrideScheme"] = (scheme) =>
  Appearance.setColorScheme(scheme ?? "unspecified");
