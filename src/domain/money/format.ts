import { isRupee, touchesDigits } from './currency';
import type { Paise } from './paise';

const MINUS = '−';

function splitScaled(scaled: number, decimals: number): [whole: string, fraction: string] {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  return [digits.slice(0, -decimals), digits.slice(-decimals)];
}

function withSymbol(scaled: number, decimals: number, currency: string): string {
  const [whole, fraction] = splitScaled(scaled, decimals);
  const groups = isRupee(currency) ? /\B(?=(?:\d{2})*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g;
  const significant = fraction.replace(/0+$/, '');
  const tail = significant === '' ? '' : `.${significant.padEnd(2, '0')}`;
  const symbol = touchesDigits(currency) ? currency : `${currency} `;
  return `${scaled < 0 ? MINUS : ''}${symbol}${whole.replace(groups, ',')}${tail}`;
}

/** ₹1,00,000, ₹280, ₹12.50 or AED 40. */
export const formatMoney = (amount: Paise, currency: string): string =>
  withSymbol(amount, 2, currency);

/** A game's net: +₹280, −₹100 or ₹0. */
export const formatNet = (amount: Paise, currency: string): string =>
  `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;

export const formatPointValue = (pointValue: number, currency: string): string =>
  withSymbol(pointValue, 4, currency);

/** A scaled integer as it would be typed into a field: 1250 with two decimals is "12.5". */
export function toDecimalText(scaled: number, decimals: number): string {
  const text = splitScaled(scaled, decimals).join('.');
  return `${scaled < 0 ? '-' : ''}${text.replace(/\.?0*$/, '')}`;
}

export const formatPercent = (hundredths: number): string => `${toDecimalText(hundredths, 2)}%`;

/** 12.50, for another program to read. The amount is not negative. */
export const toFixedAmount = (amount: Paise): string => splitScaled(amount, 2).join('.');
