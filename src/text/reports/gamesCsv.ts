import { csvDate, csvTime } from '../dates';
import type { GameLog } from '../../domain/game/log';
import type { Game, Round, ScoreKind, SeatEvent, Settlement } from '../../domain/records/game';
import { SETTLEMENT_METHOD_NAMES } from '../settlement';
import type { PlayedGame } from '../../domain/stats/totals';
import { gameTypeName } from '../gameTypes';
import { rupees } from './games';
import type { Rows } from './csv';
import type { Voice } from '../voice';

export const GAMES_HEADER = [
  ...['Date', 'Time', 'Type', 'State'],
  ...['Row', 'Round', 'Player', 'Score', 'Detail', 'Invested', 'Payout', 'Net'],
  'Game id',
];

const STATES: Record<Game['state'], string> = {
  active: 'In play',
  ended: 'Ended',
  settled: 'Settled',
  abandoned: 'Discarded',
};
const KINDS: Record<ScoreKind, string> = {
  win: 'Winner',
  drop: 'Drop',
  middle: 'Middle drop',
  full: 'Full count',
  count: 'Count',
};
const EVENTS: Record<SeatEvent['kind'], string> = {
  reentry: 'Re-entry',
  join: 'Join',
  leave: 'Leave',
};

const NO_MONEY = [null, null, null];

const roundRows = ({ index, scores, kinds }: Round, game: Game, { nameOf }: Voice): Rows =>
  game.playerIds.flatMap((id) => {
    const kind = kinds[id];
    if (!kind) return [];
    return [['Round', index + 1, nameOf(id), scores[id] ?? null, KINDS[kind], ...NO_MONEY]];
  });

/** The total goes in words, so that the Score column sums to the points scored. */
const eventRow = ({ kind, roundIndex, playerId, newScore }: SeatEvent, { nameOf }: Voice) => [
  ...[EVENTS[kind], roundIndex, nameOf(playerId), null, `At ${newScore}`],
  ...NO_MONEY,
];

/** Welfare has a row of its own, so that each game's Net sums to zero. */
function settlementRows({ lines, method, welfareAmount }: Settlement, { nameOf }: Voice): Rows {
  const welfare = rupees(welfareAmount);
  return [
    ...lines.map(({ playerId, invested, payout, net }) => [
      ...['Settlement', null, nameOf(playerId), null, SETTLEMENT_METHOD_NAMES[method]],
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
  const about = [csvDate(startedAt), csvTime(startedAt), gameTypeName(type), STATES[state]];
  return rows.map((row) => [...about, ...row, id]);
}
