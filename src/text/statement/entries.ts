import { msg, plural, select } from '@lingui/core/macro';

import type { StatementLine, WelfareLine } from '../../domain/ledger/statement';
import { formatMoney } from '../../domain/money/format';
import { magnitude } from '../../domain/money/paise';
import type { PaymentMethod } from '../../domain/records/ledger';
import { lineRemarks, lineText, welfareLineText } from '../ledger';
import { formatBalance } from '../money';
import type { Voice } from '../voice';

/** Neighbours with the same key, together. */
export function runsOf<T>(items: readonly T[], keyOf: (item: T) => string) {
  const runs: { key: string; items: T[] }[] = [];
  for (const item of items) {
    const [key, last] = [keyOf(item), runs.at(-1)];
    if (last?.key === key) last.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}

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

export function entrySentence(line: StatementLine, voice: Voice): string {
  const remarks = lineRemarks(line, voice.currency, voice.i18n);
  return `${sentence(line, voice)}${remarks && ` (${remarks})`}`;
}

export function fundCause(line: WelfareLine, i18n: Voice['i18n']): string {
  const { kind, reason } = line;
  if (kind === 'writeOff') return i18n._(msg`Write-off (${reason})`);
  if (kind === 'reversal') return i18n._(msg`Write-off taken back (${reason})`);
  return kind === 'expense' ? i18n._(msg`Expense (${reason})`) : welfareLineText(line, i18n);
}

export const fromGames = (games: number, i18n: Voice['i18n']): string =>
  i18n._(msg({ message: plural(games, { one: 'From # game', other: 'From # games' }) }));

export const tooManyEntries = (i18n: Voice['i18n']): string =>
  i18n._(msg`The entries are too many to list here. Their CSV has them all.`);
