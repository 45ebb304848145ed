// Reads back what gamesCsv.ts writes. Release 1's file has no rules, so its games become results.
import { dateOf, type Day } from '../../domain/days';
import type { GameLog } from '../../domain/game/log';
import type { Split } from '../../domain/game/pay/prize';
import { ZERO, type Paise } from '../../domain/money/paise';
import { isId } from '../../domain/records/fields';
import type { Round, SeatEvent } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import { daysOf, isUsableDay } from '../../domain/sheets/calendar';
import type { Desk } from '../../domain/sheets/desk';
import { figureReader, type FigureReader } from '../../domain/sheets/figures';
import { remembering, textOf, type Cell, type Row } from '../../domain/sheets/grid';
import { grouped } from '../../domain/sheets/grouped';
import type { Draft } from '../../domain/sheets/identity';
import { replayed, settledGame } from '../../domain/sheets/played';
import type { LayoutReader } from '../../domain/sheets/read';
import { sumOf, type Column } from '../../domain/sheets/reading';
import { wordIn } from '../../domain/sheets/words';
import {
  CSV_GAME_STATES,
  CSV_GAME_TYPES,
  CSV_SCORE_KINDS,
  CSV_SEAT_EVENTS,
  CSV_SETTLEMENT_METHODS,
} from './cellsForCsv';
import { CSV_ALREADY_PAID, CSV_YES, rulesFrom, valueCalled } from './rulesCsv';

const TELLTALE_HEADINGS = ['Game id', 'Date', 'State', 'Row', 'Player', 'Net'];
const ROWS_SEARCHED = 20;
/** The apostrophe that kept a name from being a formula. */
const ESCAPE = /^'(?=[=+\-@＝＋－＠])/;

/** The file, read by its headings. */
interface File extends FigureReader {
  desk: Desk;
  columnOf: (heading: string) => number;
  cell: (row: number, heading: string) => Cell;
  text: (row: number, heading: string) => string;
  person: (row: number, heading?: string) => number;
}

function roundsIn({ text, person }: File, rows: number[], gameId: string, createdAt: number) {
  const rounds = new Map<number, Round>();
  for (const row of rows.filter((at) => text(at, 'Row') === 'Round')) {
    const index = Number(text(row, 'Round')) - 1;
    const round = rounds.get(index) ?? {
      id: gameId,
      gameId,
      index,
      scores: {},
      kinds: {},
      edited: false,
      createdAt,
    };
    round.scores[person(row)] = Number(text(row, 'Score'));
    round.kinds[person(row)] = valueCalled(text(row, 'Detail'), CSV_SCORE_KINDS) ?? 'count';
    rounds.set(index, round);
  }
  return [...rounds.values()].sort((a, b) => a.index - b.index);
}

const seatEventsIn = ({ text, person }: File, rows: number[], gameId: string, createdAt: number) =>
  rows
    .flatMap((row) => {
      const kind = valueCalled(text(row, 'Row'), CSV_SEAT_EVENTS);
      const roundIndex = Number(text(row, 'Round'));
      return kind ? { kind, roundIndex, playerId: String(person(row)) } : [];
    })
    .sort((a, b) => a.roundIndex - b.roundIndex)
    .map((event, order): SeatEvent => ({
      ...event,
      id: gameId,
      gameId,
      order,
      newScore: 0,
      amount: ZERO,
      createdAt,
    }));

function splitIn({ text, cell, person, amountOf }: File, seats: number[]): Split {
  const method = valueCalled(text(seats[0]!, 'Detail'), CSV_SETTLEMENT_METHODS);
  if (method === 'equal' || method === 'drops') return { method };
  if (method === 'manual') {
    const payouts = seats.map((row) => [person(row), amountOf(cell(row, 'Payout')) ?? ZERO]);
    return { method, amounts: Object.fromEntries(payouts) as Record<string, Paise> };
  }
  const won = seats.find((row) => text(row, 'Won') === CSV_YES);
  return { method: 'winner', winnerId: won === undefined ? null : String(person(won)) };
}

function logIn(
  file: File,
  rows: number[],
  seats: number[],
  about: { id: string; day: Day; title: string; type: GameType },
): GameLog | null {
  const { text, person } = file;
  const first = rows.find((row) => text(row, 'First dealer') !== '');
  if (first === undefined) return null;
  const at = dateOf(about.day).getTime();
  const game = settledGame({
    ...about,
    playerIds: seats.map((row) => String(person(row))),
    firstDealerId: String(person(first, 'First dealer')),
    rules: rulesFrom((heading) => text(first, heading)),
    startedAt: at,
  });
  return {
    game,
    rounds: roundsIn(file, rows, game.id, at),
    seatEvents: seatEventsIn(file, rows, game.id, at),
  };
}

function gameIn(file: File, id: string, rows: number[], day: Day | null): Draft | void {
  const { desk, cell, text, person, amountOf } = file;
  const [row = 0] = rows;
  const place = { row };
  const alreadyPaid = text(row, 'State') === CSV_ALREADY_PAID;
  const seats = rows.filter((at) => text(at, 'Row') === 'Settlement');
  if (seats.length === 0 || (!alreadyPaid && text(row, 'State') !== CSV_GAME_STATES.settled))
    return desk.leaveOut('notSettled', place);
  if (!isUsableDay(desk, day, cell(row, 'Date'), place)) return;
  const unnamed = seats.find((at) => text(at, 'Player') === '');
  if (unnamed) return desk.leaveOut('nameMissing', { row: unnamed });
  const unread = seats.find((at) => amountOf(cell(at, 'Net')) === null);
  if (unread)
    return desk.leaveOut(
      'amountUnreadable',
      { row: unread, column: file.columnOf('Net') },
      cell(unread, 'Net'),
    );

  const nets = seats.map((at) => ({ person: person(at), net: amountOf(cell(at, 'Net'))! }));
  const welfare = rows.find((at) => text(at, 'Row') === 'Welfare');
  const hasWelfare = !!welfare && amountOf(cell(welfare, 'Net')) === -sumOf(nets);
  const [title, type] = [text(row, 'Name'), valueCalled(text(row, 'Type'), CSV_GAME_TYPES)];
  const draft: Draft = {
    kind: 'result',
    label: id,
    place,
    day,
    title,
    type,
    nets,
    hasWelfare,
    alreadyPaid,
  };
  if (!isId(id)) return draft;

  const log = type && !alreadyPaid && logIn(file, rows, seats, { id, day, title, type });
  const played =
    log &&
    replayed(
      log,
      splitIn(file, seats),
      nets.map(({ net }) => net),
    );
  if (log && !played) desk.pointOut('roundsUnusable', place);
  return played ? { ...draft, id, played, hasWelfare: true } : { ...draft, id };
}

const placeIn = (headings: Row, heading: Cell) => headings.map(wordIn).indexOf(wordIn(heading));

export const readGamesCsv: LayoutReader = async (desk) => {
  const header = desk.rows
    .slice(0, ROWS_SEARCHED)
    .findIndex((row) => TELLTALE_HEADINGS.every((heading) => placeIn(row, heading) >= 0));
  const headings = desk.rows[header];
  if (!headings) return null;

  const columnOf = remembering((heading) => placeIn(headings, heading));
  const cell = (row: number, heading: string) => desk.rows[row]![columnOf(heading)] ?? '';
  const text = (row: number, heading: string) => textOf(cell(row, heading)).replace(ESCAPE, '');
  const person = (row: number, heading = 'Player') => desk.personNamed(text(row, heading));
  const body = [...desk.rows.keys()].filter(
    (row) => row > header && !['', 'Row'].includes(text(row, 'Row')),
  );
  const net: Column = { at: columnOf('Net'), key: '', heading: '', role: 'net' };
  const file = {
    desk,
    columnOf,
    cell,
    text,
    person,
    ...figureReader(desk, [{ header, body, columns: [net] }]),
  };

  const games = [...grouped(body, (row) => text(row, 'Game id'))];
  const days = daysOf(
    desk,
    games.map(([, [row]]) => cell(row, 'Date')),
  );
  const drafts: Draft[] = [];
  for (const [at, [id, rows]] of games.entries()) {
    await desk.progress(at / games.length);
    const draft = gameIn(file, id, rows, days[at]!);
    if (draft) drafts.push(draft);
  }
  return { layout: 'games', columns: [], drafts };
};
