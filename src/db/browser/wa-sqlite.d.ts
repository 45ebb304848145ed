// The parts of expo-sqlite's browser build that fileSystem.ts stands on. They ship without types.

declare module 'expo-sqlite/web/wa-sqlite/FacadeVFS' {
  export interface SqliteModule {
    /** SQLite's JavaScript wrapper awaits these after a call fails, and then makes it again. */
    retryOps: PromiseLike<void>[];
  }

  export class FacadeVFS {
    constructor(name: string, module: SqliteModule);
    name: string;
    _module: SqliteModule;
    jOpen(path: string | null, fileId: number, flags: number, outFlags: DataView): number;
    jClose(fileId: number): number;
  }
}

declare module 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS' {
  import { FacadeVFS } from 'expo-sqlite/web/wa-sqlite/FacadeVFS';

  export class AccessHandlePoolVFS extends FacadeVFS {
    isReady(): Promise<boolean>;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
    close(): Promise<void>;
  }
}
