import * as v from 'valibot';

import { faultOf } from '../records/fieldFault';
import { wholeNumber } from '../records/fields';
import type { Book, BookCollection } from '../records/collections';
import type { Contents } from './contents';
import type { BackupRefusal } from './format';

type Issue = v.BaseIssue<unknown>;

/** A field's name comes from the file, and can be of any length. */
const LONGEST = 120;

export const fieldOf = (issue: Issue): string => (v.getDotPath(issue) ?? '').slice(0, LONGEST);

/** Places a fault by its game and player, as far as earlier parts and this one know them. */
export function badRecord(
  before: Contents,
  part: Book,
  collection: BookCollection,
  { gameId, index }: Record<string, unknown>,
  issue: Issue,
): BackupRefusal {
  const game = part.games.find(({ id }) => id === gameId);
  const named = (key: string) => before.accounts.get(key)?.name ?? key;
  return {
    code: 'badRecord',
    collection,
    place:
      game && v.is(wholeNumber(0), index)
        ? index
        : before.counts[collection] + part[collection].length,
    playedAt: game?.startedAt,
    field: fieldOf(issue).split('.').map(named).join(' › '),
    fault: faultOf(issue),
  };
}
