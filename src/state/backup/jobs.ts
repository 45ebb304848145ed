// The long jobs on whole books. Their code is loaded when one begins.
import { atom, useAtomValue } from 'jotai';

import type * as Backups from '../../actions/backup/jobs';
import { MAX_BYTES } from '../../domain/backup/format';
import { accept, refuse } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import { pickFile } from '../../platform/pickFile';
import { contextAtom, store } from '../session/book';
import { begin, jobAtom, run } from './running';

export type { Chosen, DescribedCopy, IncomingBook } from '../../actions/backup/jobs';
export type Incoming = Backups.Incoming;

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
  const { problem, leftOut = [] } = outgoing;
  if (problem) return refuse({ code: 'rescued', fault: problem, leftOut });
  return leftOut.length > 0 ? refuse({ code: 'booksLeftOut', leftOut }) : accept(undefined);
}

export const sendAgain = (outgoing: Backups.Outgoing) => run('sharing', () => send(outgoing));

const exportBooks = (bookId?: string) =>
  run('exporting', async (progress) => {
    const packed = await (await loadBackups()).packBooks(context(), progress, bookId);
    return packed.ok ? send(packed.value) : packed;
  });

const exportBackup = () => exportBooks();

export const exportBook = (bookId: string) => exportBooks(bookId);

export const exportCopy = (copy: SafetyCopy) =>
  run('sharing', async () => send(await (await loadBackups()).packCopy(copy)));

/** The backup that was last checked. Its preview may have been left without an answer. */
let offered: Incoming | undefined;

/** Removes the files that were built for a backup that is not to be imported. */
export async function declineBackup(): Promise<void> {
  const built = offered?.books.map((book) => book.built);
  offered = undefined;
  if (built) await context().shelf.discard(built);
}

export const checkBackup = (source: Uint8Array | SafetyCopy) =>
  run('checking', async (progress) => {
    await declineBackup();
    const checked = await (await loadBackups()).checkBackup(context(), source, progress);
    if (checked.ok) offered = checked.value;
    return checked;
  });

/** Picking is no part of the job, since an older browser never tells of a picker that was closed. */
export const pickBackup = (): ReturnType<typeof checkBackup> =>
  pickFile(MAX_BYTES).then(
    (file) => {
      if (file === 'tooLarge') return run<Incoming>('checking', async () => refuse({ code: file }));
      return file ? checkBackup(file) : undefined;
    },
    (error: unknown) => run<Incoming>('checking', () => Promise.reject(error)),
  );

export const importBackup = (backup: Backups.Chosen) =>
  run('importing', async (progress) => {
    offered = undefined;
    return (await loadBackups()).importBackup(context(), backup, progress);
  });

export const deleteBook = (bookId: string) =>
  run('deletingBook', async (progress) =>
    (await loadBackups()).deleteBook(context(), bookId, progress),
  );

export const deleteAllData = () =>
  run('deleting', async () => {
    await declineBackup();
    return (await loadBackups()).deleteAllData(context());
  });

/** While `isBusy`, a screen hides any overlay of its own. The app's root shows the job's. */
export function useBackupJob() {
  const job = useAtomValue(jobAtom);
  const unsaved = useUnsavedFile();
  return { exportBackup, job, isBusy: job !== null || unsaved !== null };
}
