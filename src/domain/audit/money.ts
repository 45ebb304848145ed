import { adjustmentPostings, paymentPostings } from '../ledger/postings';
import type { Adjustment, Payment, WelfareEntry } from '../records/ledger';
import { clearingOf } from '../settlement/settle';
import { areExpected, type Lookup } from './lookup';
import type { Cause } from './problem';

function clearsItsGame(payment: Payment, gameId: string, lookup: Lookup): boolean {
  const lines = lookup.settlements(gameId)[0]?.lines ?? [];
  return lines.some((line) => areExpected([payment], [clearingOf(line)]));
}

export function checkPayment(payment: Payment, lookup: Lookup): Cause | null {
  const { id, fromId, toId, gameId } = payment;
  const cause = lookup.missing('players', [fromId, toId]);
  if (cause) return cause;
  if (fromId === toId || (gameId !== null && !clearsItsGame(payment, gameId, lookup))) {
    return { code: 'figuresDiffer' };
  }
  const posted = areExpected(lookup.ledgerFrom('payment', id), paymentPostings(payment).ledger);
  return posted ? null : { code: 'entriesDiffer' };
}

export function checkAdjustment(adjustment: Adjustment, lookup: Lookup): Cause | null {
  const { id, kind, playerId, bearerId, amount } = adjustment;
  const cause = lookup.missing('players', [playerId, bearerId]);
  if (cause) return cause;
  if (amount === 0 || bearerId === playerId || (kind === 'opening' && bearerId !== null)) {
    return { code: 'figuresDiffer' };
  }
  const { ledger, welfare } = adjustmentPostings(adjustment);
  const posted =
    areExpected(lookup.ledgerFrom('adjustment', id), ledger) &&
    areExpected(lookup.writeOffs(id), welfare);
  return posted ? null : { code: 'entriesDiffer' };
}

/** Entries that have a source are compared with it there. This finds those that have none. */
export function checkWelfareEntry(entry: WelfareEntry, lookup: Lookup, adjustmentIds: Set<string>) {
  const { kind, gameId, adjustmentId, amount } = entry;
  const isUnlinked = gameId === null && adjustmentId === null;
  const hasSource = {
    collection: gameId !== null && lookup.settlements(gameId).length > 0,
    writeOff: adjustmentId !== null && adjustmentIds.has(adjustmentId),
    deposit: isUnlinked,
    withdrawal: isUnlinked,
  }[kind];
  if (!hasSource) return { code: 'orphan' } as const;
  const wrongSign = (kind === 'deposit' && amount <= 0) || (kind === 'withdrawal' && amount >= 0);
  return wrongSign ? ({ code: 'figuresDiffer' } as const) : null;
}
