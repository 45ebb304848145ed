import { paise, type Paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { selectNumber } from '../read';

export const readFund = async (db: Db): Promise<Paise> =>
  paise(await selectNumber(db, 'select balance from fund'));

/**
 * What opening balances take from the cash in hand: their sum, less the fund that was brought over
 * with them. That deposit has the id of their form, and each of theirs is that id, a dot and a place.
 */
export const readOpeningGap = async (db: Db): Promise<Paise> =>
  paise(
    await selectNumber(
      db,
      `select (select total(amount) from adjustments where kind = 'opening') - (
         select total(amount) from fundMovements m where kind = 'deposit'
         and exists (select 1 from adjustments a where a.id > m.id || '.' and a.id < m.id || '/'))`,
    ),
  );
