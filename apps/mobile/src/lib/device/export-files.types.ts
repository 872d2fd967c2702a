export interface ExportFiles {
  share(name: string, json: string): Promise<void>;
  /** Removes the copies that sharing left in the cache. */
  clear(): void;
}
