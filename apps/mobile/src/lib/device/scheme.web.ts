import type { Device } from "./types";

export const overrideScheme: Device["overrideScheme"] = (scheme) => {
  document.documentElement.style.colorScheme = scheme ?? "light dark";
};
