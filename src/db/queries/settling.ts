import type { LaterPayment, Settling, SettlingAccount } from '../../domain/ledger/plan';
import type { Db } from '../database';
import { selectRecords, selectRows } from '../read';

const ACCOUNTS = `
  select players.id as playerId, coalesce(balance, 0) as balance,
    coalesce((select max(seq) from ledgerEntries where playerId = players.id), 0) as lastSeq,
    iif(balance, (
      select method from ledgerEntries e cross join payments p on p.id = e.sourceId
      where e.playerId = players.id and e.kind = 'payment' order by e.seq desc limit 1
    ), null) as lastMethod
  from players left join balances on balances.playerId = players.id order by players.rowid`;

const PAYMENTS = `
  select p.id, p.fromId, p.toId, p.amount, p.method, p.day, p.note, e.seq
  from ledgerEntries e indexed by ledgerBySeq cross join payments p on p.id = e.sourceId
  where e.seq > (select min(afterSeq) from settleUpPlans) and e.gameId is null
    and e.playerId = coalesce(p.fromId, p.toId)
  order by e.seq`;

export async function readSettling(db: Db): Promise<Settling> {
  const [accounts, plans, payments] = await Promise.all([
    selectRows<SettlingAccount>(db, ACCOUNTS),
    selectRecords(db, 'settleUpPlans', 'select * from settleUpPlans order by rowid desc'),
    selectRows<LaterPayment>(db, PAYMENTS),
  ]);
  return { accounts, plans, payments };
}
