import { readAccounts } from '../../db/queries/ledger';
import { readGroups } from '../../db/queries/people';
import { byName } from '../../domain/people';
import { defineRead, useRead } from './useRead';

const accountsByPlayer = defineRead({
  collections: ['ledgerEntries', 'results'],
  run: async (db) =>
    new Map((await readAccounts(db)).map((account) => [account.playerId, account])),
});

/** A player who was added since the last entry has no account here yet. */
export const useAccountsByPlayer = () => useRead(accountsByPlayer);

const groupsByName = defineRead({
  collections: ['groups'],
  run: async (db) => (await readGroups(db)).sort(byName),
});

export const useGroups = () => useRead(groupsByName);
