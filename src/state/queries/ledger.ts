import type { Db } from '../../db/database';
import { readBooked } from '../../db/queries/booked';
import { readEntries, readExpenses, type EntryFilter } from '../../db/queries/entries';
import { readAccounts, readDatedAccounts } from '../../db/queries/ledger';
import {
  readSource,
  readStatement,
  readWelfareLines,
  readWelfareMonths,
} from '../../db/queries/statement';
import { readFund, readOpeningGap } from '../../db/queries/welfare';
import { cashInHand } from '../../domain/ledger/account';
import type { WelfareLine } from '../../domain/ledger/statement';
import type { DayRange } from '../../domain/periods';
import { defineRead, usePages, useRead } from './useRead';

export type { EntryFilter };

async function readPosition(db: Db) {
  const [fund, accounts] = await Promise.all([readFund(db), readAccounts(db)]);
  return { fund, accounts, cash: cashInHand(fund, accounts) };
}

const position = defineRead({
  run: (db) => db.snapshot(() => readPosition(db)),
});
const datedAccounts = defineRead({ run: readDatedAccounts });
const entries = defineRead({ run: readEntries, keepPrevious: true });
const expenses = defineRead({ run: readExpenses });
const statement = defineRead({ run: readStatement });
const welfareLines = defineRead({
  run: (db, _: null, count: number, shown?: readonly WelfareLine[]) =>
    readWelfareLines(db, count, shown),
});
const source = defineRead({ run: readSource, keepPrevious: true });
const booked = defineRead({
  run: async (db, id: string | null) => (id === null ? null : ((await readBooked(db, id)) ?? null)),
});
const openingGap = defineRead({ run: readOpeningGap });
const welfareMonths = defineRead({ run: readWelfareMonths });

/** The fund, every account, and the cash in hand that they imply. */
export const usePosition = () => useRead(position);
/** One player's account, or with null everyone's. Only for screens that show since when it is open. */
export const useDatedAccounts = (playerId: string | null) => useRead(datedAccounts, playerId);
/** The last filter's entries stay until a new one's arrive. */
export const useEntries = (filter: EntryFilter) => usePages(entries, filter);
export const useExpenses = (days: DayRange) => useRead(expenses, days);
export const useStatement = (playerId: string) => usePages(statement, playerId);
export const useWelfareLines = () => usePages(welfareLines, null);
export const useWelfareMonths = () => useRead(welfareMonths);
export const useSource = (id: string, limit: number) => useRead(source, id, limit);
/** The record that a form edits. Null with no id, or if it is gone. */
export const useBooked = (id: string | undefined) => useRead(booked, id ?? null);
export const useOpeningGap = () => useRead(openingGap);
