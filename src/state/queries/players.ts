import { readPlayers } from '../../db/queries/people';
import { byName } from '../../domain/people';
import type { Player } from '../../domain/records/people';
import { holdRead, useHeld } from './heldRead';

function rosterOf(players: Player[]) {
  const byId = new Map(players.map((player) => [player.id, player]));
  const nameOf = (playerId: string) => byId.get(playerId)?.name ?? '';
  return { byId, nameOf, sorted: players.sort(byName) };
}

export const heldPlayers = holdRead(async (db) => rosterOf(await readPlayers(db)), rosterOf([]));

/** Every player, archived ones too, by name. */
export const usePlayers = () => useHeld(heldPlayers).sorted;

export const usePlayer = (playerId: string) => useHeld(heldPlayers).byId.get(playerId);

export const useNameOf = () => useHeld(heldPlayers).nameOf;
