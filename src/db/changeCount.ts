import { BOOK_COLLECTIONS } from '../domain/records/collections';

/** A draft is written at every key, and counts once, as its round. */
export const COUNTED_COLLECTIONS: readonly string[] = BOOK_COLLECTIONS.filter(
  (collection) => collection !== 'drafts',
);

const COUNT_CHANGE = `;
  insert into backupMarks (id, _status, _changed, changes, savedChanges, hasOwnWork)
  values ('backup', 'created', '', 1, 0, 1)
  on conflict (id) do update set changes = changes + 1, hasOwnWork = 1`;

/** Ends the script of a batch, so that no action can forget it and it costs no trip to SQLite. */
export const countChange = (collections: readonly string[]): string =>
  collections.some((collection) => COUNTED_COLLECTIONS.includes(collection)) ? COUNT_CHANGE : '';
