import type { OnProgress } from '../../actions/exportGames';
import { ledgerCsv } from '../../actions/exportLedger';
import {
  linesOf,
  readFigures,
  readItemised,
  readRecentDays,
  type Itemising,
  type StatementRequest,
} from '../../db/queries/periodStatement';
import { readStatement, readWelfareLines } from '../../db/queries/statement';
import type { Day } from '../../domain/days';
import type { StatementLine, WelfareLine } from '../../domain/ledger/statement';
import type { Subject } from '../../domain/statement/figures';
import type { Voice } from '../../text/voice';
import { useActionContext } from '../session/book';
import { defineRead, usePages, useRead } from './useRead';

export type { StatementRequest };

export type AnyLine = StatementLine | WelfareLine;

const figures = defineRead({
  run: (db, request: StatementRequest) => db.snapshot(() => readFigures(db, request)),
  keepPrevious: true,
});

const lines = defineRead({
  async run(
    db,
    request: StatementRequest,
    count: number,
    shown?: readonly AnyLine[],
  ): Promise<AnyLine[]> {
    const [{ subject }, days] = [request, linesOf(request)];
    if (subject.of === 'player')
      return readStatement(db, subject.playerId, count, shown as StatementLine[], days);
    return subject.of === 'fund' ? readWelfareLines(db, count, shown as WelfareLine[], days) : [];
  },
  keepPrevious: true,
});

/** The last statement stays until the next arrives, so take its subject and days from it. */
export const useFigures = (request: StatementRequest) => useRead(figures, request);
/** A player's or the fund's entries of the period, the latest first. The whole book lists none. */
export const useLines = (request: StatementRequest) => usePages(lines, request);

/** Reads that run only when something is shared. */
export function useStatementExport() {
  const { db } = useActionContext();
  const itemised = (request: StatementRequest, options?: Itemising) =>
    db.snapshot(() => readItemised(db, request, options));
  return {
    itemised,
    figures: (request: StatementRequest) => figures.run(db, request),
    recent: async (subject: Subject, today: Day) =>
      itemised({ subject, today, days: await readRecentDays(db, subject, today) }),
    entriesCsv: (request: StatementRequest, nameOf: Voice['nameOf'], onProgress: OnProgress) =>
      ledgerCsv(db, request, nameOf, onProgress),
  };
}
