import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Db } from '../../db/database';
import type { Change } from '../../domain/records/changes';
import type { Collection } from '../../domain/records/collections';
import { useActionContext } from '../session/book';

interface Read<Args extends unknown[], Value> {
  /** A commit to any of these makes the value stale. */
  collections: readonly Collection[];
  run: (db: Db, ...args: Args) => Promise<Value>;
  /** Shows the last value while one for new arguments loads, as a filter or a longer page wants. */
  keepPrevious?: boolean;
  /** Depends on the time, so it is read again when the app returns from the background. */
  followsClock?: boolean;
}

export const defineRead = <Args extends unknown[], Value>(read: Read<Args, Value>) => read;

const PLAY_COLLECTIONS: readonly Collection[] = ['games', 'rounds', 'seatEvents', 'drafts'];

const isOnlyPlay = (changes: readonly Change[] | 'everything') =>
  changes !== 'everything' &&
  changes.every((change) => PLAY_COLLECTIONS.includes(change.collection));

type Loaded<Value> = { db: Db; key: string } & ({ value: Value } | { error: unknown });

const readAhead = new Map<object, { db: Db; key: string; value: unknown }>();

/** Runs a read before its screen mounts, so that the screen is drawn once, with its data. */
export async function readEarly<Value>(db: Db, read: Read<[], Value>): Promise<void> {
  const forget = () => readAhead.delete(read);
  // If it fails, the screen's own read meets the same failure and reports it.
  await read.run(db).then((value) => readAhead.set(read, { db, key: '[]', value }), forget);
  const stop = db.onCommit(() => {
    forget();
    stop();
  });
}

/**
 * A query's current value, undefined until it first arrives. The arguments must survive JSON.
 * A screen under another one skips the commits of a game in play, and catches up when it is shown.
 */
export function useRead<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Value | undefined {
  const { db } = useActionContext();
  const navigation = use(NavigationContext);
  const key = JSON.stringify(args);
  const [loaded, setLoaded] = useState(readAhead.get(read) as Loaded<Value> | undefined);

  useEffect(() => {
    let latest = 0;
    let isStale = false;
    function load() {
      const request = ++latest;
      isStale = false;
      read.run(db, ...(JSON.parse(key) as Args)).then(
        (value) => request === latest && setLoaded({ db, key, value }),
        (error: unknown) => request === latest && setLoaded({ db, key, error }),
      );
    }
    const isHeld = readAhead.get(read)?.db === db;
    readAhead.delete(read);
    if (!isHeld) load();
    const stopCommits = db.onCommit((changes) => {
      if (
        changes !== 'everything' &&
        !changes.some(({ collection }) => read.collections.includes(collection))
      ) {
        return;
      }
      if (navigation?.isFocused() === false && isOnlyPlay(changes)) isStale = true;
      else load();
    });
    const stopFocus = navigation?.addListener('focus', () => isStale && load());
    const waking = read.followsClock
      ? AppState.addEventListener('change', (state) => state === 'active' && load())
      : undefined;
    return () => {
      waking?.remove();
      latest += 1;
      stopCommits();
      stopFocus?.();
    };
  }, [db, key, navigation, read]);

  if (loaded?.db !== db || (loaded.key !== key && !read.keepPrevious)) return undefined;
  if ('error' in loaded) throw loaded.error;
  return loaded.value;
}
