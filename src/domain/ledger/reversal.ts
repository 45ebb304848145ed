import { sumPaise, type Paise } from '../money/paise';
import type { LedgerEntry, WelfareEntry } from '../records/ledger';
import { remove, type Change } from '../records/changes';
import { accept, refuse, type Result } from '../result';
import { checkFund } from './bounds';

interface Posted {
  ledger: readonly LedgerEntry[];
  welfare: readonly WelfareEntry[];
}

/** Takes entries out of the books along with their source, unless the fund would go below zero. */
export function reverse(source: Change[], posted: Posted, fund: Paise): Result<Change[]> {
  const refusal = checkFund(fund, -sumPaise(posted.welfare.map((entry) => entry.amount)));
  if (refusal) return refuse(refusal);
  return accept([
    ...source,
    ...posted.ledger.map((entry) => remove('ledgerEntries', entry.id)),
    ...posted.welfare.map((entry) => remove('welfareEntries', entry.id)),
  ]);
}
