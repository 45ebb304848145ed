import type { Driver } from './connection';
import { openDatabase, type Db } from './database';
import { IN_MEMORY } from './fileNames';
import type { Upgrade } from './migrate';

interface BookOpening {
  /** Without it, a file that is missing or empty counts as damaged. */
  mayCreate: boolean;
  upgrade: Upgrade;
  /** Whether the screens are using it just now. */
  isOpenBook: () => boolean;
}

/** Where a platform keeps its databases. A file is closed before it is removed or set aside. */
export interface Files {
  pragmas: string;
  openDriver(file: string, isOpenBook?: () => boolean): Promise<Driver>;
  openBook(file: string, opening: BookOpening): Promise<Db>;
  listBooks(): Promise<string[]>;
  remove(file: string): Promise<void>;
  setAside(file: string): Promise<void>;
}

export const defineFiles = (files: Omit<Files, 'openBook'>): Files => ({
  ...files,
  async openBook(file, { mayCreate, upgrade, isOpenBook }) {
    if (file === IN_MEMORY) return openDatabase(await files.openDriver(file));
    return openDatabase(
      await files.openDriver(file, isOpenBook),
      files.pragmas,
      upgrade,
      mayCreate,
    );
  },
});
