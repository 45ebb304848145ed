import * as v from 'valibot';

import { wholeNumber } from '../records/fields';
import type { Book, BookCollection } from '../records/collections';
import type { BackupRefusal } from './format';

type Issue = v.BaseIssue<unknown>;

/** A field and a message can both quote the file, so both are cut short. */
const LONGEST = 120;

export const fieldOf = (issue: Issue): string => (v.getDotPath(issue) ?? '').slice(0, LONGEST);

function messageOf({ message, kind, input, received }: Issue): string {
  // Valibot's own messages, which are for programmers, all begin this way.
  if (!message.startsWith('Invalid ')) return message;
  if (input === undefined || input === null) return 'It is missing';
  return kind === 'schema' ? `It cannot be ${received}` : 'Its size or form is not allowed';
}

/** Places a fault by its game and player, as far as the books read so far know them. */
export function badRecord(
  book: Book,
  collection: BookCollection,
  { gameId, index }: Record<string, unknown>,
  issue: Issue,
): BackupRefusal {
  const game = book.games.find(({ id }) => id === gameId);
  const named = (key: string) => book.players.find(({ id }) => id === key)?.name ?? key;
  return {
    code: 'badRecord',
    collection,
    place: game && v.is(wholeNumber(0), index) ? index : book[collection].length,
    playedAt: game?.startedAt,
    field: fieldOf(issue).split('.').map(named).join(' › '),
    message: messageOf(issue).slice(0, LONGEST),
  };
}
