import { readSettings } from '../../db/queries/settings';
import { parseAmount, parsePointValue } from '../../domain/input/numbers';
import { formatBalance } from '../../text/money';
import { formatMoney, formatNet, formatPointValue } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/records/settings';
import { decimalMark } from '../../platform/decimalMark';
import { holdRead, useHeld } from './heldRead';

const moneyIn = (currency: string) => ({
  currency,
  format: (amount: Paise) => formatMoney(amount, currency),
  net: (amount: Paise) => formatNet(amount, currency),
  balance: (amount: Paise) => formatBalance(amount, currency),
  pointValue: (scaled: number) => formatPointValue(scaled, currency),
  parse: (typed: string) => parseAmount(typed, currency, decimalMark),
  parsePointValue: (typed: string) => parsePointValue(typed, currency, decimalMark),
});

const withMoney = (settings: Settings) => ({ settings, money: moneyIn(settings.currency) });

export const heldSettings = holdRead(
  async (db) => withMoney(await readSettings(db)),
  withMoney(DEFAULT_SETTINGS),
);

export const useSettings = () => useHeld(heldSettings).settings;

/** Writes and reads amounts in the chosen currency symbol. */
export const useMoney = () => useHeld(heldSettings).money;

export type Money = ReturnType<typeof useMoney>;
