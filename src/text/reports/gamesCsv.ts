import type { GameLog } from '../../domain/game/log';
import type { AnyGame, Round, SeatEvent, Settlement } from '../../domain/records/game';
import { differenceIn } from '../../domain/settlement/resultGame';
import type { PlayedGame } from '../../domain/stats/totals';
import { csvTime } from '../dates';
import type { Voice } from '../voice';
import type { Rows } from './csv';
import {
  CSV_GAME_STATES,
  CSV_GAME_TYPES,
  CSV_SCORE_KINDS,
  CSV_SEAT_EVENTS,
  CSV_SETTLEMENT_METHODS,
  rupees,
} from './cellsForCsv';

export const GAMES_HEADER = [
  ...['Date', 'Time', 'Type', 'State'],
  ...['Row', 'Round', 'Player', 'Score', 'Detail', 'Invested', 'Payout', 'Net'],
  ...['Game id', 'Name'],
];

const NO_MONEY = [null, null, null];

const roundRows = ({ index, scores, kinds }: Round, game: AnyGame, { nameOf }: Voice): Rows =>
  game.playerIds.flatMap((id) => {
    const kind = kinds[id];
    if (!kind) return [];
    return [
      ['Round', index + 1, nameOf(id), scores[id] ?? null, CSV_SCORE_KINDS[kind], ...NO_MONEY],
    ];
  });

/** The total goes in words, so that the Score column sums to the points scored. */
const eventRow = ({ kind, roundIndex, playerId, newScore }: SeatEvent, { nameOf }: Voice) => [
  ...[CSV_SEAT_EVENTS[kind], roundIndex, nameOf(playerId), null, `At ${newScore}`],
  ...NO_MONEY,
];

/** Welfare and a result's difference have rows of their own, so that each game's Net sums to zero. */
function settlementRows(settlement: Settlement, { nameOf }: Voice): Rows {
  const { lines, method, welfareAmount } = settlement;
  const rest = { Welfare: rupees(welfareAmount), Difference: rupees(differenceIn(settlement)) };
  return [
    ...lines.map(({ playerId, invested, payout, net }) => [
      ...['Settlement', null, nameOf(playerId), null, CSV_SETTLEMENT_METHODS[method]],
      ...[invested, payout, net].map(rupees),
    ]),
    ...Object.entries(rest)
      .filter(([, amount]) => amount !== 0)
      .map(([row, amount]) => [row, null, null, null, null, 0, amount, amount]),
  ];
}

function stateOf({ state, voided, alreadyPaid }: AnyGame): string {
  if (voided) return 'Void';
  return alreadyPaid ? 'Already paid' : CSV_GAME_STATES[state];
}

/** One game's rows under `GAMES_HEADER`, in the order of play. */
export function gameRows(played: Omit<GameLog, 'game'> & PlayedGame, voice: Voice): Rows {
  const { game, rounds, seatEvents, settlement } = played;
  const rows = [
    ...rounds.flatMap((round) => [
      ...roundRows(round, game, voice),
      ...seatEvents
        .filter((event) => event.roundIndex === round.index + 1)
        .map((event) => eventRow(event, voice)),
    ]),
    ...(settlement ? settlementRows(settlement, voice) : []),
  ];
  const { id, day, name, type, startedAt, backdated } = game;
  const about = [
    day,
    backdated ? null : csvTime(startedAt),
    type && CSV_GAME_TYPES[type],
    stateOf(game),
  ];
  return rows.map((row) => [...about, ...row, id, name]);
}
