import type { GameLog } from '../../domain/game/log';
import type { Game, Round, SeatEvent, Settlement } from '../../domain/records/game';
import type { PlayedGame } from '../../domain/stats/totals';
import { csvDate, csvTime } from '../dates';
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
  'Game id',
];

const NO_MONEY = [null, null, null];

const roundRows = ({ index, scores, kinds }: Round, game: Game, { nameOf }: Voice): Rows =>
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

/** Welfare has a row of its own, so that each game's Net sums to zero. */
function settlementRows({ lines, method, welfareAmount }: Settlement, { nameOf }: Voice): Rows {
  const welfare = rupees(welfareAmount);
  return [
    ...lines.map(({ playerId, invested, payout, net }) => [
      ...['Settlement', null, nameOf(playerId), null, CSV_SETTLEMENT_METHODS[method]],
      ...[invested, payout, net].map(rupees),
    ]),
    ...(welfare > 0 ? [['Welfare', null, null, null, null, 0, welfare, welfare]] : []),
  ];
}

/** One game's rows under `GAMES_HEADER`, in the order of play. */
export function gameRows(played: GameLog & PlayedGame, voice: Voice): Rows {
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
  const { id, type, state, startedAt } = game;
  const about = [
    csvDate(startedAt),
    csvTime(startedAt),
    CSV_GAME_TYPES[type],
    CSV_GAME_STATES[state],
  ];
  return rows.map((row) => [...about, ...row, id]);
}
