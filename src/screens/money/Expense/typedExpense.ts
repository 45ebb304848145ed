import type { Day } from '../../../domain/days';
import { equalShares, type Bearing } from '../../../domain/ledger/expense';
import type { PlayerAmount } from '../../../domain/ledger/position';
import type { Paise } from '../../../domain/money/paise';
import type { Expense } from '../../../domain/records/ledger';
import type { Refusal } from '../../../domain/refusal';
import type { Money } from '../../../state/queries/settings';
import { amountText } from '../AmountField';

/** The fields of the expense form. */
export interface ExpenseFields {
  text: string;
  reason: string;
  day: Day;
  /** Null is the cash box, and undefined is not chosen yet. */
  payerId: string | null | undefined;
  by: Bearing['by'];
  /** Who shares it equally. */
  tickedIds: string[];
  /** The typed shares, by player. */
  shareTexts: Record<string, string>;
}

const textsOf = (shares: readonly PlayerAmount[]) =>
  Object.fromEntries(
    shares.flatMap(({ playerId, amount }) => (amount > 0 ? [[playerId, amountText(amount)]] : [])),
  );

export const blankFields = (tickedIds: string[], day: Day): ExpenseFields => ({
  text: '',
  reason: '',
  day,
  payerId: undefined,
  by: 'equal',
  tickedIds,
  shareTexts: {},
});

export function fieldsOf({ amount, reason, day, payerId, shares }: Expense): ExpenseFields {
  const tickedIds = shares.map(({ playerId }) => playerId);
  const isEqual = equalShares(amount, tickedIds, payerId).every(
    (share, place) => share.amount === shares[place]?.amount,
  );
  const shared = isEqual ? 'equal' : 'shares';
  const by = shares.length === 0 ? 'fund' : shared;
  const shareTexts = isEqual ? {} : textsOf(shares);
  return { text: amountText(amount), reason, day, payerId, by, tickedIds, shareTexts };
}

/** Each share, in the order `listed`, and the typed ones that cannot be read. */
export function readShares(
  { by, payerId, tickedIds, shareTexts }: ExpenseFields,
  amount: Paise,
  listed: readonly string[],
  money: Money,
) {
  const shares: PlayerAmount[] = [];
  const unreadable = new Map<string, Refusal>();
  if (by === 'equal') {
    const sharers = listed.filter((playerId) => tickedIds.includes(playerId));
    shares.push(...equalShares(amount, sharers, payerId ?? null));
  }
  for (const playerId of by === 'shares' ? listed : []) {
    const text = shareTexts[playerId]?.trim();
    if (!text) continue;
    const share = money.parse(text);
    if (!share.ok) unreadable.set(playerId, share.refusal);
    else if (share.value > 0) shares.push({ playerId, amount: share.value });
  }
  return { shares, unreadable };
}
