import { deleteDatabaseAsync } from 'expo-sqlite';

import { openDatabase, type Db } from './database';
import { BOOKS, fileOf, openExpoDriver, type OpenOptions } from './expoDriver';
import { toStorageError } from './storageError';

// In WAL mode a full quota can report failure for a write that did commit.
const PRAGMAS =
  'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma synchronous = full';

let lock: Promise<void> | undefined;

function holdLock(onBlocked: () => void): Promise<void> {
  return (lock ??= new Promise((resolve, reject) => {
    const hold = () => {
      resolve();
      return new Promise<never>(() => undefined);
    };
    navigator.locks
      .request(BOOKS, { ifAvailable: true }, (free) => {
        if (free) return hold();
        onBlocked();
        return navigator.locks.request(BOOKS, hold);
      })
      .catch(reject);
  }));
}

const generation = () => Number(localStorage.getItem('generation') ?? 0);

export async function openBooks({ name = BOOKS, onBlocked }: OpenOptions): Promise<Db> {
  try {
    await holdLock(onBlocked);
    const file = fileOf(name === BOOKS && generation() ? `${name}-${generation()}` : name);
    return await openDatabase(await openExpoDriver(file), PRAGMAS);
  } catch (error) {
    throw toStorageError(error, 'unavailable');
  }
}

export async function deleteBooks(name: string): Promise<void> {
  await deleteDatabaseAsync(fileOf(name));
  await deleteDatabaseAsync(`${fileOf(name)}-journal`);
}

export async function setAsideDamagedBooks(): Promise<void> {
  localStorage.setItem('generation', String(generation() + 1));
}
