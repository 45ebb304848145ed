import { checkDay, type Day } from '../days';
import { checkPlayers } from '../game/lifecycle';
import type { Outcome } from '../game/pay/payout';
import { parseGameName } from '../input/text';
import { checkWithinLimit } from '../ledger/bounds';
import { LIMITS } from '../limits';
import { negate, paise, sumPaise, ZERO, type Paise } from '../money/paise';
import type { ResultGame, SettlementLine } from '../records/game';
import type { GameType } from '../records/rules';
import { accept, refuse, type Result } from '../result';
import { winnersIn, type Figures } from './results';

type Net = Pick<SettlementLine, 'playerId' | 'net'>;

/** A game without rounds, as its form holds it. */
export interface TypedResult {
  id: string;
  day: Day;
  /** A blank means none. */
  name: string;
  type: GameType | null;
  /** Positive means won. */
  nets: Net[];
  alreadyPaid: boolean;
  /** Gives to welfare what the losers lost beyond the winners' gains. */
  restToWelfare: boolean;
}

/** What was lost and not won. Below zero, more was won than lost. */
export const leftToAccountFor = (nets: readonly Pick<Net, 'net'>[]): Paise =>
  negate(sumPaise(nets.map(({ net }) => net)));

/** What neither the nets nor the welfare explain. Only a result that was already paid can have any. */
export const differenceIn = ({ lines, welfareAmount }: Outcome): Paise =>
  paise(leftToAccountFor(lines) - welfareAmount);

type Summarised = Pick<ResultGame, 'id' | 'type' | 'day' | 'seq' | 'alreadyPaid'>;

export function figuresOfNets(
  game: Summarised,
  nets: readonly Net[],
  restToWelfare: boolean,
): Result<Figures> {
  const tooLarge = nets.map(({ net }) => checkWithinLimit(net)).find(Boolean);
  if (tooLarge) return refuse(tooLarge);
  const lines = nets.map(({ playerId, net }) => ({
    playerId,
    invested: paise(Math.max(0, -net)),
    payout: paise(Math.max(0, net)),
    rounding: ZERO,
    net,
  }));
  const rest = leftToAccountFor(nets);
  const outcome: Outcome = {
    method: 'result',
    pot: sumPaise(lines.map(({ invested }) => invested)),
    welfareAmount: restToWelfare && rest > 0 ? rest : ZERO,
    welfareRounding: ZERO,
    lines,
  };
  const left = differenceIn(outcome);
  if (left !== 0 && !game.alreadyPaid) return refuse({ code: 'resultDoesNotAddUp', left });
  return accept({ outcome, results: resultsOfNets(game, outcome) });
}

/** Each player's summary. The highest net wins. */
const resultsOfNets = (game: Summarised, { lines }: Outcome): Figures['results'] =>
  lines.map(({ playerId, net, payout }) => {
    const rank = 1 + lines.filter((other) => other.net > net).length;
    return {
      gameId: game.id,
      playerId,
      type: game.type,
      day: game.day,
      gameSeq: game.seq,
      rank,
      won: rank === 1,
      net,
      payout,
      roundsPlayed: 0,
      pointsScored: 0,
      drops: 0,
      reentries: 0,
      reentryCost: ZERO,
    };
  });

/** `start` is a new game's place in the order of starting, or the result that is being corrected. */
export function resultFrom(
  input: TypedResult,
  start: Pick<ResultGame, 'seq' | 'startedAt'> & { day?: Day },
  now: number,
) {
  const { id, day, type, nets, alreadyPaid } = input;
  const { seq, startedAt } = start;
  const playerIds = nets.map(({ playerId }) => playerId);
  const refusal = checkPlayers(playerIds, LIMITS.playersInResult) ?? checkDay(day, now, start.day);
  if (refusal) return refuse(refusal);
  const name = parseGameName(input.name);
  if (!name.ok) return name;
  const figures = figuresOfNets({ ...input, seq }, nets, input.restToWelfare);
  if (!figures.ok) return figures;

  const game: ResultGame = {
    id,
    kind: 'result',
    seq,
    day,
    name: name.value,
    type,
    state: 'settled',
    playerIds,
    firstDealerId: null,
    groupId: null,
    rules: null,
    reopened: false,
    backdated: true,
    alreadyPaid,
    voided: false,
    correctsId: null,
    reseated: [],
    chosenDealer: null,
    winnerIds: winnersIn(figures.value.results),
    startedAt,
    endedAt: startedAt,
    updatedAt: now,
  };
  return accept({ game, ...figures.value });
}
