import type { Db } from '../db/database';
import {
  linesOf,
  readFigures,
  readItemised,
  type StatementRequest,
} from '../db/queries/periodStatement';
import { countLines, walkLines } from '../db/queries/statement';
import { LEDGER_HEADER, ledgerRow, welfareRows } from '../text/reports/ledgerCsv';
import type { Voice } from '../text/voice';
import type { OnProgress } from './exportGames';

/** The entries of a player, of everyone or of the fund, in the order of a statement. */
export async function ledgerCsv(
  db: Db,
  request: StatementRequest,
  nameOf: Voice['nameOf'],
  onProgress: OnProgress,
): Promise<string> {
  const { csvLines, toCsv } = await import('../text/reports/csv');
  return db.snapshot(async () => {
    if (request.subject.of === 'fund')
      return toCsv(welfareRows((await readItemised(db, request)).fundLines));
    const { players } = await readFigures(db, request);
    const count = await countLines(db, linesOf(request));
    const slices = [toCsv([LEDGER_HEADER])];
    let read = 0;
    await walkLines(db, linesOf(request), players, (lines) => {
      slices.push(csvLines(lines.map((line) => ledgerRow(line, nameOf))));
      read += lines.length;
      onProgress(read / count);
    });
    return slices.join('');
  });
}
