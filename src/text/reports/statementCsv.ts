import type { Paise } from '../../domain/money/paise';
import type { FundFigures, PlayerFigure, Statement } from '../../domain/statement/figures';
import type { Voice } from '../voice';
import { rupees } from './cellsForCsv';
import type { Rows } from './csv';

type Column = PlayerFigure | keyof FundFigures;

const HEADINGS: Record<Column, string> = {
  opening: 'Opening (+ gets)',
  games: 'Games',
  corrections: 'Corrections',
  expenses: 'Expenses',
  paid: 'Paid',
  received: 'Received',
  adjustments: 'Other adjustments',
  collected: 'Collected',
  deposited: 'Deposited',
  spent: 'Spent',
  writtenOff: 'Written off',
  closing: 'Closing (+ gets)',
  cash: 'Cash in hand',
};
const COLUMNS = Object.keys(HEADINGS) as Column[];

/** One table, so that months can be pasted under each other. Each row adds up to its closing. */
export function statementRows({ days, players, fund }: Statement, nameOf: Voice['nameOf']): Rows {
  const row = (account: string, name: string | null, figures: Partial<Record<Column, Paise>>) => [
    ...[days.from, days.to, account, name],
    ...COLUMNS.map((column) => (figures[column] === undefined ? null : rupees(figures[column]))),
  ];
  return [
    ['From', 'To', 'Account', 'Player', ...Object.values(HEADINGS)],
    ...players.map((player) => row('Player', nameOf(player.playerId), player)),
    ...(fund ? [row('Fund', null, fund)] : []),
  ];
}
