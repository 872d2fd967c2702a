declare module "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS" {
  export class AccessHandlePoolVFS {
    constructor(name: string);
    /** SQLite itself, whose memory the calls below read and write. */
    _module: unknown;
    /** SQLite calls these, and they call their `j` twins. */
    [call: `x${string}`]: (...args: number[]) => number;
    jOpen(path: string, fileId: number, flags: number, outFlags: DataView): number;
    jAccess(path: string, flags: number, outExists: DataView): number;
    jRead(fileId: number, bytes: Uint8Array, offset: number): number;
    jWrite(fileId: number, bytes: Uint8Array, offset: number): number;
    jTruncate(fileId: number, size: number): number;
    jClose(fileId: number): number;
    jDelete(path: string): number;
    isReady(): Promise<boolean>;
    getSize(): number;
    getCapacity(): number;
    addCapacity(count: number): Promise<number>;
  }
}
