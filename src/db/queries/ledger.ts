import type { Account, DatedAccount } from '../../domain/ledger/account';
import { paise, type Paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { selectNumber, selectRows } from '../read';

const ACCOUNTS = `
  select players.id as playerId, coalesce(balance, 0) as balance,
    coalesce(settledGames, 0) as settledGames
  from players
  left join balances on balances.playerId = players.id
  left join gameCounts on gameCounts.playerId = players.id`;

/**
 * What is open is the newest entries of the balance's sign that add up to it. A game counts once,
 * at its day, with its corrections and less its paid-now payment. The order within a day cannot
 * change the day of the oldest. SQLite walks the index `openEntries` backwards, and stops there.
 */
const OPEN_SINCE = `
  select since from (
    select coalesce(gameDay, day) as since, sum(sum(amount)) over (
      order by coalesce(gameDay, day) desc, coalesce(gameId, seq) desc rows unbounded preceding
    ) as open
    from ledgerEntries where playerId = account.playerId
    group by coalesce(gameDay, day), coalesce(gameId, seq)
    having sign(sum(amount)) = sign(account.balance)
  ) where abs(open) >= abs(account.balance) limit 1`;

/** One for each player, archived ones included. */
export const readAccounts = (db: Db): Promise<Account[]> => selectRows<Account>(db, ACCOUNTS);

/** One player's account, or with null everyone's. It takes a walk over all that is open. */
export const readDatedAccounts = (db: Db, playerId: string | null): Promise<DatedAccount[]> =>
  selectRows<DatedAccount>(
    db,
    `select *, iif(balance = 0, null, (${OPEN_SINCE})) as openSince
     from (${ACCOUNTS}) account where playerId = coalesce(?, playerId)`,
    [playerId],
  );

export const readBalance = async (db: Db, playerId: string): Promise<Paise> =>
  paise(await selectNumber(db, 'select balance from balances where playerId = ?', [playerId]));

/** The last place taken in the order of recording. */
export const readLastSeq = (db: Db): Promise<number> =>
  selectNumber(
    db,
    `select max(coalesce((select max(seq) from ledgerEntries), 0),
       coalesce((select max(seq) from welfareEntries), 0))`,
  );
