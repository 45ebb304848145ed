import { readAdjustmentsAfter, readBalances } from '../../db/queries/booked';
import { readPlayers } from '../../db/queries/people';
import { readImported } from '../../db/queries/sheetImports';
import { removeFromBook } from '../../db/sheetImport';
import { enter } from '../../domain/ledger/enter';
import { previewOf, type Preview } from '../../domain/ledger/preview';
import { reversalsFor } from '../../domain/ledger/reversal';
import { remove, written } from '../../domain/records/changes';
import { accept } from '../../domain/result';
import { nextStamp, type Action, type Context } from '../context';

/** Payments recorded since then stand. Write-offs of the debts that go are taken back. */
async function decide(context: Context, importId: string) {
  const taken = await readImported(context.db, importId);
  if (!taken) return null;
  const stamp = await nextStamp(context);
  const recordedAt = Math.min(Number.MAX_SAFE_INTEGER, ...taken.ledger.map(({ seq }) => seq));
  const later = await readAdjustmentsAfter(context.db, recordedAt);
  const reversals = reversalsFor({ added: { ledger: [], welfare: [] }, taken }, later, stamp);
  const alongside = [
    ...reversals.flatMap((record) => enter({ kind: 'adjustment', record }, stamp)),
    remove('sheetImports', importId),
  ];
  return { rowid: taken.rowid, taken, alongside };
}

/** Undefined once the import is gone. */
export async function previewUndo(
  context: Context,
  importId: string,
): Promise<Preview | undefined> {
  const { db } = context;
  const [undo, position, players] = await Promise.all([
    decide(context, importId),
    readBalances(db),
    readPlayers(db),
  ]);
  if (!undo) return undefined;
  const { taken, alongside } = undo;
  const added = {
    ledger: written(alongside, 'ledgerEntries'),
    welfare: written(alongside, 'welfareEntries'),
  };
  return previewOf(alongside, { added, taken }, position, players);
}

export const undoImport: Action<{ importId: string }> = async (context, { importId }) =>
  accept(await removeFromBook(context.db, () => decide(context, importId)));
