import type { Folder, Folders } from "@/lib/device/folders/types";

/** One folder in memory, which the picker always returns. */
export class MemoryFolders implements Folders {
  files = new Map<string, string>();
  /** Asking again lifts "denied". */
  refusal: "gone" | "denied" | null = null;
  /** Awaited before each call to the folder; it may throw or stall. */
  interfere: ((call: keyof Folder, id: string, text: string) => unknown) | null = null;
  forget = jest.fn();

  pick = jest.fn(async () => {
    this.refusal = null;
    return { key: "key", name: "Backups" };
  });

  async open(_key: string, mayAsk: boolean) {
    if (mayAsk && this.refusal === "denied") this.refusal = null;
    const step =
      <Result>(call: keyof Folder, work: (id: string, text: string) => Result) =>
      async (id = "", text = "") => {
        await this.interfere?.(call, id, text);
        return work(id, text);
      };
    return (
      this.refusal ?? {
        list: step("list", () => this.names().map((name) => ({ id: name, name }))),
        create: step("create", (name) => this.files.set(name, "") && name),
        write: step("write", (id, text) => void this.files.set(id, text)),
        read: step("read", (id) => this.files.get(id) ?? ""),
        remove: step("remove", (id) => void this.files.delete(id)),
      }
    );
  }

  names = () => [...this.files.keys()].sort();
  newest = () => JSON.parse(this.files.get(this.names().at(-1)!)!);
}
