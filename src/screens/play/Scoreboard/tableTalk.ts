import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { checkRoundCanStart } from '../../../domain/game/round';
import { entryScore, reentryScore } from '../../../domain/game/seating';
import { dealerOf, isAtRisk } from '../../../domain/game/table';
import { isPool } from '../../../domain/records/rules';
import { listOf } from '../../../text/lists';

/** Answers what the table asks between rounds. */
export function tableTalk(log: GameLog, nameOf: (playerId: string) => string): string {
  const { game } = log;
  const { table } = replay(log);
  const dealerId = !checkRoundCanStart(game, table) && dealerOf(game, table);
  const mustPlay = table.seats.filter((seat) => isAtRisk(game, seat));
  const entry = entryScore(game, table);
  const hasReentry = isPool(game.type) && game.rules.reentryAllowed && table.roundsPlayed > 0;
  const offered = listOf(whoMayReenter(log).map(nameOf));
  const open = offered ? `${offered} can re-enter` : 'Re-entry open';
  return [
    dealerId && `${nameOf(dealerId)} deals`,
    mustPlay.length > 0 && `${listOf(mustPlay.map((seat) => nameOf(seat.playerId)))} must play`,
    hasReentry && (entry.ok ? `${open} at ${entry.value}` : 'Re-entry closed'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function whoMayReenter(log: GameLog): string[] {
  const { table } = replay(log);
  return table.seats
    .filter((seat) => reentryScore(log.game, table, seat).ok)
    .map((seat) => seat.playerId);
}
