import { checkStarters, startersOf } from '../game/lifecycle';
import type { GameLog } from '../game/log';
import { forgetReplay, tryReplay } from '../game/replay';
import { stampedSeatEvents } from '../game/revise';
import { checkRules } from '../game/rules';
import { settlementPostings } from '../ledger/postings';
import type { Game, Settlement } from '../records/game';
import { outcomeOf, splitOf } from '../settlement/outcome';
import { resultsOf } from '../settlement/results';
import { areExpected, type Lookup } from './lookup';
import type { Cause } from './problem';

function checkPlay(log: GameLog): Cause | null {
  const { game, rounds, seatEvents } = log;
  const starters = { playerIds: startersOf(log), firstDealerId: game.firstDealerId };
  const refusal = checkRules(game.type, game.rules) ?? checkStarters(game.rules, starters);
  if (refusal) return { code: 'badSetup', refusal };

  const inOrder =
    rounds.every((round, index) => round.index === index) &&
    seatEvents.every(({ order, roundIndex }, index) => {
      const previous = seatEvents[index - 1];
      const follows = !previous || (order > previous.order && roundIndex >= previous.roundIndex);
      return follows && roundIndex <= rounds.length;
    });
  if (!inOrder) return { code: 'outOfOrder' };

  const replayed = tryReplay(log);
  if (!replayed.ok) return { code: 'illegalMove', move: replayed.refusal };
  const stamped = stampedSeatEvents(log).every((event, index) => event === seatEvents[index]);
  return stamped ? null : { code: 'figuresDiffer' };
}

function checkSettlement(log: GameLog, settlement: Settlement, lookup: Lookup): Cause | null {
  const { game } = log;
  const split = splitOf(game, settlement);
  const outcome = outcomeOf(log, split);
  if (!outcome.ok) return { code: 'figuresDiffer' };
  const { lines, ...totals } = outcome.value;
  const results = resultsOf(log, split, outcome.value);
  const winnerIds = results.filter((result) => result.won).map((result) => result.playerId);
  const recomputes =
    areExpected([settlement], [totals]) &&
    areExpected(settlement.lines, lines) &&
    settlement.lines.every((line, seat) => line.playerId === game.playerIds[seat]) &&
    winnerIds.join() === game.winnerIds.join();
  if (!recomputes) return { code: 'figuresDiffer' };

  const postings = settlementPostings(settlement);
  const posted =
    areExpected(lookup.results(game.id), results) &&
    areExpected(lookup.ledgerFrom('settlement', settlement.id), postings.ledger) &&
    areExpected(lookup.collections(game.id), postings.welfare);
  return posted ? null : { code: 'entriesDiffer' };
}

function checkLog(log: GameLog, lookup: Lookup): Cause | null {
  const { game } = log;
  const cause = lookup.missing('players', game.playerIds) ?? checkPlay(log);
  if (cause) return cause;

  const { state } = game;
  const settlements = lookup.settlements(game.id);
  const fitsState =
    settlements.length === (state === 'settled' ? 1 : 0) &&
    (game.endedAt === null) === (state === 'active') &&
    (log.rounds.length > 0 || state === 'active' || state === 'abandoned') &&
    (state === 'settled' || game.winnerIds.length + lookup.results(game.id).length === 0);
  if (!fitsState) return { code: 'stateMismatch' };
  return settlements[0] ? checkSettlement(log, settlements[0], lookup) : null;
}

/** A game's `groupId` is not checked: it outlives a deleted group. */
export function checkGame(game: Game, lookup: Lookup): Cause | null {
  const log: GameLog = {
    game,
    rounds: [...lookup.rounds(game.id)].sort((a, b) => a.index - b.index),
    seatEvents: [...lookup.seatEvents(game.id)].sort((a, b) => a.order - b.order),
  };
  const cause = checkLog(log, lookup);
  forgetReplay(log);
  return cause;
}
