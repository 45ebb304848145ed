import * as v from 'valibot';

import { LIMITS } from '../limits';
import { isPlainSymbol } from '../money/currency';
import { UpiIdSchema } from '../records/fields';
import { CurrencySchema } from '../records/settings';
import { accept, refuse, type Result } from '../result';

/** Control codes, direction marks and zero-width spaces. Joiners stay: Indian scripts need them. */
const UNPRINTED =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const JOINERS = /[\u200c\u200d\ufe0f]/g;
/** Half of a surrogate pair, as a cut-off emoji leaves. SQLite would store something else. */
const BROKEN_PAIR = /[\ud800-\udfff]/gu;

const tidy = (typed: string) =>
  typed
    .replace(UNPRINTED, '')
    .replace(BROKEN_PAIR, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** For text from a file, which nobody can be asked to shorten. */
export const cutTo = (text: string, characters: number): string =>
  [...tidy(text)].slice(0, characters).join('').trim();

/** Two names are the same name when their keys are equal. */
export const nameKey = (name: string): string =>
  tidy(name.replace(JOINERS, '')).normalize('NFKC').toLowerCase();

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
/** Letters whose mark Unicode does not take apart, and what a keyboard makes of " and -. */
const PLAIN: Record<string, string> = {
  ...{ ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' },
  ...{ '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
};

/** As a plain keyboard would type it. The vowel signs of Indian scripts are not accents, and stay. */
export const searchKey = (text: string): string =>
  nameKey(text.replace(/[‘’ʼ`´]/g, "'"))
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(/[^ -~]/g, (character) => PLAIN[character] ?? character);

export function matchesSearch(text: string, search: string): boolean {
  const [key, sought] = [searchKey(text), searchKey(search)];
  return key.includes(sought) || key.replaceAll("'", '').includes(sought);
}

const BULLET = /^(?:\d+[.)]|[-*•]) /;

/** The different names in a list that was typed with commas, or pasted from a chat. */
export function splitNames(typed: string): string[] {
  const names = new Map<string, string>();
  for (const part of typed.split(/[,，،\r\n\u2028]/)) {
    const name = tidy(part).replace(BULLET, '');
    const key = nameKey(name);
    if (key !== '' && !names.has(key)) names.set(key, name);
  }
  return [...names.values()];
}

export function parseName(typed: string): Result<string> {
  const name = tidy(typed);
  if (nameKey(name) === '') return refuse({ code: 'nameBlank' });
  if ([...name].length > LIMITS.nameLength) return refuse({ code: 'nameTooLong' });
  return accept(name);
}

/** A blank means no name. */
export const parseGameName = (typed: string): Result<string | null> =>
  nameKey(typed) === '' ? accept(null) : parseName(typed);

export function parseNote(typed: string): Result<string> {
  const note = tidy(typed);
  return [...note].length > LIMITS.noteLength ? refuse({ code: 'noteTooLong' }) : accept(note);
}

export function parseReason(typed: string): Result<string> {
  const note = parseNote(typed);
  return note.ok && note.value === '' ? refuse({ code: 'reasonBlank' }) : note;
}

/** A blank means no UPI id. */
export function parseUpiId(typed: string): Result<string | null> {
  const id = tidy(typed);
  if (id === '') return accept(null);
  return v.is(UpiIdSchema, id) ? accept(id) : refuse({ code: 'upiIdUnreadable' });
}

/** A blank means no "pay to" line. */
export function parsePayTo(typed: string): Result<string | null> {
  const line = parseNote(typed);
  return line.ok ? accept(line.value || null) : line;
}

/** Stricter than the schema, which must go on opening a book that holds ".". */
export function parseCurrency(typed: string): Result<string> {
  const symbol = tidy(typed);
  return v.is(CurrencySchema, symbol) && isPlainSymbol(symbol)
    ? accept(symbol)
    : refuse({ code: 'currencyUnreadable' });
}
