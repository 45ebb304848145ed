import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import type * as Backups from '../../actions/backup/jobs';
import type { Context } from '../../actions/context';
import { StorageError } from '../../db/storageError';
import { MAX_BYTES, type BackupRefusal, type Progress } from '../../domain/backup/format';
import { refuse, type Result } from '../../domain/result';
import { pickFile } from '../../platform/pickFile';
import { listCopies } from '../../platform/safetyCopies';
import { giveTurn, TURN_EVERY_MS } from '../../platform/turn';
import { store, useActionContext } from '../session/book';
import type { StorageFailure } from '../useAction';

export type BackupFailure = BackupRefusal | StorageFailure;

export type Incoming = Backups.Incoming;
export type Exported = Backups.Exported;

/** Show no dialog while `sharing`: iOS would draw it over the share sheet. */
export type BackupJob = 'exporting' | 'checking' | 'importing' | 'deleting' | 'sharing';

// Held outside the screen, since a browser's Back can close that while a job goes on.
const jobAtom = atom<BackupJob | null>(null);
const fractionAtom = atom(0);
const failureAtom = atom<BackupFailure | null>(null);

const SHOW_EVERY_MS = 120;

export const useBackupProgress = () => useAtomValue(fractionAtom);

/** Begins a stage of the job. Its progress moves the bar, and gives the screen a turn now and then. */
function begin(job: BackupJob): Progress {
  store.set(jobAtom, job);
  store.set(fractionAtom, 0);
  let lastTurn = performance.now();
  let lastShown = lastTurn;
  return (fraction) => {
    const time = performance.now();
    if (time - lastShown >= SHOW_EVERY_MS) {
      lastShown = time;
      store.set(fractionAtom, (shown) => Math.max(shown, Math.floor(fraction * 100) / 100));
    }
    if (time - lastTurn < TURN_EVERY_MS) return undefined;
    lastTurn = time;
    return giveTurn();
  };
}

const failureOf = (error: unknown): BackupFailure =>
  error instanceof StorageError ? { code: 'storage', kind: error.kind } : { code: 'fileFailed' };

const loadBackups = (): Promise<typeof Backups> => import('../../actions/backup/jobs');

const clearFailure = () => store.set(failureAtom, null);

/** Runs one job at a time. Gives undefined if another is running. */
async function run<T>(
  job: BackupJob,
  work: (progress: Progress) => Promise<Result<T, BackupRefusal>>,
) {
  if (store.get(jobAtom)) return undefined;
  clearFailure();
  const result = await work(begin(job)).catch((error: unknown) => refuse(failureOf(error)));
  store.set(jobAtom, null);
  if (!result.ok) store.set(failureAtom, result.refusal);
  return result;
}

const jobsOn = (context: Context) => ({
  exportBackup: () =>
    run('exporting', async (progress) => {
      const backups = await loadBackups();
      const made = await backups.makeBackup(context, progress);
      if (!made.ok) return made;
      begin('sharing');
      return backups.shareBackup(context, made.value);
    }),
  markAsSaved: async (backup: Exported) => (await loadBackups()).markAsSaved(context, backup),
  async pickBackup() {
    // Not part of the job, since an older browser never tells of a picker that was closed.
    const file = await pickFile(MAX_BYTES).catch(() => 'fileFailed' as const);
    if (!file) return undefined;
    return run('checking', async (progress) =>
      typeof file === 'string'
        ? refuse({ code: file })
        : (await loadBackups()).checkBackup(context, file, progress),
    );
  },
  openSafetyCopy: (id: number) =>
    run('checking', async (progress) => (await loadBackups()).checkBackup(context, id, progress)),
  importBackup: (backup: Incoming) =>
    run('importing', async (progress) =>
      (await loadBackups()).importBackup(context, backup, progress),
    ),
  deleteAllData: () =>
    run('deleting', async (progress) => (await loadBackups()).deleteAllData(context, progress)),
});

/** The long jobs on the whole of the books. Their code is loaded when one begins. */
export function useBackupJob() {
  useEffect(() => clearFailure, []);
  return {
    ...jobsOn(useActionContext()),
    job: useAtomValue(jobAtom),
    failure: useAtomValue(failureAtom),
    clearFailure,
  };
}

/** When each safety copy was made, latest first. An import that was cut short leaves a second. */
export function useSafetyCopies(): number[] {
  const isIdle = useAtomValue(jobAtom) === null;
  const [times, setTimes] = useState<number[]>([]);
  useEffect(() => {
    if (!isIdle) return;
    listCopies().then(
      (ids) => setTimes(ids.sort((a, b) => b - a)),
      () => setTimes([]),
    );
  }, [isIdle]);
  return times;
}
