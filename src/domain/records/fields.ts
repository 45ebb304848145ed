import * as v from 'valibot';

import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';

// A large backup holds millions of numbers and ids, so each is one check and not a pipe of four.

export const wholeNumber = (min: number, max?: number) =>
  v.custom<number>(
    (value) =>
      Number.isSafeInteger(value) && Number(value) >= min && Number(value) <= (max ?? Infinity),
    `It must be a whole number from ${min}${max === undefined ? '' : ` to ${max}`}`,
  );

/** Ids are also keys of plain objects, so none may name a member that every object has. */
const RESERVED_IDS = [...Object.getOwnPropertyNames(Object.prototype), 'prototype'];
const ID = new RegExp(`^(?!(?:${RESERVED_IDS.join('|')})$)[\\w.-]{1,80}$`);

export const IdSchema = v.custom<string>(
  (id) => typeof id === 'string' && ID.test(id),
  'An id must be 1 to 80 letters, digits, dots or dashes, and not a reserved word',
);

/** Milliseconds since 1970, up to the end of the year 9999. */
export const TimeSchema = wholeNumber(0, 253_402_300_799_999);

const fitsIn = (characters: number) => (text: string) =>
  text.length <= characters || [...text].length <= characters;

/** SQLite ends text at a NUL, and stores something else for half of a surrogate pair. */
export const TextSchema = v.pipe(
  v.string(),
  v.check((text) => !/[\0\ud800-\udfff]/u.test(text), 'This text holds a broken character'),
);

export const NameSchema = v.pipe(
  TextSchema,
  v.check((name) => name.trim() === name && name !== '', 'A name must be trimmed and not empty'),
  v.check(fitsIn(LIMITS.nameLength), 'This name is too long'),
);

export const NoteSchema = v.pipe(
  TextSchema,
  v.check(fitsIn(LIMITS.noteLength), 'This note is too long'),
);

export const UpiIdSchema = v.pipe(v.string(), v.regex(/^[\w.-]{2,64}@[a-z][a-z\d.-]{1,34}$/i));

export const UnsignedPaiseSchema = v.pipe(
  PaiseSchema,
  v.check((amount) => amount >= 0, 'This amount cannot be negative'),
);

export const PositivePaiseSchema = v.pipe(
  PaiseSchema,
  v.check((amount) => amount > 0, 'This amount must be above zero'),
);

export const distinctIds = (min: number, max: number) =>
  v.pipe(
    v.array(IdSchema),
    v.minLength(min),
    v.maxLength(max),
    v.check((ids) => new Set(ids).size === ids.length, 'An id is listed twice'),
  );
