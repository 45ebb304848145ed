import type { Db } from '../db/database';
import { readUnfinishedGames } from '../db/queries/games';
import { readBalance } from '../db/queries/ledger';
import { readPlayers } from '../db/queries/people';
import { parseName, parsePayTo, parseUpiId } from '../domain/input/text';
import { LIMITS } from '../domain/limits';
import { newPlayer, playerName, playerNamed } from '../domain/people';
import { create, put, update, type Change } from '../domain/records/changes';
import type { Player } from '../domain/records/people';
import type { Refusal } from '../domain/refusal';
import { accept, refuse, type Result } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, transact, type Action } from './context';

const restored = (player: Player): Player => ({ ...player, archived: false, mergedIntoId: null });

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

/** As typed. What is left out stays. */
interface Edits {
  name?: string;
  upiId?: string;
  payTo?: string;
}

function edited(player: Player, edits: Edits, players: readonly Player[]): Result<Player> {
  const name = playerName(edits.name ?? player.name, player, players);
  if (!name.ok) return name;
  const upiId = parseUpiId(edits.upiId ?? player.upiId ?? '');
  if (!upiId.ok) return upiId;
  const payTo = parsePayTo(edits.payTo ?? player.payTo ?? '');
  if (!payTo.ok) return payTo;
  return accept({ ...player, name: name.value, upiId: upiId.value, payTo: payTo.value });
}

/** Adds a player, or edits the one with this id. */
export const savePlayer: Action<{ id: string } & Edits> = (context, input) =>
  transact(context, async () => {
    const players = await readPlayers(context.db);
    const existing = players.find(({ id }) => id === input.id);
    const player = edited(existing ?? newPlayer(input.id, '', context.now()), input, players);
    return player.ok ? accept([put('players', player.value, existing)]) : player;
  });

/** The active player whom this name means, added first if it is new. */
export const findOrAddPlayer: Action<{ name: string }, Player> = ({ db, now, newId }, input) =>
  db.write(async (commit) => {
    const players = await readPlayers(db);
    const existing = playerNamed(players, input.name);
    if (existing && !existing.archived) return accept(existing);
    const player = edited(newPlayer(newId(), '', now()), input, players);
    if (player.ok) await commit([create('players', player.value)]);
    return player;
  });

/** The ids of the players whom these names mean, each restored or added first as they need. */
export const admitPlayers: Action<{ names: string[] }, string[]> = (
  { db, now, newId },
  { names },
) =>
  db.write(async (commit) => {
    if (names.length > LIMITS.groupSize) return refuse({ code: 'groupSize' });
    const players = await readPlayers(db);
    const changesById = new Map<string, Change[]>();
    for (const typed of names) {
      const name = parseName(typed);
      if (!name.ok) return name;
      const known = playerNamed(players, name.value);
      const player = known ? restored(known) : newPlayer(newId(), name.value, now());
      if (changesById.has(player.id)) continue;
      // A merged name leads to a player with another, which may have been taken since.
      const free = playerName(player.name, player, players);
      if (!free.ok) return free;
      changesById.set(player.id, known?.archived === false ? [] : [put('players', player, known)]);
      players.push(player);
    }
    await commit([...changesById.values()].flat());
    return accept([...changesById.keys()]);
  });

/** Any edits are saved with it, or not at all. */
export const archivePlayer: Action<{ playerId: string } & Edits> = (
  context,
  { playerId, ...edits },
) =>
  transact(context, async () => {
    const { db } = context;
    const players = await readPlayers(db);
    const player = players.find(({ id }) => id === playerId);
    if (!player) return NOT_FOUND;
    if (player.archived) return ALREADY_DONE;
    const balance = await readBalance(db, playerId);
    if (balance !== 0) return refuse({ code: 'balanceOpen', playerId, balance });
    const games = await readUnfinishedGames(db);
    if (games.some((game) => game.playerIds.includes(playerId))) {
      return refuse({ code: 'playerInGame', playerId });
    }
    const archived = edited({ ...player, archived: true }, edits, players);
    return archived.ok ? accept([update('players', archived.value)]) : archived;
  });

/** With a new name among the edits, if theirs has been taken. */
export const restorePlayer: Action<{ playerId: string } & Edits> = (
  context,
  { playerId, ...edits },
) =>
  transact(context, async () => {
    const players = await readPlayers(context.db);
    const player = players.find(({ id }) => id === playerId);
    if (!player) return NOT_FOUND;
    const active = edited(restored(player), edits, players);
    return active.ok ? accept([update('players', active.value)]) : active;
  });
