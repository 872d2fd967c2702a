import type { Device } from "@/lib/device/types";

export const overrideScheme: Device["overrideScheme"] = (scheme) => {
  document.documentElement.style.colorScheme = scheme ?? "light dark";
};
