import type { Settings } from "@diary/core";

import type { ActionContext } from "./context";

export function changeSettings({ store, data, writes }: ActionContext, change: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
  writes.run("settings", () => data.writeSettings(store.getState().settings));
}
