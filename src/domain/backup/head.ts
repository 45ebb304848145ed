import * as v from 'valibot';

import { LIMITS } from '../limits';
import { countsOf, emptyBook } from '../records/collections';
import { CoverSchema } from '../records/device';
import { IdSchema, TimeSchema, wholeNumber } from '../records/fields';
import { FORMAT } from '../upgrade/upgrade';
import { fieldOf } from './fault';
import { APP, RefusedError, type BookHead } from './format';

/** All that a file says before its pages. */
export interface Head {
  format: number;
  createdAt: number;
  books: readonly BookHead[];
}

const OursSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const HeadSchema = v.object({
  format: wholeNumber(1, FORMAT),
  createdAt: TimeSchema,
  pages: v.custom(Array.isArray),
});

const CountedSchema = v.object({
  counts: v.pipe(
    v.record(v.string(), v.number()),
    v.transform((counts) => ({ ...countsOf(emptyBook()), ...counts })),
  ),
});

const BookSchema = v.object({
  id: IdSchema,
  ...v.pick(CoverSchema, ['name', 'isPutAway']).entries,
  ...CountedSchema.entries,
});

const BooksSchema = v.object({
  books: v.pipe(
    v.array(BookSchema),
    v.minLength(1),
    v.maxLength(LIMITS.books),
    v.check((books) => new Set(books.map(({ id }) => id)).size === books.length),
  ),
});

export function parseLayout<S extends v.GenericSchema>(
  schema: S,
  value: unknown,
  ...path: unknown[]
) {
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const field = [...path, fieldOf(parsed.issues[0]) || []].flat().join('.');
  throw new RefusedError({ code: 'badLayout', field });
}

export function parseHead(value: unknown): Head {
  if (!v.is(OursSchema, value)) throw new RefusedError({ code: 'notABackup' });
  if (typeof value.format === 'number' && value.format > FORMAT) {
    throw new RefusedError({ code: 'newerFormat' });
  }
  const { format, createdAt } = parseLayout(HeadSchema, value);
  const books =
    'books' in value
      ? parseLayout(BooksSchema, value).books.map(({ counts, ...cover }) => ({ cover, counts }))
      : [{ cover: null, ...parseLayout(CountedSchema, value) }];
  return { format, createdAt, books };
}

export function headFields({ format, createdAt, books }: Head) {
  const listed = books.map(({ cover, counts }) =>
    cover ? { id: cover.id, name: cover.name, isPutAway: cover.isPutAway, counts } : { counts },
  );
  return { app: APP, format, createdAt, ...(books[0]?.cover ? { books: listed } : listed[0]) };
}
