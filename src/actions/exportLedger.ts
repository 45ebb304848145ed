import type { Db } from '../db/database';
import { countLines, readLinesAfter } from '../db/queries/statement';
import type { Day } from '../domain/days';
import { paise, type Paise } from '../domain/money/paise';
import { LEDGER_HEADER, ledgerRow } from '../text/reports/ledgerCsv';
import type { Voice } from '../text/voice';
import type { OnProgress } from './exportGames';

/** The screen has its turn while SQLite reads, so each slice must be a few frames' work at most. */
const LINES_A_SLICE = 500;

/** A player's entries, or with null everyone's, in the order of a statement. */
export async function ledgerCsv(
  db: Db,
  playerId: string | null,
  nameOf: Voice['nameOf'],
  onProgress: OnProgress,
): Promise<string> {
  const { csvLines, toCsv } = await import('../text/reports/csv');
  const count = await countLines(db, playerId);
  const read: { day: Day }[] = [];
  const balances = new Map<string, Paise>();
  const slices = [toCsv([LEDGER_HEADER])];
  for (; ; onProgress(read.length / count)) {
    const lines = await readLinesAfter(db, playerId, read, LINES_A_SLICE);
    const rows = lines.map((line) => {
      const balance = paise((balances.get(line.playerId) ?? 0) + line.amount);
      balances.set(line.playerId, balance);
      read.push({ day: line.day });
      return ledgerRow({ ...line, balance }, nameOf);
    });
    if (rows.length > 0) slices.push(csvLines(rows));
    if (rows.length < LINES_A_SLICE) return slices.join('');
  }
}
