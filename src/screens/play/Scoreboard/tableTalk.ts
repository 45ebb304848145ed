import { plural, t } from '@lingui/core/macro';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isAtRisk } from '../../../domain/game/rules';
import { entryScore, reentryScore } from '../../../domain/game/seating';
import { dealerOf } from '../../../domain/game/table';
import { allows } from '../../../domain/game/variants';
import { factLine, listOf } from '../../../text/lists';
import { dealText } from '../../../text/rules';

type NameOf = (playerId: string) => string;

function reentryTalk(log: GameLog, nameOf: NameOf): string {
  const entry = entryScore(log.game, replay(log).table);
  if (!entry.ok) return t`Re-entry closed`;
  const score = entry.value;
  const offered = whoMayReenter(log).map(nameOf);
  const count = offered.length;
  if (count === 0) return t`Re-entry open at ${score}`;
  const names = listOf(offered);
  return plural(count, {
    one: `${names} can re-enter at ${score}`,
    other: `${names} can re-enter at ${score}`,
  });
}

/** More names than this would crowd out the rounds, and their totals are marked anyway. */
const MOST_NAMED = 3;

function mustPlayTalk(players: string[]): string {
  const count = players.length;
  const names = listOf(players);
  return count > MOST_NAMED
    ? plural(count, { one: '# player must play', other: '# players must play' })
    : plural(count, { one: `${names} must play`, other: `${names} must play` });
}

/** Answers what the table asks between rounds. */
export function tableTalk(log: GameLog, nameOf: NameOf): string {
  const { game } = log;
  const { table } = replay(log);
  const dealerId = dealerOf(game, table);
  const mustPlay = table.seats.filter((seat) => isAtRisk(game, seat));
  return factLine(
    dealText(game, table.roundsPlayed + 1),
    dealerId && t`${{ name: nameOf(dealerId) }} deals`,
    mustPlay.length > 0 && mustPlayTalk(mustPlay.map((seat) => nameOf(seat.playerId))),
    allows(game, 'reentry') && table.roundsPlayed > 0 && reentryTalk(log, nameOf),
  );
}

export function whoMayReenter(log: GameLog): string[] {
  const { table } = replay(log);
  return table.seats
    .filter((seat) => reentryScore(log.game, table, seat).ok)
    .map((seat) => seat.playerId);
}
