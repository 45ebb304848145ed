import { ZERO } from '../money/paise';
import type { Game, SeatEvent } from '../records/game';
import type { GameLog } from './log';
import { replay } from './replay';
import { buyInOf } from './rules';
import { seatOf } from './table';
import { variantOf } from './variants';

/** The seat events with the scores and buy-ins that replay gives them. */
export function stampedSeatEvents(log: GameLog): SeatEvent[] {
  const buyIn = buyInOf(log.game) ?? ZERO;
  return replay(log).steps.flatMap((step) => {
    if (step.kind === 'round') return [];
    const event = step.seatEvent;
    const newScore = seatOf(step.after, event.playerId)?.total ?? 0;
    const amount = event.kind === 'leave' ? ZERO : buyIn;
    const unchanged = event.newScore === newScore && event.amount === amount;
    return [unchanged ? event : { ...event, newScore, amount }];
  });
}

export const withGame = (log: GameLog, fields: Partial<Game>, now: number): GameLog => ({
  ...log,
  game: { ...log.game, ...fields, updatedAt: now },
});

/** Whether it is the copy on which a settled game is being corrected. */
export const isCopy = ({ correctsId }: Pick<Game, 'correctsId'>): boolean => correctsId !== null;

/** A copy never ends by itself: it is saved or dropped. */
export const isOver = (log: GameLog): boolean =>
  !isCopy(log.game) && variantOf(log.game.type).isOver(log.game.rules, replay(log).table);

/** Brings the stored figures and the state in line with play that has just changed. */
export function afterPlay(log: GameLog, now: number): GameLog {
  return withGame(
    { ...log, seatEvents: stampedSeatEvents(log) },
    isOver(log) ? { state: 'ended', endedAt: now } : { state: 'active', endedAt: null },
    now,
  );
}

export const isUnfinished = ({ state }: Pick<Game, 'state'>): boolean =>
  state === 'active' || state === 'ended';

export const wrongState = ({ state }: Pick<Game, 'state'>) =>
  ({ ok: false, refusal: { code: 'wrongState', state } }) as const;
