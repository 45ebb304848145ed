import * as v from 'valibot';

import { LIMITS } from '../limits';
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

/** Two names are the same name when their keys are equal. */
export const nameKey = (name: string): string =>
  tidy(name.replace(JOINERS, '')).normalize('NFKC').toLowerCase();

export const matchesSearch = (name: string, search: string): boolean =>
  nameKey(name).includes(nameKey(search));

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

export function parseCurrency(typed: string): Result<string> {
  const symbol = tidy(typed);
  return v.is(CurrencySchema, symbol) ? accept(symbol) : refuse({ code: 'currencyUnreadable' });
}
