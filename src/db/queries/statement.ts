import * as Q from '@nozbe/watermelondb/QueryDescription';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { StatementLine, WelfareMonth } from '../../domain/ledger/statement';
import { paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { findByIds, queryRecords, selectRows } from '../read';
import { readBalance } from './ledger';

const latest = (limit: number | null) => [
  Q.sortBy('seq', Q.desc),
  ...(limit ? [Q.take(limit)] : []),
];

const byId = <T extends { id: string }>(records: T[]) =>
  new Map(records.map((record) => [record.id, record]));

/** A player's entries, or with null everyone's, the latest recorded first. */
export const readStatement = (
  db: Db,
  playerId: string | null,
  limit: number | null,
): Promise<StatementLine[]> =>
  db.snapshot(async () => {
    const ofPlayer = playerId ? [Q.where('playerId', playerId)] : [];
    const entries = await queryRecords(db, 'ledgerEntries', ...ofPlayer, ...latest(limit));
    const sourceIds = entries.map((entry) => entry.sourceId);
    const [games, payments, adjustments, current] = await Promise.all([
      findByIds(
        db,
        'games',
        entries.flatMap((entry) => entry.gameId ?? []),
      ).then(byId),
      findByIds(db, 'payments', sourceIds).then(byId),
      findByIds(db, 'adjustments', sourceIds).then(byId),
      playerId ? readBalance(db, playerId) : null,
    ]);
    let running = current;
    return entries.map((entry) => {
      const balance = running;
      running = running === null ? null : paise(running - entry.amount);
      return {
        entry,
        balance,
        gameType: games.get(entry.gameId ?? '')?.type,
        payment: payments.get(entry.sourceId),
        adjustment: adjustments.get(entry.sourceId),
      };
    });
  });

export const readWelfareEntries = (db: Db, limit: number | null) =>
  queryRecords(db, 'welfareEntries', ...latest(limit));

/** Totals by local month, the latest first. SQLite in a browser does not know the time zone. */
export async function readWelfareMonths(db: Db): Promise<WelfareMonth[]> {
  const entries = await selectRows<{ date: number; amount: number }>(
    db,
    'select date, amount from welfareEntries order by date',
  );
  const months: WelfareMonth[] = [];
  let ends = -Infinity;
  for (const { date, amount } of entries) {
    if (date >= ends) {
      months.push({ date, added: paise(0), taken: paise(0) });
      ends = addMonths(startOfMonth(date), 1).getTime();
    }
    const month = months.at(-1);
    const side = amount > 0 ? 'added' : 'taken';
    if (month) month[side] = paise(month[side] + Math.abs(amount));
  }
  return months.reverse();
}
