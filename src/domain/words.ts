import type { GameType } from './records/rules';

export const GAME_TYPE_NAMES: Record<GameType, string> = {
  pool101: 'Pool 101',
  pool201: 'Pool 201',
  pool51: 'Pool 51',
  points: 'Points',
  single: 'Single Game',
};

/** "1 round", "3 rounds". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "Asha", "Asha and Ravi", "Asha, Ravi and Meena". */
export const listOf = (items: readonly string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
