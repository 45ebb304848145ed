import { activePlayers } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';

/** Those whom a form starts with, in that order and even if archived, and then the other active ones. */
export const playersFrom = (firstIds: readonly (string | null)[], players: Player[]): Player[] => [
  ...new Set([
    ...firstIds.flatMap((playerId) => players.filter(({ id }) => id === playerId)),
    ...activePlayers(players),
  ]),
];
