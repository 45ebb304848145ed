import type { Game } from './records/game';

/** Games less than this far apart belong to one night. */
export const NIGHT_GAP_MS = 6 * 60 * 60 * 1000;

type Timed = Pick<Game, 'startedAt' | 'endedAt' | 'updatedAt'>;

/**
 * When play stopped. A game that was only ended or corrected days later must not join those days
 * into one night, so no game counts as longer than the gap itself.
 */
export const playedUntil = ({ startedAt, endedAt, updatedAt }: Timed): number =>
  Math.min(Math.max(endedAt ?? updatedAt, startedAt), startedAt + NIGHT_GAP_MS);

/** Splits games into nights, each in the order of play, the earliest night first. */
export function nightsOf<T extends Timed>(games: readonly T[]): T[][] {
  const nights: T[][] = [];
  let until = -Infinity;
  for (const game of [...games].sort((a, b) => a.startedAt - b.startedAt)) {
    if (game.startedAt - until >= NIGHT_GAP_MS) nights.push([]);
    nights.at(-1)?.push(game);
    until = Math.max(until, playedUntil(game));
  }
  return nights;
}
