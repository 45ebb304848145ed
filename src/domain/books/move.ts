import { renameBy, renameInDraft, renameInLog } from '../correction/rename';
import type { GameLog } from '../game/log';
import { logChanges } from '../game/logChanges';
import { playerName, playerNamed } from '../people';
import { create, update, type Change } from '../records/changes';
import type { Draft, Reseating } from '../records/game';
import type { Player } from '../records/people';
import { accept, refuse, type Result } from '../result';

/** The same person, for another book. */
export const copyOfPlayer = (player: Player, id: string, createdAt: number): Player => ({
  ...player,
  id,
  createdAt,
  archived: false,
  mergedIntoId: null,
});

interface Leaving {
  log: GameLog;
  draft?: Draft;
  table: readonly Player[];
}

interface Destination {
  gameId: string;
  seq: number;
  players: readonly Player[];
  now: number;
  newId: () => string;
}

/** The batch that adds a game to another book. Names find their players there, or else add them. */
export function arrivalOf(
  { log, draft, table }: Leaving,
  { gameId, seq, players, now, newId }: Destination,
): Result<Change[]> {
  const changes: Change[] = [];
  const seats: Reseating[] = [];
  for (const here of table) {
    const known = playerNamed(players, here.name);
    const there = known ? { ...known, archived: false } : copyOfPlayer(here, newId(), now);
    const taken = seats.find(({ toId }) => toId === there.id);
    if (taken) return refuse({ code: 'onePlayerThere', playerIds: [taken.fromId, here.id] });
    const name = playerName(there.name, there, players);
    if (!name.ok) return name;
    if (!known) changes.push(create('players', there));
    else if (known.archived) changes.push(update('players', there));
    seats.push({ fromId: here.id, toId: there.id });
  }

  const rename = renameBy(seats);
  const { game, rounds, seatEvents } = renameInLog(log, rename);
  // Every id is new, since two books that came from one backup share theirs.
  const ofGame = <T>(record: T) => ({ ...record, id: newId(), gameId });
  const arrived = {
    game: { ...game, id: gameId, seq, groupId: null },
    rounds: rounds.map(ofGame),
    seatEvents: seatEvents.map(ofGame),
  };
  changes.push(...logChanges(null, arrived));
  if (draft) {
    changes.push(
      create('drafts', { ...renameInDraft(draft, rename), id: gameId, roundId: newId() }),
    );
  }
  return accept(changes);
}
