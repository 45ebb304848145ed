import { paymentFrom } from '../domain/ledger/payment';
import type { Payment } from '../domain/records/ledger';
import { editing, recording } from './ledgerRecords';

const form = {
  kind: 'payment',
  from: paymentFrom,
  // One that is no longer paid now cannot go on sharing its game's place.
  losesPlace: (edited: Payment, old: Payment) => edited.gameId !== old.gameId,
} as const;

export const recordPayment = recording(form);
export const editPayment = editing(form);
