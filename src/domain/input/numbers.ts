import { LIMITS } from '../limits';
import { isPlainSymbol, RUPEE_SYMBOLS } from '../money/currency';
import { paise, type Paise } from '../money/paise';
import { accept, refuse, type Result } from '../result';
import type { NumberRefusal } from './refusal';

type DecimalMark = '.' | ',';

const LONGEST_TEXT = 60;

/** The zero of Arabic, Urdu, the Indian scripts from Devanagari to Malayalam, and full width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

const CURRENCY = `(?:[$€£¥]|${RUPEE_SYMBOLS})`;
const CURRENCY_BEFORE = new RegExp(`^${CURRENCY}\\s*`, 'i');
const CURRENCY_AFTER = new RegExp(`\\s*(?:/[-=]|${CURRENCY})$`, 'i');
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const GROUPED = /^[1-9]\d{0,2}(?:[,\s]\d{3})+$|^[1-9]\d?(?:[,\s]\d{2})+[,\s]\d{3}$/;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

interface Notation {
  decimals: number;
  max: number;
  /** The device's own. */
  mark?: DecimalMark;
  withoutUnit?: (text: string) => string;
  allowsSums?: boolean;
}

type Digits = Result<[whole: string, fraction: string], NumberRefusal>;

/** A lone comma marks decimals, thousands, or thousands with a digit missed, as 12,00 may. */
function splitAtComma(whole: string, fraction: string, { decimals, mark }: Notation): Digits {
  if (fraction.length > decimals) {
    const isGrouped = GROUPED.test(`${whole},${fraction}`);
    return accept(isGrouped ? [whole + fraction, ''] : [whole, fraction]);
  }
  if (mark === ',' || Number(whole) === 0 || fraction.length === 1)
    return accept([whole, fraction]);
  return refuse({
    code: 'numberCommaUnclear',
    asDecimals: `${whole}.${fraction}`.replace(/\.0+$/, ''),
    asThousands: Number(whole + fraction),
  });
}

function splitDigits(text: string, notation: Notation): Digits {
  const [, beforeComma = '', afterComma] = /^(\d*),(\d+)$/.exec(text) ?? [];
  if (afterComma) return splitAtComma(beforeComma, afterComma, notation);

  const [whole = '', fraction = '', ...rest] = text.split('.');
  const readable =
    rest.length === 0 &&
    whole + fraction !== '' &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));
  return readable
    ? accept([whole.replace(/\D/g, ''), fraction])
    : refuse({ code: 'numberUnreadable' });
}

function parseTerm(term: string, notation: Notation): Result<number, NumberRefusal> {
  const { decimals, withoutUnit = (text) => text } = notation;
  const text = withoutUnit(term.trim()).trim();
  if (/^[-−–]\s*\S/.test(text)) return refuse({ code: 'numberNegative' });

  const digits = splitDigits(text, notation);
  if (!digits.ok) return digits;
  const [whole, fraction] = digits.value;
  return fraction.length > decimals
    ? refuse({ code: 'numberTooPrecise', decimals })
    : accept(Number(whole + fraction.padEnd(decimals, '0')));
}

/** Reads a typed decimal as an integer scaled by 10^decimals, never through a binary fraction. */
function parseScaled(typed: string, notation: Notation): Result<number, NumberRefusal> {
  const trimmed = typed.replace(INVISIBLE, '').trim();
  if (trimmed === '') return refuse({ code: 'numberBlank' });
  if (trimmed.length > LONGEST_TEXT) return refuse({ code: 'numberUnreadable' });

  const { decimals, max, allowsSums } = notation;
  const text = trimmed.replace(/[^ -~]/g, toAsciiDigit);
  let sum = 0;
  for (const term of allowsSums ? text.split(/[+＋]/) : [text]) {
    const scaled = parseTerm(term, notation);
    if (!scaled.ok) return scaled;
    sum += scaled.value;
  }
  return sum > max ? refuse({ code: 'numberTooLarge', max: max / 10 ** decimals }) : accept(sum);
}

function withoutCurrency(text: string, currency: string): string {
  // A stored "." is the symbol in ". 5", as the app shows it, and the decimal point in ".5".
  const symbol = (isPlainSymbol(currency) ? currency : `${currency} `).toLowerCase();
  const hasSymbol = text.toLowerCase().startsWith(symbol) && !CURRENCY_BEFORE.test(text);
  return (hasSymbol ? text.slice(symbol.length) : text)
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');
}

/** One amount, or several to add up: 120+80. */
export function parseAmount(
  typed: string,
  currency = '₹',
  mark?: DecimalMark,
): Result<Paise, NumberRefusal> {
  const amount = parseScaled(typed, {
    decimals: 2,
    max: LIMITS.amount,
    mark,
    withoutUnit: (text) => withoutCurrency(text, currency),
    allowsSums: true,
  });
  return amount.ok ? accept(paise(amount.value)) : amount;
}

export const parsePointValue = (typed: string, currency = '₹', mark?: DecimalMark) =>
  parseScaled(typed, {
    decimals: 4,
    max: LIMITS.pointValue,
    mark,
    withoutUnit: (text) => withoutCurrency(text, currency),
  });

/** No percentage runs to thousands, so its comma is a decimal mark on any device. */
export const parseWelfarePercent = (typed: string) =>
  parseScaled(typed, {
    decimals: 2,
    max: LIMITS.welfarePercent,
    mark: ',',
    withoutUnit: (text) => text.replace(/%$/, ''),
  });

export const parseWholeNumber = (typed: string, max: number) =>
  parseScaled(typed, { decimals: 0, max });
