import { dayOf, type Day } from '../days';
import type { GameLog } from '../game/log';
import { logChanges } from '../game/logChanges';
import type { Split } from '../game/pay/prize';
import { enter, type Stamp } from '../ledger/enter';
import { netByPlayer, totalOf } from '../ledger/position';
import { gamePostings } from '../ledger/postings';
import { paise } from '../money/paise';
import { create, remove, update, type Change } from '../records/changes';
import type { Alteration, GameCorrection } from '../records/correction';
import type { AnyGame } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { resultFrom, type TypedResult } from '../settlement/resultGame';
import { figuresOf, winnersIn, type Figures } from '../settlement/results';
import { alterationsOfGame, alterationsOfNets, alterationsOfPlay, differ } from './alterations';
import { replayedAs, seatsMoved, splitToKeep } from './copy';
import type { GameRecords } from './gameRecords';
import { renameBy, renameInLog, renameParties, type Rename } from './rename';

interface Corrected extends Figures {
  game: AnyGame;
  /** Those that the game's own record does not show. */
  alterations: Alteration[];
  /** Says whose each paid-now payment becomes. */
  payer?: Rename;
}

/** A new day moves the game's settlement and welfare. Its corrections keep their own days. */
const movedTo = (day: Day, { posted, corrections }: GameRecords, stamp: Stamp): Change[] => [
  ...posted.ledger.map((entry) => update('ledgerEntries', { ...entry, day })),
  ...posted.welfare.map((entry) => update('welfareEntries', { ...entry, day })),
  ...corrections.flatMap((old) =>
    enter({ ...old, record: { ...old.record, gameDay: day } }, stamp, old),
  ),
];

/** Gives a settled game new figures, and posts their difference today. Nothing, if nothing differs. */
function correct(before: GameRecords, after: Corrected, stamp: Stamp): Change[] {
  const { game, outcome, results, payer = renameBy([]) } = after;
  const { now, newId } = stamp;
  const settlement = { ...before.settlement, ...outcome };
  const [was, is] = [gamePostings(before.game, before.settlement), gamePostings(game, settlement)];
  const record: GameCorrection = {
    id: newId(),
    gameId: game.id,
    order: before.corrections.length,
    day: dayOf(now),
    gameDay: game.day,
    alterations: [...alterationsOfGame(before.game, game), ...after.alterations],
    differences: netByPlayer(is.ledger, was.ledger).filter(({ amount }) => amount !== 0),
    welfareDifference: paise(totalOf(is.welfare) - totalOf(was.welfare)),
  };
  if (record.alterations.length + record.differences.length === 0) return [];

  return [
    update('games', { ...game, updatedAt: now }),
    update('settlements', settlement),
    ...before.results.map(({ id }) => remove('results', id)),
    ...results.map((result) => create('results', { ...result, id: newId(), gameId: game.id })),
    ...(game.day === before.game.day ? [] : movedTo(game.day, before, stamp)),
    ...before.payments.flatMap((old) => {
      const payment = { ...renameParties(old.record, payer), day: game.day };
      return differ(payment, old.record) ? enter({ ...old, record: payment }, stamp, old) : [];
    }),
    ...enter({ kind: 'correction', record }, stamp),
  ];
}

export function voidGame(before: GameRecords, stamp: Stamp): Change[] {
  const game = { ...before.game, voided: true };
  return correct(before, { game, outcome: before.settlement, results: [], alterations: [] }, stamp);
}

export function correctResult(
  before: GameRecords,
  input: TypedResult,
  stamp: Stamp,
): Result<Change[]> {
  const result = resultFrom(input, before.game, stamp.now);
  if (!result.ok) return result;
  const alterations = alterationsOfNets(before.settlement, result.value.outcome);
  return accept(correct(before, { ...result.value, alterations }, stamp));
}

export interface Saving {
  /** Left out, the prize is split as it was. */
  split?: Split;
  /** Players who have lost their seat, and whose paid-now payment does not follow it. */
  paymentsStayWith?: string[];
}

/** Makes a settled game what its copy now is. Removing the copy is left to the caller. */
export function saveCopy(
  before: GameRecords,
  { settled, copy }: Record<'settled' | 'copy', GameLog>,
  { split, paymentsStayWith = [] }: Saving,
  stamp: Stamp,
): Result<Change[]> {
  if (copy.rounds.length === 0) return refuse({ code: 'correctionEmpty' });
  const asBefore = figuresOf(copy, splitToKeep(settled, before.settlement, copy));
  const figures = split ? figuresOf(copy, split) : asBefore;
  if (!figures.ok) return figures;

  const moves = seatsMoved(settled.game, copy.game);
  const alterations: Alteration[] = [
    ...moves.map((move) => ({ what: 'seat' as const, ...move })),
    ...alterationsOfPlay(renameInLog(settled, renameBy(moves)), copy),
  ];
  if (differ(figures, asBefore)) alterations.push({ what: 'split' });

  const { name, day, backdated, type, rules, playerIds, firstDealerId, chosenDealer } = copy.game;
  const game = {
    ...settled.game,
    ...{ name, day, backdated, type, rules, playerIds, firstDealerId, chosenDealer },
    winnerIds: winnersIn(figures.value.results),
    voided: false,
  };
  const payer = renameBy(moves.filter(({ fromId }) => !paymentsStayWith.includes(fromId)));
  const changes = correct(before, { game, ...figures.value, alterations, payer }, stamp);
  if (changes.length === 0) return accept([]);
  return accept([...logChanges(settled, replayedAs(settled.game, copy, stamp.newId)), ...changes]);
}
