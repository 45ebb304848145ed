import { atom, useAtomValue, type Atom } from 'jotai';

import type { Db } from '../../db/database';
import { readGameLog } from '../../db/queries/games';
import { findRecord } from '../../db/read';
import type { GameLog } from '../../domain/game/log';
import { logAfter } from '../../domain/game/logChanges';
import type { Change } from '../../domain/records/changes';
import type { Draft } from '../../domain/records/game';
import { useActionContext } from '../session/book';

interface Source<Value> {
  load: (db: Db, gameId: string) => Promise<Value | undefined>;
  after: (value: Value | null, gameId: string, changes: readonly Change[]) => Value | null;
}

type Held<Value> = { value: Value | null } | { error: unknown } | undefined;

/**
 * A hook for something of one game that every mounted screen shares. It follows each commit at
 * once, without a query, so the screen that a save returns to never shows the state before it.
 */
function followed<Value>({ load, after }: Source<Value>) {
  const atomsByDb = new WeakMap<Db, Map<string, Atom<Held<Value>>>>();

  function atomOf(db: Db, gameId: string) {
    const atoms = atomsByDb.get(db) ?? new Map<string, Atom<Held<Value>>>();
    atomsByDb.set(db, atoms);
    const known = atoms.get(gameId);
    if (known) return known;

    const heldAtom = atom<Held<Value>>(undefined);
    heldAtom.onMount = (set) => {
      let latest = 0;
      let current: Value | null | undefined;
      function hold(value: Value | null) {
        if (value !== current) set({ value });
        current = value;
      }
      function reload() {
        const request = ++latest;
        current = undefined;
        load(db, gameId).then(
          (value) => request === latest && hold(value ?? null),
          (error: unknown) => request === latest && set({ error }),
        );
      }
      reload();
      const stop = db.onCommit((changes) => {
        if (changes === 'everything' || current === undefined) reload();
        else hold(after(current, gameId, changes));
      });
      return () => {
        latest += 1;
        stop();
        atoms.delete(gameId);
      };
    };
    atoms.set(gameId, heldAtom);
    return heldAtom;
  }

  /** Undefined while it loads, and null if there is none. */
  return function useFollowed(gameId: string): Value | null | undefined {
    const held = useAtomValue(atomOf(useActionContext().db, gameId));
    if (held && 'error' in held) throw held.error;
    return held?.value;
  };
}

export const useGameLog = followed<GameLog>({
  load: readGameLog,
  after: (log, _, changes) => (log && logAfter(log, changes)) ?? null,
});

export const useDraft = followed<Draft>({
  load: (db, gameId) => findRecord(db, 'drafts', gameId),
  after(draft, gameId, changes) {
    for (const change of changes) {
      if (change.collection !== 'drafts') continue;
      if (change.op === 'remove' && change.id === gameId) return null;
      if (change.op !== 'remove' && change.record.id === gameId) return change.record;
    }
    return draft;
  },
});
