import { readGroups } from '../../db/queries/people';
import { byName } from '../../domain/people';
import { defineRead, useRead } from './useRead';

const groupsByName = defineRead({
  run: async (db) => (await readGroups(db)).sort(byName),
});

export const useGroups = () => useRead(groupsByName);
