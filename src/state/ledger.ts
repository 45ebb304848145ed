import { useState } from 'react';

import { readAccounts } from '../db/queries/ledger';
import { readStatement, readWelfareEntries, readWelfareMonths } from '../db/queries/statement';
import { readFund } from '../db/queries/welfare';
import { cashInHand } from '../domain/ledger/account';
import { useActionContext } from './books';
import { defineRead, useRead } from './useRead';

const FIRST_PAGE = 30;

/** Doubling keeps the work of scrolling through a whole list in proportion to its length. */
export function usePaging() {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return { limit, loadMore: (loaded = 0) => loaded >= limit && setLimit(limit * 2) };
}

const fund = defineRead({
  tables: ['ledgerEntries', 'welfareEntries'],
  async run(db) {
    const [balance, accounts] = await Promise.all([readFund(db), readAccounts(db)]);
    return { balance, cash: cashInHand(balance, accounts) };
  },
});
const statement = defineRead({ tables: ['ledgerEntries'], run: readStatement, keepPrevious: true });
const welfareEntries = defineRead({
  tables: ['welfareEntries'],
  run: readWelfareEntries,
  keepPrevious: true,
});
const welfareMonths = defineRead({ tables: ['welfareEntries'], run: readWelfareMonths });

export const useFund = () => useRead(fund);
export const useStatement = (playerId: string | null, limit: number) =>
  useRead(statement, playerId, limit);
export const useWelfareEntries = (limit: number) => useRead(welfareEntries, limit);
export const useWelfareMonths = () => useRead(welfareMonths);

/** Reads that run only when something is shared: whole lists, the earliest first. */
export function useBooksExport() {
  const { db } = useActionContext();
  return {
    statement: async (playerId: string | null) =>
      (await readStatement(db, playerId, null)).reverse(),
    welfare: async () => (await readWelfareEntries(db, null)).reverse(),
  };
}
