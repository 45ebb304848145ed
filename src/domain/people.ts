import { closeNames } from './input/closeNames';
import { nameKey, parseName } from './input/text';
import type { Player } from './records/people';
import { refuse, type Result } from './result';

interface Named {
  id: string;
  name: string;
}

export const newPlayer = (id: string, name: string, createdAt: number): Player => ({
  id,
  name,
  archived: false,
  upiId: null,
  payTo: null,
  mergedIntoId: null,
  createdAt,
});

function findByName<T extends Named>(named: readonly T[], name: string): T | undefined {
  const key = nameKey(name);
  return named.find((candidate) => nameKey(candidate.name) === key);
}

/** The tidied name, unless one of `named` other than `id` has it. */
export function uniqueName(typed: string, id: string, named: readonly Named[]): Result<string> {
  const name = parseName(typed);
  if (!name.ok) return name;
  const others = named.filter((other) => other.id !== id);
  const holder = findByName(others, name.value);
  return holder ? refuse({ code: 'nameTaken', name: holder.name }) : name;
}

export const activePlayers = (players: readonly Player[]): Player[] =>
  players.filter((player) => !player.archived);

export const byName = (a: Named, b: Named): number => a.name.localeCompare(b.name);

/** Whom a name means: the active player who has it, else an archived one or whoever took them over. */
export function playerNamed(players: readonly Player[], name: string): Player | undefined {
  let player = findByName(activePlayers(players), name) ?? findByName(players, name);
  // Bounded, since an imported book could hold merges that run in a ring.
  for (let steps = players.length; player?.mergedIntoId && steps > 0; steps -= 1) {
    const keptId: string = player.mergedIntoId;
    player = players.find(({ id }) => id === keptId);
  }
  return player;
}

/** The name for a new or edited player. An archived namesake is most likely the same person. */
export function playerName(
  typed: string,
  player: Player,
  players: readonly Player[],
): Result<string> {
  const name = uniqueName(typed, player.id, player.archived ? [] : activePlayers(players));
  if (!name.ok || player.archived || nameKey(name.value) === nameKey(player.name)) return name;
  const holder = playerNamed(players, name.value);
  return holder?.archived && holder.id !== player.id
    ? refuse({ code: 'nameArchived', name: holder.name })
    : name;
}

/** Those whom a half-typed name may mean, the likeliest first. */
export function suggestedPlayers(players: readonly Player[], typed: string): Player[] {
  const meant = closeNames(players, typed).flatMap((player) =>
    player.archived ? (playerNamed(players, player.name) ?? []) : player,
  );
  return [...new Set(meant)];
}

/** Those who could be the same person as this player, the closest names first. One must be active. */
export function mergeCandidates(player: Player, players: readonly Player[]): Player[] {
  const others = (player.archived ? activePlayers(players) : players).filter(
    ({ id, mergedIntoId }) => id !== player.id && !mergedIntoId && !player.mergedIntoId,
  );
  return [...new Set([...closeNames(others, player.name), ...others])];
}
