import { checkStarters, startersOf } from '../game/lifecycle';
import type { GameLog } from '../game/log';
import type { Outcome } from '../game/pay/payout';
import { tryReplay } from '../game/replay';
import { isUnfinished, stampedSeatEvents } from '../game/revise';
import { checkRules } from '../game/rules';
import { netByPlayer, totalOf } from '../ledger/position';
import { gamePostings } from '../ledger/postings';
import type { AnyGame, Game, GameResult, ResultGame, Settlement } from '../records/game';
import { outcomeOf, splitOf } from '../settlement/outcome';
import { outcomeOfNets, resultsOfNets } from '../settlement/resultGame';
import { resultsOf, winnersIn } from '../settlement/results';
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

/** A settled game's figures, worked out afresh. */
type Recomputed = { outcome: Outcome; results: Omit<GameResult, 'id'>[] } | null;

function fromRounds(log: GameLog, settlement: Settlement): Recomputed {
  const split = splitOf(log.game, settlement);
  const outcome = outcomeOf(log, split);
  return outcome.ok
    ? { outcome: outcome.value, results: resultsOf(log, split, outcome.value) }
    : null;
}

function fromNets(game: ResultGame, { lines, welfareAmount }: Settlement): Recomputed {
  const { alreadyPaid } = game;
  const outcome = outcomeOfNets({ nets: lines, alreadyPaid, restToWelfare: welfareAmount > 0 });
  return outcome.ok
    ? { outcome: outcome.value, results: resultsOfNets(game, outcome.value) }
    : null;
}

/** A game's own entries are as it was first settled. With its corrections they give its figures. */
function isPosted(game: AnyGame, settlement: Settlement, lookup: Lookup): boolean {
  const { id: gameId, day } = game;
  const present = gamePostings(game, settlement);
  const [ledger, welfare] = [lookup.ledgerFrom(settlement.id), lookup.welfareFrom(settlement.id)];
  const corrections = lookup.corrections(gameId);
  if (corrections.length === 0)
    return areExpected(ledger, present.ledger) && areExpected(welfare, present.welfare);

  const ofSettlement = {
    kind: 'settlement',
    gameId,
    day,
    gameDay: null,
    isOpening: false,
  } as const;
  const amount = totalOf(ledger);
  const posted = [...ledger, ...corrections.flatMap(({ differences }) => differences)];
  return (
    !lookup.missing(
      'players',
      ledger.map(({ playerId }) => playerId),
    ) &&
    areExpected(
      ledger,
      ledger.map(() => ofSettlement),
    ) &&
    areExpected(welfare, amount === 0 ? [] : [{ kind: 'collection', gameId, day, amount }]) &&
    netByPlayer(posted, present.ledger).every((unexplained) => unexplained.amount === 0)
  );
}

function checkSettlement(
  game: AnyGame,
  settlement: Settlement,
  recomputed: Recomputed,
  lookup: Lookup,
): Cause | null {
  if (!recomputed) return { code: 'figuresDiffer' };
  const { lines, ...totals } = recomputed.outcome;
  const recomputes =
    areExpected([settlement], [totals]) &&
    areExpected(settlement.lines, lines) &&
    settlement.lines.map(({ playerId }) => playerId).join() === game.playerIds.join() &&
    winnersIn(recomputed.results).join() === game.winnerIds.join();
  if (!recomputes) return { code: 'figuresDiffer' };
  const isInBooks =
    areExpected(lookup.results(game.id), game.voided ? [] : recomputed.results) &&
    isPosted(game, settlement, lookup);
  return isInBooks ? null : { code: 'entriesDiffer' };
}

function fitsState(game: AnyGame, lookup: Lookup): boolean {
  const { id, state } = game;
  const hasPlay = lookup.rounds(id).length + lookup.seatEvents(id).length > 0;
  return (
    lookup.settlements(id).length === (state === 'settled' ? 1 : 0) &&
    (game.endedAt === null) === (state === 'active') &&
    (game.kind === 'result' ? !hasPlay : hasPlay || state === 'active') &&
    (game.correctsId === null ? game.reseated.length === 0 : isUnfinished(game)) &&
    (state === 'settled' ||
      (!game.voided && game.winnerIds.length + lookup.results(id).length === 0))
  );
}

const logOf = (game: Game, lookup: Lookup): GameLog => ({
  game,
  rounds: [...lookup.rounds(game.id)].sort((a, b) => a.index - b.index),
  seatEvents: [...lookup.seatEvents(game.id)].sort((a, b) => a.order - b.order),
});

/** A game's `groupId` is not checked: it outlives a deleted group. */
export function checkGame(game: AnyGame, lookup: Lookup): Cause | null {
  function checkEnd(recompute: (settlement: Settlement) => Recomputed): Cause | null {
    if (!fitsState(game, lookup)) return { code: 'stateMismatch' };
    const [settlement] = lookup.settlements(game.id);
    return settlement ? checkSettlement(game, settlement, recompute(settlement), lookup) : null;
  }
  const cause = lookup.missing('players', game.playerIds);
  if (cause) return cause;
  if (game.kind === 'result') return checkEnd((settlement) => fromNets(game, settlement));
  const log = logOf(game, lookup);
  return checkPlay(log) ?? checkEnd((settlement) => fromRounds(log, settlement));
}
