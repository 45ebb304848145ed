import type { Progress, Stream } from '../backup/format';
import { BOOK_COLLECTIONS, type BookCollection } from '../records/collections';
import { OWNER_FIELDS, type RawPart } from '../records/parts';
import { STEPS, type UpgradePart } from './steps';

export const FORMAT = STEPS.length + 1;

const stepsAfter = (format: number) => STEPS.filter((step) => step.format > format);

export const formatOfSchema = (schema: number): number =>
  FORMAT - STEPS.filter((step) => step.schema > schema).length;

export const collectionsIn = (format: number): BookCollection[] =>
  BOOK_COLLECTIONS.filter((name) => !stepsAfter(format).some(({ adds }) => adds.includes(name)));

export const isDropped = (format: number, collection: BookCollection, field: string): boolean =>
  stepsAfter(format).some(({ drops }) => drops[collection]?.includes(field));

export const ownerFieldsIn = (format: number, collection: BookCollection): string[] =>
  stepsAfter(format)
    .map(({ ownersBefore }) => ownersBefore[collection])
    .find(Boolean) ?? OWNER_FIELDS[collection];

export async function* upgraded(parts: AsyncIterable<RawPart>, upgrade: UpgradePart) {
  let place = 0;
  for await (const part of parts) yield upgrade(part, place++);
}

/** Joins the steps that lead from a book's format to today's. */
export async function upgradeFor(
  format: number,
  parts: Stream<RawPart>,
  progress: Progress,
): Promise<UpgradePart> {
  let upgrade: UpgradePart = (part) => part;
  for (const { prepare } of stepsAfter(format)) {
    const earlier = upgrade;
    // The screen gets its turns, but the bar waits, since few steps read the book through.
    const next = await prepare?.(() =>
      upgraded(
        parts(() => progress(0)),
        earlier,
      ),
    );
    if (next) upgrade = (part, place) => next(earlier(part, place), place);
  }
  return upgrade;
}
