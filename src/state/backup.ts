import { useEffect, useRef, useState } from 'react';

import type * as Backups from '../actions/backup';
import type { Context } from '../actions/context';
import { StorageError } from '../db/storageError';
import { MAX_BYTES, type BackupRefusal, type Progress } from '../domain/backup/format';
import { refuse, type Result } from '../domain/result';
import { pickFile } from '../platform/pickFile';
import { listCopies } from '../platform/safetyCopies';
import { useActionContext } from './books';
import type { StorageFailure } from './useAction';

export type BackupFailure = BackupRefusal | StorageFailure;

type Work<T> = (
  backups: typeof Backups,
  context: Context,
  progress: Progress,
) => Promise<Result<T, BackupRefusal>>;

const TURN_EVERY_MS = 80;

/** Shows progress and gives the screen a turn now and then. A timer, since a microtask gives none. */
function pacer(show: (fraction: number) => void): Progress {
  let lastTurn = performance.now();
  return (fraction) => {
    if (performance.now() - lastTurn < TURN_EVERY_MS) return undefined;
    lastTurn = performance.now();
    show(fraction);
    return new Promise((resolve) => setTimeout(resolve));
  };
}

const failureOf = (error: unknown): BackupFailure =>
  error instanceof StorageError ? { code: 'storage', kind: error.kind } : { code: 'fileFailed' };

/** Runs one long job at a time, loading the code for it on demand. */
export function useBackupJob() {
  const context = useActionContext();
  const isRunning = useRef(false);
  const [job, setJob] = useState<{ label: string; fraction: number } | null>(null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);

  async function run<T>(label: string, work: Work<T>) {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    setFailure(null);
    setJob({ label, fraction: 0 });
    const progress = pacer((fraction) => setJob({ label, fraction }));
    const result = await import('../actions/backup')
      .then((backups) => work(backups, context, progress))
      .catch((error: unknown) => refuse(failureOf(error)));
    isRunning.current = false;
    setJob(null);
    if (!result.ok) setFailure(result.refusal);
    return result;
  }

  async function pickBackup() {
    const file = await pickFile(MAX_BYTES).catch(() => 'fileFailed' as const);
    if (typeof file === 'string') setFailure({ code: file });
    if (!file || typeof file === 'string') return undefined;
    return run('Checking the backup', (backups, _, progress) => backups.readBackup(file, progress));
  }

  const exportBackup = () =>
    run('Making the backup', (backups, _, progress) => backups.exportBackup(context, progress));

  return { job, failure, run, pickBackup, exportBackup };
}

/** Looks again each time that a job ends. */
export function useHasSafetyCopy(isBusy: boolean): boolean {
  const [has, setHas] = useState(false);
  useEffect(() => {
    if (isBusy) return;
    listCopies().then(
      (ids) => setHas(ids.length > 0),
      () => setHas(false),
    );
  }, [isBusy]);
  return has;
}
