import { readFund } from '../db/queries/welfare';
import { findRecord } from '../db/read';
import { reverse } from '../domain/ledger/reversal';
import * as welfare from '../domain/ledger/welfare';
import { refuse } from '../domain/result';
import { ALREADY_DONE, nextStamp, transact, type Action } from './context';

/** A deposit or a withdrawal. */
export const moveFund: Action<welfare.FundMovement> = (context, input) =>
  transact(context, async () => {
    const { db } = context;
    if (await findRecord(db, 'welfareEntries', input.id)) return ALREADY_DONE;
    return welfare.moveFund(input, await readFund(db), await nextStamp(context));
  });

export const removeWelfareEntry: Action<{ entryId: string }> = (context, { entryId }) =>
  transact(context, async () => {
    const entry = await findRecord(context.db, 'welfareEntries', entryId);
    if (!entry) return ALREADY_DONE;
    if (!welfare.isManual(entry)) return refuse({ code: 'entryNotManual' });
    return reverse([], { ledger: [], welfare: [entry] }, await readFund(context.db));
  });
