import { paise, type Paise } from '../money/paise';
import { amountIn, guessMark, isAbsence, type DecimalMark } from './amounts';
import type { Block } from './blocks';
import { isFigureRole } from './columns';
import type { Desk } from './desk';
import { textOf, type Cell } from './grid';
import type { Column } from './reading';

/** The columns that give one figure: a net, or what was put in and taken out, or both. */
type FigureColumns = [Column, ...Column[]];

/** One for each player or night along the headings. */
export function figureColumns(columns: readonly Column[]): FigureColumns[] {
  const groups: FigureColumns[] = [];
  for (const column of columns.filter(({ role }) => isFigureRole(role))) {
    const group = groups.at(-1);
    const continues =
      group &&
      textOf(group[0].heading) === textOf(column.heading) &&
      !group.some(({ role }) => role === (column.role === 'net' ? 'net' : 'cashOut'));
    if (continues) group.push(column);
    else groups.push([column]);
  }
  return groups;
}

function* figureCells({ rows }: Desk, blocks: readonly Block[]) {
  for (const { body, columns } of blocks) {
    const places = new Set(columns.filter(({ role }) => isFigureRole(role)).map(({ at }) => at));
    for (const row of body) yield* rows[row]!.filter((cell, at) => cell !== '' && places.has(at));
  }
}

/** Settles the decimal mark, and gives the ways to read this sheet's amounts. */
export function figureReader(desk: Desk, blocks: readonly Block[]) {
  const guess = guessMark(figureCells(desk, blocks));
  const options: DecimalMark[] = ['.', ','];
  const mark = guess.example ? desk.decide('mark', { ...guess, options }) : guess.value;
  const amountOf = (cell?: Cell) => amountIn(cell, mark);

  /** Null is an absence. An unreadable cell is noted, and spoils all that it belongs to. */
  function figureAt(row: number, columns: readonly Column[]): Paise | null | 'unreadable' {
    let net: number | null = null;
    let difference: number | null = null;
    for (const { at: column, role } of columns) {
      const cell = desk.rows[row]![column];
      if (isAbsence(cell)) continue;
      const amount = amountOf(cell);
      if (amount === null) {
        desk.leaveOut('amountUnreadable', { row, column }, cell);
        return 'unreadable';
      }
      if (role === 'net') net = (net ?? 0) + amount;
      else difference = (difference ?? 0) + (role === 'buyIn' ? -Math.abs(amount) : amount);
    }
    if (net !== null && difference !== null && net !== difference)
      desk.pointOut('netDiffers', { row });
    const figure = net ?? difference;
    return figure === null ? null : paise(figure);
  }
  return { amountOf, figureAt };
}

export type FigureReader = ReturnType<typeof figureReader>;
