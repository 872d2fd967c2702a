import { EXPORT_FORMAT } from "@diary/core";

import { logFailure } from "@/lib/log";

import type { ActionContext } from "./context";
import type { Editing } from "./editing";
import { toast } from "./toasts";

export interface Exporter {
  exportJson(): Promise<void>;
}

export function createExporter({ store, data, device, writes }: ActionContext, editing: Editing): Exporter {
  return {
    async exportJson() {
      editing.flush();
      if (!(await writes.settle())) return toast("Couldn't export: your latest changes aren't saved yet");
      try {
        const file = {
          ...EXPORT_FORMAT,
          exportedAt: new Date().toISOString(),
          ...(await data.readSnapshot()),
        };
        const name = `one-sentence-diary-${store.getState().today}.json`;
        await device.exportFiles.share(name, [JSON.stringify(file)]);
      } catch (error) {
        logFailure("Exporting", error);
        toast("Couldn't export your diary");
      }
    },
  };
}
