import type { FundLine, GameOfLine, StatementLine } from '../../domain/ledger/statement';
import type { Voice } from '../voice';
import type { Rows } from './csv';
import { CSV_GAME_TYPES, rupees } from './cellsForCsv';

const KINDS = {
  settlement: 'Game',
  correction: 'Correction',
  payment: 'Payment',
  expense: 'Expense',
  adjustment: 'Adjustment',
};
const METHODS = { cash: 'Cash', upi: 'UPI', other: 'Other' };
const FUND_KINDS = {
  collection: 'From a game',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  writeOff: 'Write-off',
  reversal: 'Write-off taken back',
  expense: 'Expense',
  correction: 'Correction',
};

const TURNS = { voided: 'voided', restored: 'brought back' };

/** "Pool 101", or "Diwali (Pool 101, voided)". */
function gameDetails({ gameName, gameType, gameKind, turn }: GameOfLine): string {
  const type = gameType && CSV_GAME_TYPES[gameType];
  const facts = [gameName && type, gameKind === 'result' && 'result only', turn && TURNS[turn]]
    .filter(Boolean)
    .join(', ');
  return `${gameName ?? type ?? 'Game'}${facts && ` (${facts})`}`;
}

function detailsOf(line: StatementLine, nameOf: Voice['nameOf']): string {
  const { event, amount, advance, otherId } = line;
  if (event === 'game' || event === 'correction') return gameDetails(line);
  if (event === 'opening') return 'Opening balance';
  const other = otherId && nameOf(otherId);
  const { less, more } = {
    payment: other
      ? { less: `Paid ${other}`, more: `Got from ${other}` }
      : { less: 'Paid in', more: 'Paid out' },
    expense: { less: 'Paid for an expense', more: 'Share of an expense' },
    writeOff: { less: 'Dues written off', more: 'Winnings given up' },
    bearing: { less: `Given ${other}’s winnings`, more: `Took on ${other}’s dues` },
    reversal: { less: 'Winnings given back', more: FUND_KINDS.reversal },
    bearingReversal: { less: `Freed of ${other}’s dues`, more: `Gave back ${other}’s winnings` },
  }[event];
  const what = amount < 0 ? less : more;
  return advance > 0 ? `${what} (${rupees(advance)} as an advance)` : what;
}

export const LEDGER_HEADER = [
  'Date',
  'Player',
  'Kind',
  'Details',
  'Paid by',
  'Amount (+ owes more)',
  'Balance (+ owes)',
  'Note',
  'Game',
];

export const ledgerRow = (line: StatementLine, nameOf: Voice['nameOf']): Rows[number] => [
  line.day,
  nameOf(line.playerId),
  KINDS[line.kind],
  detailsOf(line, nameOf),
  line.method && METHODS[line.method],
  rupees(line.amount),
  rupees(line.balance),
  line.note,
  line.gameId,
];

export function welfareRows(lines: readonly FundLine[]): Rows {
  return [
    ['Date', 'Kind', 'Details', 'Amount', 'Fund', 'Game'],
    ...lines.map((line) => [
      line.day,
      FUND_KINDS[line.kind],
      line.kind === 'collection' || line.kind === 'correction' ? gameDetails(line) : line.reason,
      rupees(line.amount),
      rupees(line.balance),
      line.gameId,
    ]),
  ];
}
