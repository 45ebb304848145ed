import { readAccounts } from '../db/queries/ledger';
import { readFund } from '../db/queries/welfare';
import { cashInHand } from '../domain/ledger/account';
import { defineRead, useRead } from './useRead';

export { copyText } from '../platform/clipboard';

const cash = defineRead({
  tables: ['ledgerEntries', 'welfareEntries'],
  run: async (db) => cashInHand(await readFund(db), await readAccounts(db)),
});

export const useCashInHand = () => useRead(cash);
