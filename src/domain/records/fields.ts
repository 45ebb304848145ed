import * as v from 'valibot';

import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';

export const wholeNumber = (min: number, max: number = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));

/** Ids are also keys of plain objects, so none may name a member that every object has. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[\w.-]{1,80}$/),
  v.check((id) => !(id in Object.prototype) && id !== 'prototype', 'This id is reserved'),
);

/** Milliseconds since 1970, up to the end of the year 9999. */
export const TimeSchema = wholeNumber(0, 253_402_300_799_999);

const characters = (text: string) => [...text].length;

/** SQLite ends text at a NUL, and stores something else for half of a surrogate pair. */
export const TextSchema = v.pipe(
  v.string(),
  v.check((text) => !/[\0\ud800-\udfff]/u.test(text), 'This text holds a broken character'),
);

export const NameSchema = v.pipe(
  TextSchema,
  v.check((name) => name.trim() === name && name !== '', 'A name must be trimmed and not empty'),
  v.check((name) => characters(name) <= LIMITS.nameLength, 'This name is too long'),
);

export const NoteSchema = v.pipe(
  TextSchema,
  v.check((note) => characters(note) <= LIMITS.noteLength, 'This note is too long'),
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
