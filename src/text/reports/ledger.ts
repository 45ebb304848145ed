import { format } from 'date-fns/format';

import { csvDate, dateText, monthDayText } from '../dates';
import type { DatedAccount } from '../../domain/ledger/account';
import { partyTitle, whoPaysWhom } from '../party';
import type { Transfer } from '../../domain/ledger/settleUp';
import { lineText, paymentMethodName, WELFARE_KIND_NAMES, welfareLineText } from '../ledger';
import { type StatementLine, type WelfareLine } from '../../domain/ledger/statement';
import { formatBalance } from '../money';
import { formatMoney, formatNet } from '../../domain/money/format';
import { magnitude, paise, sumPaise, ZERO, type Paise } from '../../domain/money/paise';
import { plural } from '../../domain/words';
import { rupees } from './games';
import type { Rows } from './csv';
import type { Voice } from '../voice';

// The texts use WhatsApp's *bold*, but never round what was typed, which may hold a star of its own.

/** The shared welfare statement brings forward whatever is older. */
const MONTHS_SHARED = 6;

const HOW_PAID = { cash: ' in cash', upi: ' by UPI', other: '' } as const;

type Line = string | false | null;

/** Paragraphs with a blank line between them. Empty lines and paragraphs are left out. */
const message = (...paragraphs: Line[][]): string =>
  paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

const heading = (title: string, now: number) => `*${title}*, ${dateText(now)}`;

const sumOf = (lines: readonly { amount: Paise }[]) => sumPaise(lines.map(({ amount }) => amount));

/** Neighbours with the same key, together. */
function runsOf<T>(items: readonly T[], keyOf: (item: T) => string) {
  const runs: { key: string; items: T[] }[] = [];
  for (const item of items) {
    const [key, last] = [keyOf(item), runs.at(-1)];
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}

/** The id has a line to itself, so that no full stop is copied with it. */
const payByUpi = (upiId: string | null): Line[] => (upiId ? ['You can pay by UPI to:', upiId] : []);

function sentence(line: StatementLine, { nameOf, currency }: Voice): string {
  const { event, amount, method, otherId } = line;
  const sum = formatMoney(magnitude(amount), currency);
  const what = lineText(line, nameOf);
  if (method) {
    const [verb, way] = amount < 0 ? ['Paid', 'to'] : ['Got', 'from'];
    return `${verb} ${sum}${otherId ? ` ${way} ${nameOf(otherId)}` : ''}${HOW_PAID[method]}`;
  }
  if (event === 'opening') return `${what}: ${formatBalance(amount, currency)}`;
  if (event !== 'game') return `${what}: ${sum}`;
  return amount === 0 ? `${what}: even` : `${what}: ${amount < 0 ? 'won' : 'lost'} ${sum}`;
}

/** `lines` are the player's latest, the earliest of them first. */
export function statementText(
  playerId: string,
  lines: readonly StatementLine[],
  now: number,
  voice: Voice,
): string {
  const { nameOf, currency } = voice;
  const balance = lines.at(-1)?.balance ?? ZERO;
  const earlier = paise(balance - sumOf(lines));
  const stands = balance === 0 ? 'is all settled' : `*${formatBalance(balance, currency)}*`;
  return message(
    [heading('Rummy statement', now), `${nameOf(playerId)} ${stands}`],
    [earlier !== 0 && `Brought forward: ${formatBalance(earlier, currency)}`],
    ...runsOf(lines, ({ date }) => dateText(date)).map(({ key, items }) => [
      `*${key}*`,
      ...items.map((line) => `• ${sentence(line, voice)}${line.note && ` (${line.note})`}`),
      `Balance: ${formatBalance(items.at(-1)?.balance ?? ZERO, currency)}`,
    ]),
  );
}

export function reminderText(account: DatedAccount, upiId: string | null, voice: Voice): string {
  const { playerId, balance, openSince } = account;
  const due = `*${formatMoney(balance, voice.currency)}* is due from our rummy games`;
  const since = openSince === null ? '' : `, open since ${dateText(openSince)}`;
  return message(
    [`Hi ${voice.nameOf(playerId)}, a gentle reminder that ${due}${since}.`],
    payByUpi(upiId),
    ['Thank you!'],
  );
}

/** Everyone's open balance, the largest first on each side. */
export function duesText(
  accounts: readonly DatedAccount[],
  upiId: string | null,
  now: number,
  { nameOf, currency }: Voice,
): string {
  const bySize = [...accounts].sort((a, b) => magnitude(b.balance) - magnitude(a.balance));
  const line = ({ playerId, balance, openSince }: DatedAccount) => {
    const since = balance > 0 && openSince !== null ? `, since ${dateText(openSince)}` : '';
    return `• ${nameOf(playerId)} *${formatBalance(balance, currency)}*${since}`;
  };
  const owing = bySize.filter(({ balance }) => balance > 0);
  return message(
    [heading('Rummy dues', now)],
    owing.map(line),
    bySize.filter(({ balance }) => balance < 0).map(line),
    payByUpi(owing.length > 0 ? upiId : null),
  );
}

export function settleUpText(
  transfers: readonly Transfer[],
  upiIdOf: (party: string | null) => string | null,
  now: number,
  { nameOf, currency }: Voice,
): string {
  const payees = [...new Set(transfers.map(({ toId }) => toId))].filter(upiIdOf);
  return message(
    [
      heading('Settle up', now),
      ...transfers.map((t) => `• ${whoPaysWhom(t, nameOf)} *${formatMoney(t.amount, currency)}*`),
    ],
    [
      payees.length > 0 && '*UPI ids*',
      ...payees.map((party) => `${partyTitle(party, nameOf)}: ${upiIdOf(party)}`),
    ],
  );
}

/** `lines` are all that the fund has, the earliest first. */
export function welfareText(
  lines: readonly WelfareLine[],
  cash: Paise,
  now: number,
  { currency }: Voice,
): string {
  const byDate = [...lines].sort((a, b) => a.date - b.date);
  const months = runsOf(byDate, ({ date }) => format(date, 'MMMM yyyy'));
  const earlier = months.slice(0, -MONTHS_SHARED).flatMap(({ items }) => items);
  const net = (amount: Paise) => formatNet(amount, currency);
  return message(
    [
      heading('Welfare fund', now),
      `In the fund: *${formatMoney(sumOf(lines), currency)}*`,
      `${cash < 0 ? 'Advanced by the scorekeeper' : 'Cash in hand'}: ${formatMoney(magnitude(cash), currency)}`,
    ],
    [earlier.length > 0 && `Brought forward: ${formatMoney(sumOf(earlier), currency)}`],
    ...months.slice(-MONTHS_SHARED).map(({ key, items }) => {
      const games = items.filter(({ kind }) => kind === 'collection');
      const others = items.filter(({ kind }) => kind !== 'collection');
      return [
        `*${key}*`,
        games.length > 0 && `• From ${plural(games.length, 'game')}: ${net(sumOf(games))}`,
        ...others.map(({ kind, date, reason, amount }) => {
          const why = kind === 'writeOff' ? `Write-off (${reason})` : reason;
          return `• ${monthDayText(date)}, ${why}: ${net(amount)}`;
        }),
      ];
    }),
  );
}

const KIND_NAMES = { settlement: 'Game', payment: 'Payment', adjustment: 'Adjustment' } as const;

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
  csvDate(line.date),
  nameOf(line.playerId),
  KIND_NAMES[line.kind],
  lineText(line, nameOf),
  line.method && paymentMethodName(line.method),
  rupees(line.amount),
  rupees(line.balance),
  line.note,
  line.gameId,
];

/** `lines` are all that the fund has, the earliest first. */
export function welfareRows(lines: readonly WelfareLine[]): Rows {
  let fund = ZERO;
  return [
    ['Date', 'Kind', 'Details', 'Amount', 'Fund', 'Game'],
    ...lines.map((line) => {
      fund = paise(fund + line.amount);
      return [
        csvDate(line.date),
        WELFARE_KIND_NAMES[line.kind],
        welfareLineText(line),
        rupees(line.amount),
        rupees(fund),
        line.gameId,
      ];
    }),
  ];
}
