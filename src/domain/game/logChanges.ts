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

function applyTo<T extends 'rounds' | 'seatEvents'>(
  collection: T,
  gameId: string,
  records: readonly RecordOf<T>[],
  changes: readonly Change[],
): RecordOf<T>[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const change of changes.filter((candidate) => candidate.collection === collection)) {
    if (change.op === 'remove') byId.delete(change.id);
    else if ('gameId' in change.record && change.record.gameId === gameId) {
      byId.set(change.record.id, change.record as RecordOf<T>);
    }
  }
  return [...byId.values()];
}

/** The log once a batch has been committed: itself if untouched, undefined if deleted. */
export function logAfter(log: GameLog, changes: readonly Change[]): GameLog | undefined {
  const { id } = log.game;
  // Whatever changes a game's play also stamps the game.
  const change = changes.find(
    (c) => c.collection === 'games' && (c.op === 'remove' ? c.id : c.record.id) === id,
  );
  if (change?.collection !== 'games') return log;
  if (change.op === 'remove') return undefined;
  return {
    game: change.record,
    rounds: applyTo('rounds', id, log.rounds, changes),
    seatEvents: applyTo('seatEvents', id, log.seatEvents, changes),
  };
}
