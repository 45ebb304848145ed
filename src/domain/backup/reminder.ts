import type { BackupMark } from '../records/device';

const MANY_GAMES = 20;
const MANY_WEEKS_MS = 4 * 7 * 24 * 60 * 60 * 1000;

/** How many games a reminder should name, or 0 while none is due. */
export function gamesToRemindOf(last: Omit<BackupMark, 'id'>, settledGames: number, now: number) {
  const unsaved = Math.max(0, settledGames - last.settledGames);
  return unsaved >= MANY_GAMES || now - last.at >= MANY_WEEKS_MS ? unsaved : 0;
}
