const KEY = 'rummy-ledger-simulated-store';

export const readPaidUntil = (): number => Number(localStorage.getItem(KEY)) || 0;

export const writePaidUntil = (time: number): void => localStorage.setItem(KEY, String(time));
