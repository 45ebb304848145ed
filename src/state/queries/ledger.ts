import { useState } from 'react';

import type { OnProgress } from '../../actions/exportGames';
import { ledgerCsv } from '../../actions/exportLedger';
import type { Db } from '../../db/database';
import { readAccounts, readDatedAccounts } from '../../db/queries/ledger';
import {
  countOpenEntries,
  readSource,
  readStatement,
  readWelfareLines,
  readWelfareMonths,
  readWinnings,
} from '../../db/queries/statement';
import { readFund } from '../../db/queries/welfare';
import { cashInHand } from '../../domain/ledger/account';
import type { Voice } from '../../text/voice';
import { shareFile } from '../../platform/sharing';
import { useActionContext } from '../session/book';
import { defineRead, useRead } from './useRead';

const FIRST_PAGE = 30;
/** A shared statement has every open entry, and at least this many. */
const FEWEST_SHARED = 15;

/** Doubling keeps the work of scrolling through a whole list in proportion to its length. */
export function usePaging(first = FIRST_PAGE) {
  const [limit, setLimit] = useState(first);
  return { limit, loadMore: (loaded = 0) => loaded >= limit && setLimit(limit * 2) };
}

async function readPosition(db: Db) {
  const [fund, accounts] = await Promise.all([readFund(db), readAccounts(db)]);
  return { fund, accounts, cash: cashInHand(fund, accounts) };
}

const position = defineRead({
  run: (db) => db.snapshot(() => readPosition(db)),
});

const ledger = defineRead({
  keepPrevious: true,
  run: (db, playerId: string | null, limit: number) =>
    db.snapshot(async () => {
      const [accounts, lines] = await Promise.all([
        readDatedAccounts(db, playerId),
        readStatement(db, playerId, limit),
      ]);
      return { accounts, lines };
    }),
});

const welfare = defineRead({
  keepPrevious: true,
  run: (db, limit: number) =>
    db.snapshot(async () => {
      const [figures, lines] = await Promise.all([readPosition(db), readWelfareLines(db, limit)]);
      return { ...figures, lines };
    }),
});

const source = defineRead({ run: readSource, keepPrevious: true });
const winnings = defineRead({ run: readWinnings });
const welfareMonths = defineRead({ run: readWelfareMonths });

/** The fund, every account, and the cash in hand that they imply. */
export const usePosition = () => useRead(position);
/** One player's account and a page of their entries or, with null, everyone's. */
export const useLedger = (playerId: string | null, limit: number) =>
  useRead(ledger, playerId, limit);
export const useWelfare = (limit: number) => useRead(welfare, limit);
export const useWelfareMonths = () => useRead(welfareMonths);
export const useWinnings = (playerId: string) => useRead(winnings, playerId);
export const useSource = (kind: 'payment' | 'adjustment', id: string, limit: number) =>
  useRead(source, kind, id, limit);

/** Reads that run only when something is shared. Each gives the earliest line first. */
export function useLedgerExport() {
  const { db } = useActionContext();
  return {
    async shareLedgerCsv(playerId: string | null, nameOf: Voice['nameOf'], onProgress: OnProgress) {
      const name = playerId === null ? 'rummy-ledger.csv' : 'rummy-statement.csv';
      const data = await ledgerCsv(db, playerId, nameOf, onProgress);
      await shareFile({ name, mimeType: 'text/csv', data });
    },
    async recentStatement(playerId: string) {
      const limit = Math.max(FEWEST_SHARED, await countOpenEntries(db, playerId));
      return (await readStatement(db, playerId, limit)).reverse();
    },
    welfare: async () => (await readWelfareLines(db)).reverse(),
  };
}
