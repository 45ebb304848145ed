import { checkStarters, startersOf } from '../game/lifecycle';
import type { GameLog } from '../game/log';
import { forgetReplay, tryReplay } from '../game/replay';
import { isUnfinished, stampedSeatEvents } from '../game/revise';
import { checkRules } from '../game/rules';
import { netByPlayer, totalOf } from '../ledger/position';
import { gamePostings } from '../ledger/postings';
import type { AnyGame, Game, Settlement } from '../records/game';
import type { Result } from '../result';
import { splitOf } from '../settlement/outcome';
import { figuresOfNets } from '../settlement/resultGame';
import { figuresOf, winnersIn, type Figures } from '../settlement/results';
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
    ledger.every((entry) => areExpected([entry], [ofSettlement])) &&
    areExpected(welfare, amount === 0 ? [] : [{ kind: 'collection', gameId, day, amount }]) &&
    netByPlayer(posted, present.ledger).every((unexplained) => unexplained.amount === 0)
  );
}

function checkSettlement(
  game: AnyGame,
  settlement: Settlement,
  recomputed: Result<Figures>,
  lookup: Lookup,
): Cause | null {
  if (!recomputed.ok) return { code: 'figuresDiffer' };
  const { outcome, results } = recomputed.value;
  const { lines, ...totals } = outcome;
  const recomputes =
    areExpected([settlement], [totals]) &&
    areExpected(settlement.lines, lines) &&
    settlement.lines.map(({ playerId }) => playerId).join() === game.playerIds.join() &&
    winnersIn(results).join() === game.winnerIds.join();
  if (!recomputes) return { code: 'figuresDiffer' };
  const isRecorded =
    areExpected(lookup.results(game.id), game.voided ? [] : results) &&
    isPosted(game, settlement, lookup);
  return isRecorded ? null : { code: 'entriesDiffer' };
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
  function checkEnd(recompute: (settlement: Settlement) => Result<Figures>): Cause | null {
    if (!fitsState(game, lookup)) return { code: 'stateMismatch' };
    const [settlement] = lookup.settlements(game.id);
    return settlement ? checkSettlement(game, settlement, recompute(settlement), lookup) : null;
  }
  const cause = lookup.missing('players', game.playerIds);
  if (cause) return cause;
  if (game.kind === 'result') {
    return checkEnd(({ lines, welfareAmount }) => figuresOfNets(game, lines, welfareAmount > 0));
  }
  const log = logOf(game, lookup);
  const fault =
    checkPlay(log) ?? checkEnd((settlement) => figuresOf(log, splitOf(game, settlement)));
  forgetReplay(log);
  return fault;
}
