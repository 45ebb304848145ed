import { NIGHT_GAP_MS, nightsOf, playedUntil } from './night';
import type { Game } from './records/game';

/** The latest settled game of the night that is still going on, if there is one. */
export function settledTonight(games: readonly Game[], now: number): Game | undefined {
  const night = nightsOf(games).at(-1) ?? [];
  if (!night.some((game) => now - playedUntil(game) < NIGHT_GAP_MS)) return undefined;
  return night.filter((game) => game.state === 'settled').at(-1);
}
