import { paymentFrom } from '../domain/ledger/payment';
import { editing, recording } from './ledgerRecords';

const form = { kind: 'payment', from: paymentFrom } as const;

export const recordPayment = recording(form);
export const editPayment = editing(form);
