// The long jobs on the whole book. Their code is loaded when one begins.
import { atom, useAtomValue } from 'jotai';

import type * as Backups from '../../actions/backup/jobs';
import { MAX_BYTES } from '../../domain/backup/format';
import { accept, refuse } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import { pickFile } from '../../platform/pickFile';
import { contextAtom, store } from '../session/book';
import { begin, jobAtom, run } from './running';

export type Incoming = Backups.Chosen;

export const loadBackups = (): Promise<typeof Backups> => import('../../actions/backup/jobs');

/** Only a safety copy's export is offered while no book is open. */
const context = () => store.get(contextAtom)!;

/** A file that waits for a fresh tap, or for the scorekeeper to say whether it was saved. */
export interface Unsaved {
  outgoing: Backups.Outgoing;
  needsTap: boolean;
}

const unsavedAtom = atom<Unsaved | null>(null);

export const useUnsavedFile = () => useAtomValue(unsavedAtom);

export const dropUnsavedFile = () => store.set(unsavedAtom, null);

async function send(outgoing: Backups.Outgoing) {
  begin('sharing');
  dropUnsavedFile();
  const delivery = await (await loadBackups()).send(outgoing);
  const needsTap = delivery === 'needsTap';
  if (needsTap || (delivery === 'unknown' && outgoing.markAsSaved)) {
    store.set(unsavedAtom, { outgoing, needsTap });
  }
  const { problem } = outgoing;
  return problem ? refuse({ code: 'rescued', fault: problem }) : accept(undefined);
}

export const sendAgain = (outgoing: Backups.Outgoing) => run('sharing', () => send(outgoing));

const exportBackup = () =>
  run('exporting', async (progress) => {
    const packed = await (await loadBackups()).packBook(context(), progress);
    return packed.ok ? send(packed.value) : packed;
  });

export const exportCopy = (copy: SafetyCopy) =>
  run('sharing', async () => send(await (await loadBackups()).packCopy(copy)));

export const checkBackup = (source: Uint8Array | SafetyCopy) =>
  run('checking', async (progress) =>
    (await loadBackups()).checkChosen(context(), source, progress),
  );

/** Picking is no part of the job, since an older browser never tells of a picker that was closed. */
export const pickBackup = (): ReturnType<typeof checkBackup> =>
  pickFile(MAX_BYTES).then(
    (file) => {
      if (file === 'tooLarge') return run<Incoming>('checking', async () => refuse({ code: file }));
      return file ? checkBackup(file) : undefined;
    },
    (error: unknown) => run<Incoming>('checking', () => Promise.reject(error)),
  );

export const importBackup = (backup: Incoming) =>
  run('importing', async (progress) =>
    (await loadBackups()).importChosen(context(), backup, progress),
  );

export const deleteAllData = () =>
  run('deleting', async (progress) => (await loadBackups()).deleteAllData(context(), progress));

/** While `isBusy`, a screen hides any overlay of its own. The app's root shows the job's. */
export function useBackupJob() {
  const job = useAtomValue(jobAtom);
  const unsaved = useUnsavedFile();
  return { exportBackup, job, isBusy: job !== null || unsaved !== null };
}
