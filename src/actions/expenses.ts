import { expenseFrom } from '../domain/ledger/expense';
import { editing, recording } from './ledgerRecords';

const form = { kind: 'expense', from: expenseFrom } as const;

export const recordExpense = recording(form);
export const editExpense = editing(form);
