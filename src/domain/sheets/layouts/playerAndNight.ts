import { paise, type Paise } from '../../money/paise';
import { columnOf, type Block } from '../blocks';
import { daysOf } from '../calendar';
import { isFigureRole } from '../columns';
import { inTurns, type Desk } from '../desk';
import type { FigureReader } from '../figures';
import { isBlank, remembering, textOf, type Cell } from '../grid';
import { grouped } from '../grouped';
import { newNight, partyNamed, type Night } from '../night';
import { sumOf, type Column } from '../reading';
import { isName, isTotalLabel, LOST, summaryIn, WON } from '../words';

interface Line {
  row: number;
  date: Cell;
  label: string;
  title: string;
  person: number;
  /** Null if the line could not be read. */
  net: Paise | null;
}

const SAYS_WON = new RegExp(`^(${WON}|w)$`, 'i');
const SAYS_LOST = new RegExp(`^(${LOST}|l)$`, 'i');

/** A column that says who won and who lost, beside amounts that may then have no sign. */
function sideColumn({ rows }: Desk, { body, columns }: Block): number {
  const says = (at: number, words: RegExp) =>
    body.some((row) => words.test(textOf(rows[row]![at])));
  const isSide = ({ role, at }: Column) =>
    role === 'ignore' && says(at, SAYS_LOST) && says(at, SAYS_WON);
  return columns.find(isSide)?.at ?? -1;
}

async function readLines(desk: Desk, blocks: Block[], reader: FigureReader): Promise<Line[]> {
  const lines: Line[] = [];
  const summaryOf = remembering((cell) => summaryIn([cell]));
  const partyOf = remembering((cell) => (isName(cell) ? partyNamed(desk, cell) : null));
  for (const block of blocks) {
    const { body, columns } = block;
    const places = (['date', 'name', 'game', 'title'] as const).map((role) =>
      columnOf(columns, role),
    );
    const figures = columns.filter(({ role }) => isFigureRole(role));
    const nets = figures.filter(({ role }) => role === 'net');
    const side = sideColumn(desk, block);
    // A date or a number that is merged over a night's lines stands only in the first.
    let above = { date: '' as Cell, label: '' };

    await inTurns(body, desk.progress, (row) => {
      const cells = desk.rows[row]!;
      const [date = '', name, game, title] = places.map((at) => cells[at]);
      const summary = [name, date, isBlank(date) ? game : '', cells.find(isTotalLabel)].find(
        (cell) => summaryOf(cell),
      );
      if (!summary && !isBlank(date) && textOf(date) !== textOf(above.date))
        above = { date, label: '' };
      if (!summary && !isBlank(game)) above = { ...above, label: textOf(game) };
      const figure = reader.figureAt(row, summary && nets.length > 0 ? nets : figures);
      if (figure === null) return;
      const hasLost = SAYS_LOST.test(textOf(cells[side]));
      const net = figure === 'unreadable' ? null : paise(hasLost ? -Math.abs(figure) : figure);
      const person = summary === name ? null : partyOf(name);
      if (summary) {
        if (person !== null && summaryOf(summary) === 'total') desk.state(person, net);
        desk.leaveOut('summary', { row }, summary);
      } else if (person !== null) lines.push({ row, ...above, title: textOf(title), person, net });
      else if (net !== 0) desk.leaveOut('nameMissing', { row });
    });
  }
  return lines;
}

/** A name that comes again begins another game, if those before it add up and others follow. */
function gamesAmong(desk: Desk, lines: Line[]): Night[] {
  const games: Night[] = [];
  let seated = new Map<number, Line>();
  for (const [at, line] of lines.entries()) {
    const { row, person, net } = line;
    const isFollowed = at < lines.length - 1;
    if (at === 0 || (seated.has(person) && sumOf(games.at(-1)!.nets) === 0 && isFollowed)) {
      games.push(newNight({ row }, line.date, line.label, line.title));
      seated = new Map();
    }
    const game = games.at(-1)!;
    const earlier = seated.get(person);
    if (net === null) game.isSpoilt = true;
    else if (earlier) {
      const isRepeat = earlier.net === net;
      const isLeftOut = isRepeat && desk.choices.keepRepeats === false;
      const cause = isRepeat ? 'repeat' : 'nameTwice';
      desk.notes.push({ cause, place: { row }, first: { row: earlier.row }, isLeftOut });
      const own = game.nets.find((one) => one.person === person)!;
      if (!isLeftOut) own.net = paise(own.net + net);
    } else {
      game.nets.push({ person, net });
      seated.set(person, line);
    }
  }
  return games;
}

/** A row for each player on each night, in any order. */
export async function readPlayerAndNight(desk: Desk, blocks: Block[], reader: FigureReader) {
  const lines = await readLines(desk, blocks, reader);
  const days = daysOf(
    desk,
    lines.map(({ date }) => date),
  );
  const nights = grouped(
    [...lines.entries()],
    ([at, { date, label }]) => `${days[at] ?? textOf(date)}\n${label}`,
  );
  return [...nights.values()].flatMap((own) =>
    gamesAmong(
      desk,
      own.map(([, line]) => line),
    ).map((game) => ({ ...game, day: days[own[0][0]]! })),
  );
}
