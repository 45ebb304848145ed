import type { Db } from '../db/database';
import { readUnfinishedGames } from '../db/queries/games';
import { readBalance } from '../db/queries/ledger';
import { readPlayers } from '../db/queries/people';
import { findRecord } from '../db/read';
import { parseName, parseUpiId } from '../domain/input/text';
import { activePlayers, findByName, uniqueName } from '../domain/people';
import { create, put, update } from '../domain/records/changes';
import type { Player } from '../domain/records/people';
import type { Refusal } from '../domain/refusal';
import { accept, refuse } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, transact, type Action } from './context';

const newPlayer = (id: string, name: string, createdAt: number): Player => ({
  id,
  name,
  archived: false,
  upiId: null,
  mergedIntoId: null,
  createdAt,
});

/** Checks that all of these players exist and may sit down. */
export async function checkCanPlay(db: Db, playerIds: readonly string[]): Promise<Refusal | null> {
  const players = await readPlayers(db);
  for (const playerId of playerIds) {
    const player = players.find(({ id }) => id === playerId);
    if (!player) return NOT_FOUND.refusal;
    if (player.archived) return { code: 'playerArchived', playerId };
  }
  return null;
}

/** Adds a player, or edits the one with this id. The name and UPI id are as typed. */
export const savePlayer: Action<{ id: string; name: string; upiId?: string }> = (context, input) =>
  transact(context, async () => {
    const players = await readPlayers(context.db);
    const existing = players.find(({ id }) => id === input.id);
    const name = uniqueName(input.name, input.id, existing?.archived ? [] : activePlayers(players));
    if (!name.ok) return name;
    const upiId = parseUpiId(input.upiId ?? existing?.upiId ?? '');
    if (!upiId.ok) return upiId;
    const player = existing ?? newPlayer(input.id, name.value, context.now());
    return accept([put('players', { ...player, name: name.value, upiId: upiId.value }, existing)]);
  });

/** The active player with this name, added first if there is none. */
export const findOrAddPlayer: Action<{ name: string }, Player> = ({ db, now, newId }, input) =>
  db.write(async (commit) => {
    const name = parseName(input.name);
    if (!name.ok) return name;
    const players = await readPlayers(db);
    const existing = findByName(activePlayers(players), name.value);
    if (existing) return accept(existing);
    // It is most likely the same person, whose history a second record would split.
    const archived = findByName(players, name.value);
    if (archived) return refuse({ code: 'nameArchived', name: archived.name });
    const player = newPlayer(newId(), name.value, now());
    await commit([create('players', player)]);
    return accept(player);
  });

export const archivePlayer: Action<{ playerId: string }> = (context, { playerId }) =>
  transact(context, async () => {
    const { db } = context;
    const player = await findRecord(db, 'players', playerId);
    if (!player) return NOT_FOUND;
    if (player.archived) return ALREADY_DONE;
    const balance = await readBalance(db, playerId);
    if (balance !== 0) return refuse({ code: 'balanceOpen', playerId, balance });
    const games = await readUnfinishedGames(db);
    if (games.some((game) => game.playerIds.includes(playerId))) {
      return refuse({ code: 'playerInGame', playerId });
    }
    return accept([update('players', { ...player, archived: true })]);
  });

export const restorePlayer: Action<{ playerId: string }> = (context, { playerId }) =>
  transact(context, async () => {
    const players = await readPlayers(context.db);
    const player = players.find(({ id }) => id === playerId);
    if (!player) return NOT_FOUND;
    const name = uniqueName(player.name, playerId, activePlayers(players));
    return name.ok
      ? accept([update('players', { ...player, archived: false, mergedIntoId: null })])
      : name;
  });
