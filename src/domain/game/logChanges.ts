import { create, remove, update, type Change } from '../records/changes';
import type { RecordOf } from '../records/collections';
import type { GameLog } from './log';

/** The rules never copy a record that they leave alone, so identity tells what changed. */
function diff<T extends 'games' | 'rounds' | 'seatEvents'>(
  collection: T,
  before: readonly RecordOf<T>[],
  after: readonly RecordOf<T>[],
): Change[] {
  const old = new Map(before.map((record) => [record.id, record]));
  const written = after.flatMap((record) => {
    const was = old.get(record.id);
    old.delete(record.id);
    if (was === record) return [];
    return [was ? update(collection, record) : create(collection, record)];
  });
  return [...[...old.keys()].map((id) => remove(collection, id)), ...written];
}

/** The batch that turns one stored game into another. Null is a game that does not exist. */
export const logChanges = (before: GameLog | null, after: GameLog | null): Change[] => [
  ...diff('games', before ? [before.game] : [], after ? [after.game] : []),
  ...diff('rounds', before?.rounds ?? [], after?.rounds ?? []),
  ...diff('seatEvents', before?.seatEvents ?? [], after?.seatEvents ?? []),
];
