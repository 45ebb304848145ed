import { nameKey, parseName } from './input/text';
import type { Player } from './records/people';
import { refuse, type Result } from './result';

interface Named {
  id: string;
  name: string;
}

export function findByName<T extends Named>(named: readonly T[], name: string): T | undefined {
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
