import type { Collection } from '../domain/records/collections';
import { COLLECTIONS } from './columns';
import type { Db } from './database';
import { SOURCES_OF_TOTALS } from './totals';

/** SQL cannot read a collection without naming it, or a total that is kept from it. */
function collectionsIn(query: string): Collection[] {
  const words = query.split(/\W+/).flatMap((word) => SOURCES_OF_TOTALS.get(word) ?? word);
  return COLLECTIONS.filter((collection) => words.includes(collection));
}

/** A view of the database that adds to `touched` every collection that is read through it. */
export function watchReads(db: Db, touched: Set<Collection>): Db {
  const view = Object.create(db) as Db;
  view.onRead = (query) => collectionsIn(query).forEach((collection) => touched.add(collection));
  return view;
}
