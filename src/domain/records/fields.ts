import * as v from 'valibot';

import { isDay, type Day } from '../days';
import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';
import { failsWith } from './fieldFault';

// A large backup holds millions of numbers and ids, so each is one check and not a pipe of four.

export const wholeNumber = (min: number, max?: number) =>
  v.custom<number>(
    (value) =>
      Number.isSafeInteger(value) && Number(value) >= min && Number(value) <= (max ?? Infinity),
    failsWith({ code: 'notWholeNumber', min, max }),
  );

/** Ids are also keys of plain objects, so none may name a member that every object has. */
const RESERVED_IDS = [...Object.getOwnPropertyNames(Object.prototype), 'prototype'];
const ID = new RegExp(`^(?!(?:${RESERVED_IDS.join('|')})$)[\\w.-]{1,80}$`);

export const isId = (id: unknown): id is string => typeof id === 'string' && ID.test(id);

export const IdSchema = v.custom<string>(isId, failsWith({ code: 'badId' }));

/** Milliseconds since 1970, up to the end of the year 9999. */
export const TimeSchema = wholeNumber(0, 253_402_300_799_999);

export const DaySchema = v.custom<Day>(isDay, failsWith({ code: 'badForm' }));

const fitsIn = (characters: number) => (text: string) =>
  text.length <= characters || [...text].length <= characters;

/** SQLite ends text at a NUL, and stores something else for half of a surrogate pair. */
export const TextSchema = v.pipe(
  v.string(),
  v.check((text) => !/[\0\ud800-\udfff]/u.test(text), failsWith({ code: 'brokenCharacter' })),
);

export const NameSchema = v.pipe(
  TextSchema,
  v.check((name) => name.trim() === name && name !== '', failsWith({ code: 'nameUntidy' })),
  v.check(fitsIn(LIMITS.nameLength), failsWith({ code: 'nameTooLong' })),
);

export const NoteSchema = v.pipe(
  TextSchema,
  v.check(fitsIn(LIMITS.noteLength), failsWith({ code: 'noteTooLong' })),
);

export const UpiIdSchema = v.pipe(v.string(), v.regex(/^[\w.-]{2,64}@[a-z][a-z\d.-]{1,34}$/i));

/** Any language's code, so that adding one changes no format. */
export const LanguageSchema = v.pipe(v.string(), v.regex(/^[a-z]{2,3}$/));

export const UnsignedPaiseSchema = v.pipe(
  PaiseSchema,
  v.check((amount) => amount >= 0, failsWith({ code: 'amountNegative' })),
);

export const PositivePaiseSchema = v.pipe(
  PaiseSchema,
  v.check((amount) => amount > 0, failsWith({ code: 'amountNotPositive' })),
);

export const distinctIds = (min: number, max: number) =>
  v.pipe(
    v.array(IdSchema),
    v.minLength(min),
    v.maxLength(max),
    v.check((ids) => new Set(ids).size === ids.length, failsWith({ code: 'idTwice' })),
  );
