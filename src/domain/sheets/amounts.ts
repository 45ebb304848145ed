import { parseAmount } from '../input/numbers';
import { LIMITS } from '../limits';
import { paise, type Paise } from '../money/paise';
import type { Cell } from './grid';
import { CURRENCY, LOST, WON } from './words';

export type DecimalMark = '.' | ',';

const LONGEST_AMOUNT = 40;
const WHOLE = /^-?\d{1,7}$/;
const SCIENTIFIC = /^[-+]?\d([.,]\d+)?e[-+]\d+$/i;
const DECORATION = new RegExp(
  String.raw`${CURRENCY}|/[-=]|^'|^=|"|[\u200b-\u200f\u202a-\u202e]`,
  'gi',
);
const SIGN_WORD = new RegExp(String.raw`^(?:(${WON})|${LOST})\b|(?:(${WON})|${LOST})\.?$`, 'i');
const SIGNED = /^(?:\(\s*-?([^-+]+)\)|-([^-+]+)|([^-+]+)-|\+?([^-+]+))$/;

/** A spreadsheet holds 7.9 as 7.899999999, and a third of 100 has no end. */
function nearestPaise(rupees: number): Paise | null {
  const size = Math.round(Number((Math.abs(rupees) * 100).toFixed(4)));
  return size <= LIMITS.amount ? paise(Math.sign(rupees) * size) : null;
}

function unsigned(text: string, mark: DecimalMark): number | null {
  const withPoint = mark === '.' ? text : text.replace(/[.,]/g, (one) => (one === ',' ? '.' : ','));
  const [, kept = withPoint, beyond = '0'] = /^(.*\.\d\d)(\d)\d*$/.exec(withPoint) ?? [];
  // Here a comma can only group, whatever it may do in a typed amount.
  if (/,(?!\p{Nd}{2},|\p{Nd}{3}(?!\p{Nd}))/u.test(kept)) return null;
  const amount = parseAmount(kept.replace(/['’]/g, ','));
  return amount.ok ? amount.value + Number(beyond >= '5') : null;
}

/** Null for anything that is not plainly one amount within the app's limit. */
export function amountIn(cell: Cell = '', mark: DecimalMark): Paise | null {
  if (typeof cell === 'number') return nearestPaise(cell);
  if (typeof cell !== 'string' || cell === '') return null;
  if (WHOLE.test(cell)) return paise(Number(cell) * 100);
  const written = cell.trim();
  if (written.length > LONGEST_AMOUNT || !/\p{Nd}/u.test(written)) return null;
  const text = written
    .replace(/[−–—‐‑－]/g, '-')
    .replace(SIGN_WORD, (_, before, after) => (before || after ? '' : '-'))
    .replace(DECORATION, ' ')
    .trim();
  if (SCIENTIFIC.test(text)) return nearestPaise(Number(text.replace(',', '.')));
  const [, bracketed, led, trailed, plain] = SIGNED.exec(text) ?? [];
  const size = unsigned((bracketed ?? led ?? trailed ?? plain ?? '').trim(), mark);
  return size === null || size > LIMITS.amount ? null : paise(plain ? size : -size);
}

/** For looking a sheet over, before its decimal mark is known. */
export const anyAmountIn = (cell?: Cell): Paise | null =>
  amountIn(cell, '.') ?? amountIn(cell, ',');

export const isAmount = (cell?: Cell): boolean => anyAmountIn(cell) !== null;

/** A blank, a dash or words such as "Didn't play". A spreadsheet's #REF! is no absence. */
export const isAbsence = (cell: Cell = ''): boolean =>
  cell === '' || (typeof cell === 'string' && !/\p{Nd}|^\s*#/u.test(cell));

/** 1,250 and 1.250 can each be read two ways, so the other amounts decide. */
export function guessMark(cells: Iterable<Cell | undefined>) {
  const votes = { '.': 0, ',': 0 };
  const unclear: Partial<Record<DecimalMark, string>> = {};
  for (const cell of cells) {
    if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
    const [withPoint, withComma] = [amountIn(cell, '.'), amountIn(cell, ',')];
    if (withPoint === withComma) continue;
    if (withPoint === null || withComma === null) votes[withComma === null ? '.' : ','] += 1;
    else unclear[cell.includes(',') ? ',' : '.'] ??= cell.trim();
  }
  // Nobody writes money with three decimals after a comma, but a spreadsheet may after a point.
  const isUnproven = votes['.'] + votes[','] === 0 && !!unclear['.'];
  const hasCommas = isUnproven ? !unclear[','] : votes[','] > votes['.'];
  const example = unclear['.'] ?? unclear[','];
  const isMixed = votes['.'] > 0 && votes[','] > 0;
  return {
    value: (hasCommas ? ',' : '.') as DecimalMark,
    inDoubt: isUnproven || (isMixed && !!example) || (hasCommas && !!unclear[',']),
    example,
  };
}
