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
const WIDTHS = { figure: 14, name: 30, words: 48 };
const SUMMARY_COLUMNS = 9;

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
    wrap: true,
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

function summarySheet(
  statement: ItemisedStatement,
  letterhead: Letterhead,
  voice: Voice,
): Sheet<never> {
  const { i18n, currency } = voice;
  const { source, colors } = letterhead;
  const { days, players, lines } = statement;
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
    columns: Array.from({ length: SUMMARY_COLUMNS }, (_, column) => ({
      width: column === 0 ? WIDTHS.name : WIDTHS.figure,
    })),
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
      ...figureTables(statement, voice).flatMap((table) => [
        [],
        title(table.title, 13),
        ...rowsOf(table, letterhead),
      ]),
    ],
  };
}

function listSheet(table: Table, letterhead: Letterhead): Sheet<never> {
  const widthOf = (cell?: Cell) =>
    typeof cell === 'string' ? Math.min(cell.length + 2, WIDTHS.words) : 0;
  return {
    sheet: table.title,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: table.rows.length + 1, column: table.headings.length },
    },
    columns: table.headings.map((_, column) => ({
      width: table.rows.reduce((most, row) => Math.max(most, widthOf(row[column])), WIDTHS.figure),
    })),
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
