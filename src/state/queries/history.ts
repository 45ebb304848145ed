import { useCallback, useEffect, useRef, useState } from 'react';

import { gamesCsv, playedGames, type OnProgress } from '../../actions/exportGames';
import type { Db } from '../../db/database';
import {
  readHistory,
  readHistoryIds,
  readNight,
  type GameFilter,
  type HistoryEntry,
} from '../../db/queries/history';
import { readBlockers } from '../../db/queries/against';
import { createQueue } from '../../db/queue';
import { findWhere } from '../../db/read';
import { isUnfinished } from '../../domain/game/revise';
import type { Change } from '../../domain/records/changes';
import type { Voice } from '../../text/voice';
import { shareFile } from '../../platform/sharing';
import { useActionContext } from '../session/book';
import { defineRead, useRead } from './useRead';

export type { GameFilter, HistoryEntry };

const PAGE = 30;

const changesHistory = (change: Change) =>
  change.collection === 'games' && (change.op === 'remove' || !isUnfinished(change.record));

type Listing = { entries: HistoryEntry[] } | { error: unknown };

/** A list that grows a page at a time. After a change it is read again, to the length that it had. */
function followHistory(db: Db, filter: GameFilter, show: (listing: Listing) => void) {
  const inTurn = createQueue();
  let entries: HistoryEntry[] = [];
  let hasMore = false;
  let isFollowing = true;

  const read = (keeps: boolean) =>
    inTurn(async () => {
      const [kept, count] = keeps ? [entries, PAGE] : [[], Math.max(PAGE, entries.length)];
      const more = await readHistory(db, filter, count, kept);
      entries = [...kept, ...more];
      hasMore = more.length === count;
      return { entries };
    })
      .catch((error: unknown) => ({ error }))
      .then((listing) => isFollowing && show(listing));

  void read(false);
  const stopCommits = db.onCommit((changes) => {
    if (changes === 'everything' || changes.some(changesHistory)) void read(false);
  });
  return {
    loadMore() {
      if (hasMore) void read(true);
      hasMore = false;
    },
    stop() {
      isFollowing = false;
      stopCommits();
    },
  };
}

/** The matching games, the latest first. The last filter's stay until a new one's arrive. */
export function useHistory(filter: GameFilter) {
  const { db } = useActionContext();
  const key = JSON.stringify(filter);
  const [listing, setListing] = useState<Listing>();
  const following = useRef<ReturnType<typeof followHistory>>(null);
  useEffect(() => {
    following.current = followHistory(db, JSON.parse(key) as GameFilter, setListing);
    return following.current.stop;
  }, [db, key]);
  const loadMore = useCallback(() => following.current?.loadMore(), []);

  if (listing && 'error' in listing) throw listing.error;
  return { entries: listing?.entries, loadMore };
}

const night = defineRead({ collections: ['games'], run: readNight });
const blockers = defineRead({ collections: ['payments', 'adjustments'], run: readBlockers });
const settlement = defineRead({
  collections: ['settlements'],
  run: async (db, gameId: string) => (await findWhere(db, 'settlements', { gameId }))[0],
});

export const useNight = (gameId: string) => useRead(night, gameId);
export const useBlockers = (gameId: string) => useRead(blockers, gameId);
export const useSettlement = (gameId: string) => useRead(settlement, gameId);

/** Reads that run only when something is shared. The games come in the order of play. */
export function useGamesExport() {
  const { db } = useActionContext();
  return {
    idsOf: (filter: GameFilter) => readHistoryIds(db, filter),
    played: (ids: string[], onProgress: OnProgress) => playedGames(db, ids, onProgress),
    async shareCsv(name: string, ids: string[], voice: Voice, onProgress?: OnProgress) {
      const data = await gamesCsv(db, ids, voice, onProgress);
      await shareFile({ name: `${name}.csv`, mimeType: 'text/csv', data });
    },
  };
}
