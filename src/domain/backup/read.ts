import * as v from 'valibot';

import { countsOf, emptyBook, type Book, type Counts } from '../records/collections';
import { TimeSchema, wholeNumber } from '../records/fields';
import type { RawPart } from '../records/parts';
import { accept, refuse, type Result } from '../result';
import { collectionsIn, FORMAT, isDropped, upgraded, upgradeFor } from '../upgrade/upgrade';
import { checkBook, checkedParts } from './checkBook';
import type { Contents } from './contents';
import { fieldOf } from './fault';
import {
  APP,
  MAX_BYTES,
  partOf,
  quietly,
  RefusedError,
  type BackupRefusal,
  type Progress,
  type Stream,
} from './format';
import { contentOf, readByLine, readWhole, type Json } from './json';
import { fromPages, PageSchema, type Page } from './pages';
import { regroup } from './regroup';

const OursSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const HeadSchema = v.object({
  format: wholeNumber(1, FORMAT),
  createdAt: TimeSchema,
  counts: v.record(v.string(), v.number()),
  pages: v.custom(Array.isArray),
});
type Head = Omit<v.InferOutput<typeof HeadSchema>, 'pages'>;

function parseLayout<S extends v.GenericSchema>(schema: S, value: unknown, ...path: unknown[]) {
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const field = [...path, fieldOf(parsed.issues[0]) || []].flat().join('.');
  throw new RefusedError({ code: 'badLayout', field });
}

function headOf({ head }: Json): Head {
  if (!v.is(OursSchema, head)) throw new RefusedError({ code: 'notABackup' });
  if (typeof head.format === 'number' && head.format > FORMAT) {
    throw new RefusedError({ code: 'newerFormat' });
  }
  const { format, createdAt, counts } = parseLayout(HeadSchema, head);
  return { format, createdAt, counts };
}

function withoutDropped(page: Page, format: number): Page {
  const drops = page.fields.map((field) => isDropped(format, page.table, field));
  if (!drops.includes(true)) return page;
  const kept = <T>(values: T[]) => values.filter((_, at) => !drops[at]);
  return { ...page, fields: kept(page.fields), rows: page.rows.map(kept) };
}

async function* pagesOf(json: Json, progress: Progress) {
  const { format, counts } = headOf(json);
  const found = countsOf(emptyBook());
  let place = 0;
  for await (const value of json.pages(progress)) {
    const page = parseLayout(PageSchema, value, 'pages', place++);
    found[page.table] += page.rows.length;
    yield withoutDropped(page, format);
  }
  const collection = collectionsIn(format).find((name) => found[name] !== counts[name]);
  if (collection) throw new RefusedError({ code: 'countDiffers', collection });
}

/** The parts as the file numbers them. */
async function* partsAsWritten(json: Json, progress: Progress) {
  const pages: Page[] = [];
  let place = 0;
  for await (const page of pagesOf(json, progress)) {
    if (page.part === place + 1) {
      yield fromPages(pages.splice(0));
      place += 1;
    }
    if (page.part !== place) throw new RefusedError({ code: 'badLayout', field: 'part' });
    pages.push(page);
  }
  yield fromPages(pages);
}

/** A file's book in today's format, yet to be checked. */
interface Opened {
  createdAt: number;
  parts: Stream<RawPart>;
}

async function open(head: Head, parts: Stream<RawPart>, progress: Progress): Promise<Opened> {
  const upgrade = await upgradeFor(head.format, parts, progress);
  return { createdAt: head.createdAt, parts: (reading) => upgraded(parts(reading), upgrade) };
}

const openAsWritten = (json: Json, progress: Progress) =>
  open(headOf(json), (reading) => partsAsWritten(json, reading), progress);

const openRegrouped = async (json: Json, progress: Progress) =>
  open(headOf(json), await regroup(pagesOf(json, progress), headOf(json).format), progress);

/** No other way of reading the file could end differently. */
const FINAL: BackupRefusal['code'][] = ['tooLarge', 'zipDamaged', 'newerFormat'];

function unlessFinal(error: unknown): null {
  if (error instanceof RefusedError && !FINAL.includes(error.refusal.code)) return null;
  throw error;
}

/** A file that has passed every check. Its parts are read from it again when they are needed. */
export interface Checked {
  createdAt: number;
  contents: Contents;
  parts: Stream<Book>;
}

const check = async ({ createdAt, parts }: Opened, progress: Progress): Promise<Checked> => ({
  createdAt,
  contents: await checkBook(parts(progress)),
  parts: (reading) => checkedParts(parts(reading)),
});

/**
 * Tries the ways of reading from the lightest to the most tolerant. A light one can refuse a good
 * file for its layout or its order, but cannot accept a bad one.
 */
async function checkAnyLayout(file: Uint8Array, progress: Progress): Promise<Checked> {
  const [opening, sorting] = [partOf(progress, 0, 0), partOf(progress, 0, 0.4)];
  const content = await contentOf(file, MAX_BYTES, opening);
  const lines = await readByLine(content, opening).catch(unlessFinal);
  const asWritten = async (json: Json) => check(await openAsWritten(json, opening), progress);
  const checked = lines && (await asWritten(lines).catch(unlessFinal));
  if (checked) return checked;

  const regrouped =
    (lines && (await openRegrouped(lines, sorting).catch(unlessFinal))) ??
    (await openRegrouped(await readWhole(content, opening), sorting));
  return check(regrouped, partOf(progress, 0.4, 1));
}

/** Checks a zipped or bare backup of any known format: every record, and then the whole. */
export async function checkFile(
  file: Uint8Array,
  progress: Progress,
): Promise<Result<Checked, BackupRefusal>> {
  if (file.length > MAX_BYTES) return refuse({ code: 'tooLarge' });
  try {
    return accept(await checkAnyLayout(file, progress));
  } catch (error) {
    if (error instanceof RefusedError) return refuse(error.refusal);
    throw error;
  }
}

const readOwn = async (file: Uint8Array) =>
  readByLine(await contentOf(file, Infinity, quietly), quietly);

/** Upgrades a file that `writeFile` has just made, whatever its size and whatever its audit found. */
export const upgradeOwnFile = async (file: Uint8Array, progress: Progress) =>
  (await openAsWritten(await readOwn(file), progress)).parts;

/** What the first line of one of the app's own files says that it holds. */
export async function readCounts(file: Uint8Array): Promise<Counts | null> {
  try {
    return { ...countsOf(emptyBook()), ...headOf(await readOwn(file)).counts };
  } catch {
    return null;
  }
}
