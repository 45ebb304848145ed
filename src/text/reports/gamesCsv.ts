import { isScored, type GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { variantOf } from '../../domain/game/variants';
import { paise, ZERO } from '../../domain/money/paise';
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
import { CSV_ALREADY_PAID, CSV_YES, ruleCells, RULES_HEADER } from './rulesCsv';

/** People's formulas go by the columns' places, so a new one comes last. */
export const GAMES_HEADER = [
  ...['Date', 'Time', 'Type', 'State'],
  ...['Row', 'Round', 'Player', 'Score', 'Detail', 'Invested', 'Payout', 'Net'],
  ...['Game id', 'Name', 'Rounding', 'Chips', 'Won', 'First dealer'],
  ...RULES_HEADER,
];

/** A row's cells by their headings. */
type Cells = Record<string, Rows[number][number] | undefined>;
type Played = Omit<GameLog, 'game'> & PlayedGame;

const roundRows = ({ index, scores, kinds }: Round, game: AnyGame, { nameOf }: Voice): Cells[] =>
  game.playerIds.flatMap((id) => {
    const kind = kinds[id];
    if (!kind) return [];
    const Detail = CSV_SCORE_KINDS[kind];
    return { Row: 'Round', Round: index + 1, Player: nameOf(id), Score: scores[id], Detail };
  });

/** The total goes in words, so that the Score column sums to the points scored. */
const eventRow = ({ kind, roundIndex, playerId, newScore }: SeatEvent, { nameOf }: Voice) => ({
  Row: CSV_SEAT_EVENTS[kind],
  Round: roundIndex,
  Player: nameOf(playerId),
  Detail: `At ${newScore}`,
});

const chipsIn = (played: Played): number[] =>
  isScored(played) && variantOf(played.game.type).totalsAre === 'chips'
    ? replay(played).table.seats.map(({ total }) => total)
    : [];

/** Welfare and a result's difference have rows of their own, so that each game's Net sums to zero. */
function settlementRows(settlement: Settlement, played: Played, { nameOf }: Voice): Cells[] {
  const { lines, method, welfareAmount, welfareRounding } = settlement;
  const chips = chipsIn(played);
  const rest = [
    ['Welfare', welfareAmount, welfareRounding],
    ['Difference', differenceIn(settlement), ZERO],
  ] as const;
  return [
    ...lines.map(({ playerId, invested, payout, net, rounding }, seat) => ({
      Row: 'Settlement',
      Player: nameOf(playerId),
      Detail: CSV_SETTLEMENT_METHODS[method],
      Invested: rupees(invested),
      Payout: rupees(payout),
      Net: rupees(net),
      Rounding: rupees(rounding),
      Chips: chips[seat],
      Won: played.game.winnerIds.includes(playerId) ? CSV_YES : null,
    })),
    ...rest
      .filter(([, net, rounding]) => net !== 0 || rounding !== 0)
      .map(([Row, net, rounding]) => ({
        Row,
        Invested: 0,
        Payout: rupees(paise(net - rounding)),
        Net: rupees(net),
        Rounding: rupees(rounding),
      })),
  ];
}

function stateOf({ state, voided, alreadyPaid }: AnyGame): string {
  if (voided) return 'Void';
  return alreadyPaid ? CSV_ALREADY_PAID : CSV_GAME_STATES[state];
}

/** One game's rows under `GAMES_HEADER`, in the order of play. Only the first has its rules. */
export function gameRows(played: Played, voice: Voice): Rows {
  const { game, rounds, seatEvents, settlement } = played;
  const rows: Cells[] = [
    ...rounds.flatMap((round) => [
      ...roundRows(round, game, voice),
      ...seatEvents
        .filter((event) => event.roundIndex === round.index + 1)
        .map((event) => eventRow(event, voice)),
    ]),
    ...(settlement ? settlementRows(settlement, played, voice) : []),
  ];
  if (rows[0] && game.rules) {
    const dealer = voice.nameOf(game.firstDealerId);
    rows[0] = { ...rows[0], 'First dealer': dealer, ...ruleCells(game.rules) };
  }
  const about: Cells = {
    Date: game.day,
    Time: game.backdated ? null : csvTime(game.startedAt),
    Type: game.type && CSV_GAME_TYPES[game.type],
    State: stateOf(game),
    'Game id': game.id,
    Name: game.name,
  };
  return rows.map((row) => GAMES_HEADER.map((heading) => row[heading] ?? about[heading] ?? null));
}
