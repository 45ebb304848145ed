import { LIMITS } from '../limits';
import { paise, type Paise } from '../money/paise';
import { accept, refuse, type Result } from '../result';
import type { NumberRefusal } from './refusal';

const LONGEST_TEXT = 60;

/** The zero of Arabic, Urdu, the Indian scripts from Devanagari to Malayalam, and full width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

const CURRENCY = /(?:[₹₨$€£¥]|(?:rupees?|rs|re|inr|रु|रू|రూ|ரூ|ರೂ)\.?)/.source;
const CURRENCY_BEFORE = new RegExp(`^${CURRENCY}\\s*`, 'i');
const CURRENCY_AFTER = new RegExp(`\\s*(?:/[-=]|${CURRENCY})$`, 'i');
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const GROUPED = /^[1-9]\d{0,2}(?:[,\s]\d{3})+$|^[1-9]\d?(?:[,\s]\d{2})+[,\s]\d{3}$/;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Splits at the decimal mark. A lone comma is one, unless it stands where thousands would. */
function splitDigits(text: string, decimals: number): Result<[string, string], NumberRefusal> {
  const withComma = /^(\d*),(\d+)$/.exec(text);
  if (withComma && !GROUPED.test(text)) {
    const [, whole = '', fraction = ''] = withComma;
    return accept([whole, fraction]);
  }
  if (withComma && decimals >= 3) return refuse({ code: 'numberCommaUnclear' });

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

/** Reads a typed decimal as an integer scaled by 10^decimals, never through a binary fraction. */
function parseScaled(
  typed: string,
  decimals: number,
  max: number,
  withoutUnit: (text: string) => string = (text) => text,
): Result<number, NumberRefusal> {
  const trimmed = typed.replace(INVISIBLE, '').trim();
  if (trimmed === '') return refuse({ code: 'numberBlank' });
  if (trimmed.length > LONGEST_TEXT) return refuse({ code: 'numberUnreadable' });

  const text = withoutUnit(trimmed.replace(/[^ -~]/g, toAsciiDigit)).trim();
  if (/^[-−–]\s*\S/.test(text)) return refuse({ code: 'numberNegative' });

  const digits = splitDigits(text, decimals);
  if (!digits.ok) return digits;
  const [whole, fraction] = digits.value;
  if (fraction.length > decimals) return refuse({ code: 'numberTooPrecise', decimals });

  const scaled = Number(whole + fraction.padEnd(decimals, '0'));
  return scaled > max
    ? refuse({ code: 'numberTooLarge', max: max / 10 ** decimals })
    : accept(scaled);
}

const withoutCurrency = (symbol: string) => (text: string) =>
  (text.startsWith(symbol) && !CURRENCY_BEFORE.test(text) ? text.slice(symbol.length) : text)
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');

export function parseAmount(typed: string, currency = '₹'): Result<Paise, NumberRefusal> {
  const amount = parseScaled(typed, 2, LIMITS.amount, withoutCurrency(currency));
  return amount.ok ? accept(paise(amount.value)) : amount;
}

export const parsePointValue = (typed: string, currency = '₹') =>
  parseScaled(typed, 4, LIMITS.pointValue, withoutCurrency(currency));

export const parseWelfarePercent = (typed: string) =>
  parseScaled(typed, 2, LIMITS.welfarePercent, (text) => text.replace(/%$/, ''));

export const parseWholeNumber = (typed: string, max: number) => parseScaled(typed, 0, max);
