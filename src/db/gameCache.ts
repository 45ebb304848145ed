import type { GameLog } from '../domain/game/log';
import { changedId, type Change } from '../domain/records/changes';
import type { Draft } from '../domain/records/game';

export interface CachedGame {
  log: GameLog;
  draft: Draft | undefined;
}

const CAPACITY = 4;

/** What a log that comes from here stands in for, since no query runs that could be watched. */
export const LOG_COLLECTIONS = Object.values({
  game: 'games',
  rounds: 'rounds',
  seatEvents: 'seatEvents',
} satisfies Record<keyof GameLog, Change['collection']>).join();

function withRecord<R extends { id: string }>(
  list: readonly R[],
  id: string,
  record: R | undefined,
  place: (record: R) => number,
): readonly R[] {
  const others = list.filter((other) => other.id !== id);
  if (record) return [...others, record].sort((a, b) => place(a) - place(b));
  return others.length < list.length ? others : list;
}

function afterChange(cached: CachedGame, change: Change): CachedGame | undefined {
  const { log } = cached;
  const id = changedId(change);
  const own = <R extends { gameId: string }>(record: R) =>
    record.gameId === log.game.id ? record : undefined;

  switch (change.collection) {
    case 'games':
      if (id !== log.game.id) return cached;
      return change.op === 'remove' || change.record.kind !== 'scored'
        ? undefined
        : { ...cached, log: { ...log, game: change.record } };
    case 'drafts':
      if (id !== log.game.id) return cached;
      return { log, draft: change.op === 'remove' ? undefined : change.record };
    case 'rounds': {
      const round = change.op === 'remove' ? undefined : own(change.record);
      const rounds = withRecord(log.rounds, id, round, ({ index }) => index);
      return rounds === log.rounds ? cached : { ...cached, log: { ...log, rounds } };
    }
    case 'seatEvents': {
      const event = change.op === 'remove' ? undefined : own(change.record);
      const seatEvents = withRecord(log.seatEvents, id, event, ({ order }) => order);
      return seatEvents === log.seatEvents ? cached : { ...cached, log: { ...log, seatEvents } };
    }
    default:
      return cached;
  }
}

/**
 * The few games read last, so that saving a round reads nothing from SQLite. It takes a change
 * only once that is durable, and whatever a change leaves alone keeps its identity.
 */
export class GameCache {
  private readonly games = new Map<string, CachedGame>();

  get(gameId: string): CachedGame | undefined {
    const cached = this.games.get(gameId);
    if (cached) this.add(cached);
    return cached;
  }

  add(cached: CachedGame): void {
    // A Map keeps the order of insertion, which puts the least recently used first.
    this.games.delete(cached.log.game.id);
    this.games.set(cached.log.game.id, cached);
    const [oldest] = this.games.keys();
    if (oldest && this.games.size > CAPACITY) this.games.delete(oldest);
  }

  apply(changes: readonly Change[]): void {
    for (const change of changes) {
      for (const [gameId, cached] of this.games) {
        const next = afterChange(cached, change);
        if (next) this.games.set(gameId, next);
        else this.games.delete(gameId);
      }
    }
  }

  clear(): void {
    this.games.clear();
  }
}
