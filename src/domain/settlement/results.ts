import type { GameLog } from '../game/log';
import { replay } from '../game/replay';
import { isFriendly } from '../game/rules';
import { seatOf } from '../game/table';
import { paise } from '../money/paise';
import type { GameResult, SettlementLine } from '../records/game';
import { isPool } from '../records/rules';
import { forOneRupee, outcomeOf } from './outcome';
import type { Outcome } from './payout';
import { poolPrize, type Split } from './pool';

function linesToRankBy(log: GameLog, split: Split, outcome: Outcome): SettlementLine[] {
  const nothingToWin = isPool(log.game.type) ? poolPrize(log) === 0 : isFriendly(log.game);
  const ranked = nothingToWin ? outcomeOf(forOneRupee(log), split) : null;
  return ranked?.ok ? ranked.value.lines : outcome.lines;
}

/** Higher is better, earlier figures first: in a pool the prize, the latest exit, the total. */
function standingOf(log: GameLog, line: SettlementLine): number[] {
  if (!isPool(log.game.type)) return [line.net];
  const seat = seatOf(replay(log).table, line.playerId);
  return [line.payout, seat?.exit ?? Infinity, -(seat?.total ?? 0)];
}

function isAhead(standing: number[], other: number[]): boolean {
  const differs = standing.findIndex((figure, place) => figure !== other[place]);
  return (standing[differs] ?? 0) > (other[differs] ?? 0);
}

function playOf({ rounds }: GameLog, playerId: string) {
  const played = rounds.filter((round) => playerId in round.scores);
  const kinds = played.map((round) => round.kinds[playerId]);
  return {
    roundsPlayed: played.length,
    pointsScored: played.reduce((sum, round) => sum + (round.scores[playerId] ?? 0), 0),
    drops: kinds.filter((kind) => kind === 'drop' || kind === 'middle').length,
  };
}

/** Each player's summary of the game, in seat order. */
export function resultsOf(log: GameLog, split: Split, outcome: Outcome): Omit<GameResult, 'id'>[] {
  const { game } = log;
  const ranked = linesToRankBy(log, split, outcome);
  const standings = ranked.map((line) => standingOf(log, line));
  return outcome.lines.map(({ playerId, net, payout }, seat) => {
    const rank = 1 + standings.filter((other) => isAhead(other, standings[seat] ?? [])).length;
    const reentries = replay(log).table.seats[seat]?.reentries ?? 0;
    return {
      gameId: game.id,
      playerId,
      type: game.type,
      playedAt: game.startedAt,
      rank,
      won: isPool(game.type) ? (ranked[seat]?.payout ?? 0) > 0 : rank === 1,
      net,
      payout,
      ...playOf(log, playerId),
      reentries,
      reentryCost: paise(reentries * game.rules.buyIn),
    };
  });
}
