import { readAccounts } from '../../db/queries/ledger';
import { defineRead, useRead } from './useRead';

const accountsByPlayer = defineRead({
  run: async (db) =>
    new Map((await readAccounts(db)).map((account) => [account.playerId, account])),
});

export const useAccountsByPlayer = () => useRead(accountsByPlayer);
