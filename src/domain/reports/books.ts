import type { Account } from '../ledger/account';
import { lineText, WELFARE_KIND_NAMES, type StatementLine } from '../ledger/statement';
import { formatBalance, formatMoney, formatNet } from '../money/format';
import { negate, sumPaise } from '../money/paise';
import type { WelfareEntry } from '../records/books';
import { csvDate, dateText, rupees } from './games';
import type { Rows, Voice } from './sharedFile';

const sumOf = (entries: readonly Pick<WelfareEntry, 'amount'>[]) =>
  sumPaise(entries.map(({ amount }) => amount));

export const statementText = (
  playerId: string,
  lines: readonly StatementLine[],
  { nameOf, currency }: Voice,
): string =>
  [
    `*${nameOf(playerId)}*: ${formatBalance(sumOf(lines.map(({ entry }) => entry)), currency)}`,
    ...lines.map((line) => {
      const { date, amount } = line.entry;
      const after = line.balance === null ? '' : ` → ${formatBalance(line.balance, currency)}`;
      return `${dateText(date)}, ${lineText(line, nameOf)}: ${formatNet(negate(amount), currency)}${after}`;
    }),
  ].join('\n');

export function reminderText(
  { playerId, balance, openSince }: Account,
  upiId: string | null,
  voice: Voice,
): string {
  const since = openSince === null ? '' : `, open since ${dateText(openSince)}`;
  const pay = upiId ? ` You can pay by UPI to ${upiId}.` : '';
  return `Hi ${voice.nameOf(playerId)}, a gentle reminder that ${formatMoney(balance, voice.currency)} is due from our rummy games${since}.${pay} Thank you!`;
}

export const welfareText = (entries: readonly WelfareEntry[], { currency }: Voice): string =>
  [
    `*Welfare fund*: ${formatMoney(sumOf(entries), currency)}`,
    `Collected from games: ${formatNet(sumOf(entries.filter(({ kind }) => kind === 'collection')), currency)}`,
    ...entries
      .filter(({ kind }) => kind !== 'collection')
      .map(
        ({ date, reason, amount }) =>
          `${dateText(date)}, ${reason}: ${formatNet(amount, currency)}`,
      ),
  ].join('\n');

export const ledgerRows = (lines: readonly StatementLine[], { nameOf }: Voice): Rows => [
  ['Date', 'Player', 'Kind', 'Details', 'Owes (+) or gets (-)', 'Note', 'Game'],
  ...lines.map((line) => {
    const { date, playerId, kind, amount, note, gameId } = line.entry;
    return [
      csvDate(date),
      nameOf(playerId),
      kind,
      lineText(line, nameOf),
      rupees(amount),
      note,
      gameId,
    ];
  }),
];

export const welfareRows = (entries: readonly WelfareEntry[]): Rows => [
  ['Date', 'Kind', 'Amount', 'Reason', 'Game'],
  ...entries.map((e) => [
    csvDate(e.date),
    WELFARE_KIND_NAMES[e.kind],
    rupees(e.amount),
    e.reason,
    e.gameId,
  ]),
];
