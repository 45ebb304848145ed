import { atom, useAtomValue } from 'jotai';

import { parseAmount, parsePointValue } from '../../domain/input/numbers';
import { formatBalance } from '../../text/money';
import { formatMoney, formatNet, formatPointValue } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import { settingsAtom } from '../session/book';

export const useSettings = () => useAtomValue(settingsAtom);

const currencyAtom = atom((get) => get(settingsAtom).currency);

const moneyAtom = atom((get) => {
  const currency = get(currencyAtom);
  return {
    currency,
    format: (amount: Paise) => formatMoney(amount, currency),
    net: (amount: Paise) => formatNet(amount, currency),
    balance: (amount: Paise) => formatBalance(amount, currency),
    pointValue: (scaled: number) => formatPointValue(scaled, currency),
    parse: (typed: string) => parseAmount(typed, currency),
    parsePointValue: (typed: string) => parsePointValue(typed, currency),
  };
});

/** Writes and reads amounts in the chosen currency symbol. */
export const useMoney = () => useAtomValue(moneyAtom);

export type Money = ReturnType<typeof useMoney>;
