import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import type { Seat } from '../../../domain/game/table';
import { plural } from '../../../domain/words';
import { dayText, timeText } from '../../../text/whenText';

const isGone = (seat: Seat) => Number(seat.status !== 'in');

/** Those still in come first, the lowest total leading. */
export const standingsOf = (log: GameLog): Seat[] =>
  [...replay(log).table.seats].sort((a, b) => isGone(a) - isGone(b) || a.total - b.total);

/** "4 rounds · Today, 9:05 pm". */
export function progressText({ game, rounds }: GameLog): string {
  const played = rounds.length === 0 ? 'No rounds yet' : plural(rounds.length, 'round');
  return `${played} · ${dayText(game.startedAt)}, ${timeText(game.startedAt)}`;
}
