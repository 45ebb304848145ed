import { msg, plural, select } from '@lingui/core/macro';

import type { DatedAccount } from '../../domain/ledger/account';
import type { Transfer } from '../../domain/ledger/settleUp';
import type { StatementLine, WelfareLine } from '../../domain/ledger/statement';
import { formatMoney, formatNet } from '../../domain/money/format';
import { magnitude, paise, sumPaise, ZERO, type Paise } from '../../domain/money/paise';
import type { PaymentMethod } from '../../domain/records/ledger';
import { dateText, monthDayText } from '../dates';
import { correctionText, lineRemarks, lineText } from '../ledger';
import { balanceText, formatBalance } from '../money';
import { monthYearText } from '../months';
import { partyTitle, transferText } from '../party';
import type { Voice } from '../voice';
import { message } from './message';

// The texts use WhatsApp's *bold*, but never round what was typed, which may hold a star of its own.

/** The shared welfare statement brings forward whatever is older. */
const MONTHS_SHARED = 6;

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
const payByUpi = (upiId: string | null, { i18n }: Voice) =>
  upiId ? [i18n._(msg`You can pay by UPI to:`), upiId] : [];

/** With no name, the other side is the cash box. */
const paid = (amount: string, method: PaymentMethod, name: string | null) =>
  name === null
    ? msg({
        message: select(method, {
          cash: `Paid ${amount} in cash`,
          upi: `Paid ${amount} by UPI`,
          other: `Paid ${amount}`,
        }),
      })
    : msg({
        message: select(method, {
          cash: `Paid ${amount} to ${name} in cash`,
          upi: `Paid ${amount} to ${name} by UPI`,
          other: `Paid ${amount} to ${name}`,
        }),
      });

const got = (amount: string, method: PaymentMethod, name: string | null) =>
  name === null
    ? msg({
        message: select(method, {
          cash: `Got ${amount} in cash`,
          upi: `Got ${amount} by UPI`,
          other: `Got ${amount}`,
        }),
      })
    : msg({
        message: select(method, {
          cash: `Got ${amount} from ${name} in cash`,
          upi: `Got ${amount} from ${name} by UPI`,
          other: `Got ${amount} from ${name}`,
        }),
      });

function sentence(line: StatementLine, { i18n, nameOf, currency }: Voice): string {
  const { event, method, otherId } = line;
  const amount = formatMoney(magnitude(line.amount), currency);
  if (method)
    return i18n._((line.amount < 0 ? paid : got)(amount, method, otherId && nameOf(otherId)));
  const what = lineText(line, nameOf, i18n);
  if (event === 'opening') return `${what}: ${formatBalance(line.amount, currency, i18n)}`;
  if (event === 'correction') {
    const way = line.amount < 0 ? msg`${amount} in your favour` : msg`${amount} against you`;
    return `${what}: ${i18n._(way)}`;
  }
  if (event !== 'game') return `${what}: ${amount}`;
  const game = what;
  return i18n._(line.amount < 0 ? msg`${game}: won ${amount}` : msg`${game}: lost ${amount}`);
}

function statementLine(line: StatementLine, voice: Voice): string {
  const remarks = lineRemarks(line, voice.currency, voice.i18n);
  return `• ${sentence(line, voice)}${remarks && ` (${remarks})`}`;
}

const standing = (name: string, balance: Paise, voice: Voice) =>
  balanceText(balance, voice, (amount) => ({
    owes: msg`${name} *owes ${amount}*`,
    gets: msg`${name} *gets ${amount}*`,
    settled: msg`${name} is all settled`,
  }));

/** `lines` are the player's latest, the earliest of them first. */
export function statementText(
  playerId: string,
  lines: readonly StatementLine[],
  now: number,
  voice: Voice,
): string {
  const { i18n, nameOf, currency } = voice;
  const closing = (run: readonly StatementLine[]) => run.at(-1)?.balance ?? ZERO;
  const inWords = (balance: Paise) => formatBalance(balance, currency, i18n);
  const earlier = paise(closing(lines) - sumOf(lines));
  return message(
    [
      i18n._(msg`*Rummy statement*, ${{ date: dateText(now, i18n) }}`),
      standing(nameOf(playerId), closing(lines), voice),
    ],
    [earlier !== 0 && i18n._(msg`Brought forward: ${{ balance: inWords(earlier) }}`)],
    ...runsOf(lines, ({ day }) => dateText(day, i18n)).map(({ key, items }) => [
      `*${key}*`,
      ...items.map((line) => statementLine(line, voice)),
      i18n._(msg`Balance: ${{ balance: inWords(closing(items)) }}`),
    ]),
  );
}

export function reminderText(account: DatedAccount, upiId: string | null, voice: Voice): string {
  const { i18n } = voice;
  const name = voice.nameOf(account.playerId);
  const amount = formatMoney(account.balance, voice.currency);
  const date = account.openSince !== null && dateText(account.openSince, i18n);
  const reminder = date
    ? msg`Hi ${name}, a gentle reminder that *${amount}* is due from our rummy games, open since ${date}.`
    : msg`Hi ${name}, a gentle reminder that *${amount}* is due from our rummy games.`;
  return message([i18n._(reminder)], payByUpi(upiId, voice), [i18n._(msg`Thank you!`)]);
}

function dueLine({ playerId, balance, openSince }: DatedAccount, voice: Voice): string {
  const name = voice.nameOf(playerId);
  if (balance < 0 || openSince === null) return `• ${standing(name, balance, voice)}`;
  const [amount, date] = [formatMoney(balance, voice.currency), dateText(openSince, voice.i18n)];
  return `• ${voice.i18n._(msg`${name} *owes ${amount}*, since ${date}`)}`;
}

/** Everyone's open balance, the largest first on each side. */
export function duesText(
  accounts: readonly DatedAccount[],
  upiId: string | null,
  now: number,
  voice: Voice,
): string {
  const bySize = [...accounts].sort((a, b) => magnitude(b.balance) - magnitude(a.balance));
  const line = (account: DatedAccount) => dueLine(account, voice);
  const owing = bySize.filter(({ balance }) => balance > 0);
  return message(
    [voice.i18n._(msg`*Rummy dues*, ${{ date: dateText(now, voice.i18n) }}`)],
    owing.map(line),
    bySize.filter(({ balance }) => balance < 0).map(line),
    payByUpi(owing.length > 0 ? upiId : null, voice),
  );
}

export function settleUpText(
  transfers: readonly Transfer[],
  upiIdOf: (party: string | null) => string | null,
  now: number,
  { i18n, nameOf, currency }: Voice,
): string {
  const payees = [...new Set(transfers.map(({ toId }) => toId))].filter(upiIdOf);
  const line = (transfer: Transfer) =>
    `• ${transferText(transfer, `*${formatMoney(transfer.amount, currency)}*`, nameOf, i18n)}`;
  return message(
    [i18n._(msg`*Settle up*, ${{ date: dateText(now, i18n) }}`), ...transfers.map(line)],
    [
      payees.length > 0 && i18n._(msg`*UPI ids*`),
      ...payees.map((party) => `${partyTitle(party, nameOf, i18n)}: ${upiIdOf(party)}`),
    ],
  );
}

function fundCause(line: WelfareLine, i18n: Voice['i18n']): string {
  const { kind, reason } = line;
  if (kind === 'correction') return correctionText(line, i18n);
  if (kind === 'writeOff') return i18n._(msg`Write-off (${reason})`);
  if (kind === 'reversal') return i18n._(msg`Write-off taken back (${reason})`);
  return kind === 'expense' ? i18n._(msg`Expense (${reason})`) : reason;
}

/** A month's games are one line, and every other entry has its own. */
function fundLines(lines: readonly WelfareLine[], { i18n, currency }: Voice) {
  const collected = lines.filter(({ kind }) => kind === 'collection');
  const others = lines.filter(({ kind }) => kind !== 'collection');
  const [games, net] = [collected.length, formatNet(sumOf(collected), currency)];
  const fromGames = msg({
    message: plural(games, {
      one: `From ${games} game: ${net}`,
      other: `From ${games} games: ${net}`,
    }),
  });
  return [
    games > 0 && `• ${i18n._(fromGames)}`,
    ...others.map((line) => {
      const why = fundCause(line, i18n);
      return `• ${monthDayText(line.day, i18n)}, ${why}: ${formatNet(line.amount, currency)}`;
    }),
  ];
}

/** `lines` are all that the fund has, the earliest first. */
export function welfareText(
  lines: readonly WelfareLine[],
  cash: Paise,
  now: number,
  voice: Voice,
): string {
  const { i18n, currency } = voice;
  const months = runsOf(lines, ({ day }) => monthYearText(day, i18n));
  const earlier = months.slice(0, -MONTHS_SHARED).flatMap(({ items }) => items);
  const amount = formatMoney(magnitude(cash), currency);
  const fund = formatMoney(magnitude(sumOf(lines)), currency);
  return message(
    [
      i18n._(msg`*Welfare fund*, ${{ date: dateText(now, i18n) }}`),
      i18n._(sumOf(lines) < 0 ? msg`Overspent by *${fund}*` : msg`In the fund: *${fund}*`),
      i18n._(cash < 0 ? msg`The cash box is short by ${amount}` : msg`Cash in hand: ${amount}`),
    ],
    [
      earlier.length > 0 &&
        i18n._(msg`Brought forward: ${{ amount: formatMoney(sumOf(earlier), currency) }}`),
    ],
    ...months
      .slice(-MONTHS_SHARED)
      .map(({ key, items }) => [`*${key}*`, ...fundLines(items, voice)]),
  );
}
