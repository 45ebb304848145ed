import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { StorageError } from '../../db/storageError';
import type { Progress } from '../../domain/backup/format';
import { refuse, type Result } from '../../domain/result';
import { giveTurn, TURN_EVERY_MS } from '../../platform/turn';
import type { FileFailure } from '../../text/backup';
import { store } from '../session/book';
import type { StorageFailure } from '../useAction';

type BackupFailure = FileFailure | StorageFailure;

/** Show no dialog while `sharing`: iOS would draw it over the share sheet. `upgrading` has a screen. */
export type BackupJob =
  | 'exporting'
  | 'checking'
  | 'importing'
  | 'adding'
  | 'merging'
  | 'deletingBook'
  | 'deleting'
  | 'sharing'
  | 'upgrading';

// Held outside the screen, since a browser's Back can close that while a job goes on.
export const jobAtom = atom<BackupJob | null>(null);
const fractionAtom = atom(0);
const failureAtom = atom<BackupFailure | null>(null);

const SHOW_EVERY_MS = 120;

export const useBackupProgress = () => useAtomValue(fractionAtom);

/** Why the last job failed. That is forgotten once a screen that has been told of it goes. */
export function useBackupFailure(): BackupFailure | null {
  const failure = useAtomValue(failureAtom);
  useEffect(
    () => () => store.set(failureAtom, (latest) => (latest === failure ? null : latest)),
    [failure],
  );
  return failure;
}

/** Gives the screen a turn, if it has had none for so long. */
export function turnEvery(ms: number): () => Promise<void> | undefined {
  let lastTurn = performance.now();
  return () => {
    if (performance.now() - lastTurn < ms) return undefined;
    lastTurn = performance.now();
    return giveTurn();
  };
}

/** Begins a stage of the job. Its progress moves the bar, and gives the screen a turn now and then. */
export function begin(job: BackupJob): Progress {
  store.set(jobAtom, job);
  store.set(fractionAtom, 0);
  const takeTurns = turnEvery(TURN_EVERY_MS);
  let lastShown = performance.now();
  return (fraction) => {
    if (performance.now() - lastShown >= SHOW_EVERY_MS) {
      lastShown = performance.now();
      store.set(fractionAtom, (shown) => Math.max(shown, Math.floor(fraction * 100) / 100));
    }
    return takeTurns();
  };
}

const failureOf = (error: unknown): BackupFailure =>
  error instanceof StorageError
    ? { code: 'storage', kind: error.kind }
    : { code: 'fileFailed', cause: String(error) };

/** Runs one job at a time. Gives undefined if another is running. */
export async function run<T>(
  job: BackupJob,
  work: (progress: Progress) => Promise<Result<T, BackupFailure>>,
) {
  if (store.get(jobAtom)) return undefined;
  store.set(failureAtom, null);
  const result = await work(begin(job)).catch((error: unknown) => refuse(failureOf(error)));
  store.set(jobAtom, null);
  if (!result.ok) store.set(failureAtom, result.refusal);
  return result;
}
