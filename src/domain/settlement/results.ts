import type { GameLog } from '../game/log';
import { forOneRupee, type Outcome } from '../game/pay/payout';
import type { Split } from '../game/pay/prize';
import { playOf, replay } from '../game/replay';
import { isFriendly } from '../game/rules';
import { variantOf } from '../game/variants';
import { paise } from '../money/paise';
import type { GameResult, SettlementLine } from '../records/game';
import { accept, type Result } from '../result';
import { outcomeOf, prizeOf } from './outcome';

function linesToRankBy(log: GameLog, split: Split, outcome: Outcome): SettlementLine[] {
  const nothingToWin = isFriendly(log.game) || prizeOf(log)?.amount === 0;
  if (!nothingToWin) return outcome.lines;
  const ranked = variantOf(log.game.type).settle(forOneRupee(playOf(log)), split);
  return ranked.ok ? ranked.value.lines : outcome.lines;
}

function isAhead(standing: number[], other: number[]): boolean {
  const differs = standing.findIndex((figure, place) => figure !== other[place]);
  return (standing[differs] ?? 0) > (other[differs] ?? 0);
}

function roundsOf({ rounds }: GameLog, playerId: string) {
  const played = rounds.filter((round) => playerId in round.scores);
  const kinds = played.map((round) => round.kinds[playerId]);
  return {
    roundsPlayed: played.length,
    pointsScored: played.reduce((sum, round) => sum + (round.scores[playerId] ?? 0), 0),
    drops: kinds.filter((kind) => kind === 'drop' || kind === 'middle').length,
  };
}

export const winnersIn = (results: readonly Pick<GameResult, 'playerId' | 'won'>[]): string[] =>
  results.filter(({ won }) => won).map(({ playerId }) => playerId);

/** Each player's summary of the game, in seat order. */
export function resultsOf(log: GameLog, split: Split, outcome: Outcome): Omit<GameResult, 'id'>[] {
  const { game } = log;
  const variant = variantOf(game.type);
  const { seats } = replay(log).table;
  const ranked = linesToRankBy(log, split, outcome);
  const standings = ranked.map((line, seat) => variant.standing(line, seats[seat]!));
  return outcome.lines.map(({ playerId, net, payout }, seat) => {
    const rank = 1 + standings.filter((other) => isAhead(other, standings[seat]!)).length;
    const { reentries } = seats[seat]!;
    return {
      gameId: game.id,
      playerId,
      type: game.type,
      day: game.day,
      gameSeq: game.seq,
      rank,
      won: variant.isWin(ranked[seat]!, rank),
      net,
      payout,
      ...roundsOf(log, playerId),
      reentries,
      reentryCost: paise(reentries * game.rules.buyIn),
    };
  });
}

/** All that settling a game works out. */
export interface Figures {
  outcome: Outcome;
  results: Omit<GameResult, 'id'>[];
}

export function figuresOf(log: GameLog, split: Split): Result<Figures> {
  const outcome = outcomeOf(log, split);
  if (!outcome.ok) return outcome;
  return accept({ outcome: outcome.value, results: resultsOf(log, split, outcome.value) });
}
