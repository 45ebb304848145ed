import { fundMovementFrom } from '../domain/ledger/welfare';
import { editing, recording } from './ledgerRecords';

const form = { kind: 'fundMovement', from: fundMovementFrom } as const;

/** A deposit or a withdrawal. */
export const moveFund = recording(form);
export const editFundMovement = editing(form);
