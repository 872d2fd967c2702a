/** One folder in memory, which the picker always returns. */
export class MemoryFolders {
  files = new Map();
  /** "gone" or "denied". Asking again lifts the second. */
  refusal = null;
  /** Awaited before each call to the folder; it may throw or stall. */
  interfere = null;
  forget = jest.fn();

  pick = jest.fn(async () => {
    this.refusal = null;
    return { key: "key", name: "Backups" };
  });

  async open(_key, mayAsk) {
    if (mayAsk && this.refusal === "denied") this.refusal = null;
    const step = (name, work) => async (id, text) => {
      await this.interfere?.(name, id, text);
      return work(id, text);
    };
    return (
      this.refusal ?? {
        list: step("list", () => this.names().map((name) => ({ id: name, name }))),
        create: step("create", (name) => this.files.set(name, "") && name),
        write: step("write", (id, text) => void this.files.set(id, text)),
        read: step("read", (id) => this.files.get(id)),
        remove: step("remove", (id) => void this.files.delete(id)),
      }
    );
  }

  names = () => [...this.files.keys()].sort();
  newest = () => JSON.parse(this.files.get(this.names().at(-1)));
}
