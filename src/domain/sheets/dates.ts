import { isDay, type Day } from '../days';
import type { Cell } from './grid';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

/** What a cell means in each order in which it is a date at all. */
export type WrittenDate = Record<DateOrder, DateParts | null>;

const LEAP_YEAR = 2000;
const twoDigits = (part: number) => String(part).padStart(2, '0');

export function dayFrom({ year, month, day }: DateParts): Day | null {
  const text = `${year ?? LEAP_YEAR}-${twoDigits(month)}-${twoDigits(day)}`;
  return isDay(text) ? text : null;
}

function partsOf(year: string | undefined, month: unknown, day: unknown): DateParts | null {
  const century = year?.length === 2 ? (year < '70' ? '20' : '19') : '';
  const parts = {
    year: year ? Number(century + year) : null,
    month: Number(month),
    day: Number(day),
  };
  return dayFrom(parts) ? parts : null;
}

const inAnyOrder = (parts: DateParts | null): WrittenDate | null =>
  parts && { dayFirst: parts, monthFirst: parts, yearFirst: parts };

const ofDate = (date: Date) =>
  inAnyOrder(partsOf(String(date.getUTCFullYear()), date.getUTCMonth() + 1, date.getUTCDate()));

/** A spreadsheet counts days from 1900. These are the years 1995 to 2064. */
const SERIALS = { from: 34_700, to: 60_000, of1970: 25_569 };
const DAY_MS = 86_400_000;

/** A date that has lost its format. It looks like an amount, so ask only where a date belongs. */
function serialDateIn(cell?: Cell): WrittenDate | null {
  const serial = typeof cell === 'object' ? NaN : Math.floor(Number(cell));
  const isSerial = serial >= SERIALS.from && serial <= SERIALS.to;
  return isSerial ? ofDate(new Date((serial - SERIALS.of1970) * DAY_MS)) : null;
}

const MONTHS = [
  /^(jan(uary)?|जन\S*|జన\S*|ஜன\S*)$/,
  /^(feb(ruary)?|फ़?र\S*|ఫిబ్\S*|பிப்\S*)$/,
  /^(mar(ch)?|मार्च|మార్చి|மார்(ச்)?)$/,
  /^(apr(il)?|अप्रैल|ఏప్రి\S*|ஏப்\S*)$/,
  /^(may|मई|మే|மே)$/,
  /^(june?|जून|జూన్|ஜூன்)$/,
  /^(july?|जुल\S*|జ[ుూ]లై|ஜூலை)$/,
  /^(aug(ust)?|अग\S*|ఆగ\S*|ஆக\S*)$/,
  /^(sep(t|tember)?|सित\S*|సెప్\S*|செப்\S*)$/,
  /^(oct(ober)?|अक्\S*|అక్టో\S*|அக்\S*)$/,
  /^(nov(ember)?|नव\S*|నవం\S*|நவ\S*)$/,
  /^(dec(ember)?|दिस\S*|డిసెం\S*|டிச\S*)$/,
];

const LONGEST_DATE = 60;
const TIME =
  /(?:t|\bat |\b)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m|z|utc|gmt|ist)?\s*(?:[-+]\d\d:?\d\d)?$/;
const WEEKDAY = /\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\b\.?/;
const FILLER = /\bof\b|[,()'’]/g;

function withMonthName(text: string): WrittenDate | null {
  const words = text.match(/\d+|[^-\d\s./]+/g) ?? [];
  const [name = '', ...others] = words.filter((word) => !/^\d/.test(word));
  const [first = '', second, ...more] = words.filter((word) => /^\d/.test(word));
  const month = MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
  if (others.length + more.length > 0) return null;
  return inAnyOrder(
    first.length > 2 ? partsOf(first, month, second) : partsOf(second, month, first),
  );
}

function inFigures(text: string): WrittenDate | null {
  const [, a = '', b, c] =
    /^(\d{1,4}) ?[-/.] ?(\d\d?) ?[-/.] ?(\d{1,4})\.?$/.exec(text) ??
    /^(\d\d?)[-/](\d\d?)$/.exec(text) ??
    /^(20\d\d)(\d\d)(\d\d)$/.exec(text) ??
    [];
  if (a.length > 2) return inAnyOrder(partsOf(a, b, c));
  const written = {
    dayFirst: partsOf(c, b, a),
    monthFirst: partsOf(c, a, b),
    yearFirst: c?.length === 2 && b?.length === 2 ? partsOf(a, b, c) : null,
  };
  return Object.values(written).some(Boolean) ? written : null;
}

export function dateIn(cell: Cell = ''): WrittenDate | null {
  // A time of day alone is a date in 1899.
  if (typeof cell === 'object') return cell.getUTCFullYear() > 1904 ? ofDate(cell) : null;
  const written = String(cell).trim().normalize('NFKC');
  if (written.length > LONGEST_DATE || !/\d/.test(written)) return null;
  const text = written
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)/, '$1 ')
    .replace(FILLER, ' ')
    .replace(/[−–‐‑]/g, '-')
    .trim();
  return /\p{L}/u.test(text) ? withMonthName(text) : inFigures(text);
}

export const dateOrSerialIn = (cell?: Cell): WrittenDate | null =>
  serialDateIn(cell) ?? dateIn(cell);
