import type { Db } from '../db/database';
import { nextLedgerSeq } from '../db/queries/ledger';
import { readLinesAfter } from '../db/queries/statement';
import { paise, type Paise } from '../domain/money/paise';
import { LEDGER_HEADER, ledgerRow } from '../text/reports/ledgerCsv';
import type { Voice } from '../text/voice';
import type { OnProgress } from './exportGames';

/** The screen has its turn while SQLite reads, so each slice must be a few frames' work at most. */
const LINES_A_SLICE = 500;

/** A player's entries, or with null everyone's, in the order of recording. */
export async function ledgerCsv(
  db: Db,
  playerId: string | null,
  nameOf: Voice['nameOf'],
  onProgress: OnProgress,
): Promise<string> {
  const { csvLines, toCsv } = await import('../text/reports/csv');
  const end = await nextLedgerSeq(db);
  const balances = new Map<string, Paise>();
  const slices = [toCsv([LEDGER_HEADER])];
  for (let seq = 0; ; onProgress(seq / end)) {
    const lines = await readLinesAfter(db, playerId, seq, LINES_A_SLICE);
    const rows = lines.map((line) => {
      const balance = paise((balances.get(line.playerId) ?? 0) + line.amount);
      balances.set(line.playerId, balance);
      seq = line.seq;
      return ledgerRow({ ...line, balance }, nameOf);
    });
    if (rows.length > 0) slices.push(csvLines(rows));
    if (rows.length < LINES_A_SLICE) return slices.join('');
  }
}
