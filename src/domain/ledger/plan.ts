import { paise, type Paise } from '../money/paise';
import { create, remove, type Change } from '../records/changes';
import type { SettleUpPlan } from '../records/device';
import type { Payment, PaymentMethod } from '../records/ledger';
import type { Account } from './account';
import { totalOf } from './position';
import { planTransfers, type Transfer } from './settleUp';

export interface SettlingAccount extends Pick<Account, 'playerId' | 'balance'> {
  /** The place of their last entry in the order of recording. */
  lastSeq: number;
  /** That of their last payment, made or received. */
  lastMethod: PaymentMethod | null;
}

export type LaterPayment = Omit<Payment, 'gameId' | 'advance'> & { seq: number };

/** All that Settle up works from. */
export interface Settling {
  accounts: SettlingAccount[];
  /** The lists that have been shown, the newest first. */
  plans: SettleUpPlan[];
  /** Those recorded since the oldest plan, in that order, leaving out the paid-now ones. */
  payments: LaterPayment[];
}

export interface Planned extends Transfer {
  payments: LaterPayment[];
  left: Paise;
}

/** So many of the newest are kept though they no longer stand, since an Undo may restore one. */
const SPARE_PLANS = 12;

export const hasSameParties = (one: Transfer, other: Transfer): boolean =>
  one.fromId === other.fromId && one.toId === other.toId;

const lastSeqOf = (accounts: SettlingAccount[]) =>
  Math.max(0, ...accounts.map(({ lastSeq }) => lastSeq));

const accountsOf = ({ accounts }: Settling, playerIds: readonly string[]) =>
  accounts.filter(({ playerId }) => playerIds.includes(playerId));

const progressOf = (plan: Omit<SettleUpPlan, 'id'>, later: LaterPayment[]): Planned[] =>
  plan.transfers.map((transfer) => {
    const payments = later.filter(
      (payment) => payment.seq > plan.afterSeq && hasSameParties(payment, transfer),
    );
    return { ...transfer, payments, left: paise(transfer.amount - totalOf(payments)) };
  });

/** A plan stands while what is left of it clears these accounts exactly, and touches no other. */
function stands(plan: SettleUpPlan, accounts: SettlingAccount[], later: LaterPayment[]): boolean {
  const transfers = progressOf(plan, later);
  const uncleared = new Map<string | null, number>(accounts.map((a) => [a.playerId, a.balance]));
  for (const { fromId, toId, left } of transfers) {
    uncleared.set(fromId, (uncleared.get(fromId) ?? 0) - left);
    uncleared.set(toId, (uncleared.get(toId) ?? 0) + left);
  }
  uncleared.delete(null);
  if (transfers.some(({ left }) => left < 0) || [...uncleared.values()].some(Boolean)) return false;
  // One that is paid in full stays in view only until something else is recorded.
  const lastSeq = lastSeqOf(accounts);
  return transfers.some(({ left, payments }) => left > 0 || payments.at(-1)?.seq === lastSeq);
}

/** Of the plans that stand for these players, the newest among those made for most nearly them. */
function keptPlan(settling: Settling, playerIds: readonly string[]): SettleUpPlan | undefined {
  const accounts = accountsOf(settling, playerIds);
  const strangers = ({ playerIds: its }: SettleUpPlan) =>
    [...its, ...playerIds].filter((id) => its.includes(id) !== playerIds.includes(id)).length;
  return settling.plans
    .filter((plan) => stands(plan, accounts, settling.payments))
    .sort((a, b) => strangers(a) - strangers(b))[0];
}

function newPlan(settling: Settling, playerIds: readonly string[]): Omit<SettleUpPlan, 'id'> {
  const accounts = accountsOf(settling, playerIds);
  return {
    playerIds: accounts.map(({ playerId }) => playerId),
    afterSeq: lastSeqOf(accounts),
    transfers: planTransfers(accounts),
  };
}

/** The list for these players: one already shown if it still stands, or else a new one. */
export function planFor(settling: Settling, playerIds: readonly string[]) {
  const kept = keptPlan(settling, playerIds);
  const transfers = progressOf(kept ?? newPlan(settling, playerIds), settling.payments);
  return { transfers, isNew: !kept && transfers.length > 0 };
}

/** Stores these players' list if it is new, and drops old ones that no longer stand. */
export function keepingPlan(
  settling: Settling,
  playerIds: readonly string[],
  id: string,
): Change[] {
  if (!planFor(settling, playerIds).isNew) return [];
  const fallen = settling.plans
    .slice(SPARE_PLANS)
    .filter((plan) => !stands(plan, accountsOf(settling, plan.playerIds), settling.payments));
  return [
    create('settleUpPlans', { id, ...newPlan(settling, playerIds) }),
    ...fallen.map((plan) => remove('settleUpPlans', plan.id)),
  ];
}

/** The method that the payer last used, or the payee where the cash box pays. */
export const usualMethod = ({ accounts }: Settling, { fromId, toId }: Transfer): PaymentMethod =>
  accounts.find(({ playerId }) => playerId === (fromId ?? toId))?.lastMethod ?? 'cash';
