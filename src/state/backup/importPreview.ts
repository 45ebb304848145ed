import { selectRows } from '../../db/read';
import { defineRead, useRead } from '../queries/useRead';

type Holdings = Record<'players' | 'games' | 'payments' | 'newerGames', number>;

const holdings = defineRead({
  async run(db, since: number) {
    const [counts] = await selectRows<Holdings>(
      db,
      `select (select count(*) from players) as players, (select count(*) from games) as games,
         (select count(*) from payments) as payments,
         (select count(*) from games where startedAt > ?) as newerGames`,
      [since],
    );
    return counts;
  },
});

/** What an import would replace. `newerGames` began after the backup was made. */
export const useHoldings = (backupMadeAt: number) => useRead(holdings, backupMadeAt);
