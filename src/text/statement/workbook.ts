import { msg } from '@lingui/core/macro';
import type { CellObject, Row, Sheet } from 'write-excel-file/universal-single-thread';

import type { ItemisedStatement } from '../../domain/statement/figures';
import { factLine } from '../lists';
import { rupees } from '../reports/cellsForCsv';
import type { Voice } from '../voice';
import { tooManyEntries } from './entries';
import { asOfText, headlines, periodTitle } from './figures';
import {
  entryTables,
  figureTables,
  isAmount,
  titleOf,
  type Cell,
  type Letterhead,
  type Table,
} from './tables';

/** The spreadsheet groups digits as its own region does. */
const AMOUNT_FORMAT = '#,##0.00;-#,##0.00;"-"';
const DATE_FORMAT = 'd-mmm-yyyy';
/** Keeps a name such as =SUM(A1) as text, even once its cell has been edited. */
const TEXT_FORMAT = '@';

/** In characters. */
const WIDTHS = { least: 12, leastForNames: 22, most: 48 };

/** In points. */
const TWO_LINES = 28;

function cellOf(cell: Cell): CellObject {
  if (typeof cell === 'string') return { type: String, value: cell, format: TEXT_FORMAT };
  // A workbook has no time zones, and the library reads a date as UTC, which is how a day parses.
  if ('day' in cell)
    return { type: Date, value: new Date(cell.day), format: DATE_FORMAT, align: 'left' };
  return { type: Number, value: rupees(cell.amount), format: AMOUNT_FORMAT, align: 'right' };
}

function rowsOf({ headings, rows, total }: Table, { colors }: Letterhead): Row[] {
  const headingOf = (heading: string, column: number): CellObject => ({
    ...cellOf(heading),
    align: isAmount(rows[0]?.[column]) ? 'right' : 'left',
    alignVertical: 'center',
    wrap: true,
    height: TWO_LINES,
    fontWeight: 'bold',
    textColor: colors.onFelt,
    backgroundColor: colors.felt,
  });
  const totalOf = (cell: Cell): CellObject => ({
    ...cellOf(cell),
    fontWeight: 'bold',
    topBorderStyle: 'thin',
  });
  return [
    headings.map(headingOf),
    ...rows.map((row) => row.map(cellOf)),
    ...(total ? [total.map(totalOf)] : []),
  ];
}

function charactersIn(cell?: Cell): number {
  if (typeof cell === 'string') return cell.length;
  // A number in too narrow a column shows as ###, and it gains separators.
  return isAmount(cell) ? Math.ceil(String(cell.amount).length * 1.3) : 0;
}

function columnsOf(tables: readonly Table[], leastForFirst = WIDTHS.least) {
  const widths = [leastForFirst];
  for (const row of tables.flatMap(({ rows, total = [] }) => [...rows, total])) {
    for (const [column, cell] of row.entries())
      widths[column] = Math.max(widths[column] ?? WIDTHS.least, charactersIn(cell));
  }
  return widths.map((width) => ({ width: Math.min(width, WIDTHS.most) }));
}

/** Keeps the first column for names, so that every opening is in the second. */
const pastTheNames = (table: Table): Table =>
  isAmount(table.rows[0]?.[0])
    ? { ...table, headings: ['', ...table.headings], rows: table.rows.map((row) => ['', ...row]) }
    : table;

function summarySheet(
  statement: ItemisedStatement,
  letterhead: Letterhead,
  voice: Voice,
): Sheet<never> {
  const { i18n, currency } = voice;
  const { source, colors } = letterhead;
  const { days, players, lines } = statement;
  const tables = figureTables(statement, voice).map(pastTheNames);
  const title = (words: string, fontSize: number): Row => [
    {
      ...cellOf(words),
      fontSize,
      fontWeight: 'bold',
      textColor: colors.felt,
      height: fontSize * 1.6,
    },
  ];
  const note = (words: string): Row => [{ ...cellOf(words), textColor: colors.muted }];
  const fact = (label: string, cell: Cell): Row => [
    cellOf(label),
    { ...cellOf(cell), align: 'right', fontWeight: 'bold' },
  ];
  return {
    sheet: i18n._(msg`Statement`),
    showGridLines: false,
    columns: columnsOf(tables, WIDTHS.leastForNames),
    data: [
      title(titleOf(statement, voice), 18),
      note(
        factLine(
          source,
          periodTitle(days, i18n),
          asOfText(statement, i18n),
          i18n._(msg`Amounts in ${currency}`),
        ),
      ),
      ...(players.length > 0
        ? [
            note(
              i18n._(
                msg`A plus is in a player’s favour, so a balance below zero is what they owe.`,
              ),
            ),
          ]
        : []),
      ...(lines ? [] : [note(tooManyEntries(i18n))]),
      [],
      fact(i18n._(msg({ message: 'From', context: 'first day' })), { day: days.from }),
      fact(i18n._(msg({ message: 'To', context: 'last day' })), { day: days.to }),
      ...headlines(statement, voice).map((figure) => fact(figure.label, figure)),
      ...tables.flatMap((table) => [[], title(table.title, 13), ...rowsOf(table, letterhead)]),
    ],
  };
}

function listSheet(table: Table, letterhead: Letterhead): Sheet<never> {
  return {
    sheet: table.title,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: table.rows.length + 1, column: table.headings.length },
    },
    columns: columnsOf([table]),
    data: rowsOf(table, letterhead),
  };
}

/** A sheet of figures, then one for each list of entries. */
export const statementSheets = (
  statement: ItemisedStatement,
  letterhead: Letterhead,
  voice: Voice,
): Sheet<never>[] =>
  [
    summarySheet(statement, letterhead, voice),
    ...entryTables(statement, voice, { joinsGames: false }).map((table) =>
      listSheet(table, letterhead),
    ),
  ].map((sheet) => ({ ...sheet, orientation: 'landscape' }));
