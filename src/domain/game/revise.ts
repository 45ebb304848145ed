import { ZERO } from '../money/paise';
import type { Game, SeatEvent } from '../records/game';
import { isPool } from '../records/rules';
import type { GameLog } from './log';
import { replay } from './replay';
import { isOver, seatOf } from './table';

/** The seat events with the scores and buy-ins that replay gives them. */
export function stampedSeatEvents(log: GameLog): SeatEvent[] {
  const { type, rules } = log.game;
  return replay(log).steps.flatMap((step) => {
    if (step.kind === 'round') return [];
    const event = step.seatEvent;
    const newScore = seatOf(step.after, event.playerId)?.total ?? 0;
    const amount = isPool(type) && event.kind !== 'leave' ? rules.buyIn : ZERO;
    const unchanged = event.newScore === newScore && event.amount === amount;
    return [unchanged ? event : { ...event, newScore, amount }];
  });
}

export const withGame = (log: GameLog, fields: Partial<Game>, now: number): GameLog => ({
  ...log,
  game: { ...log.game, ...fields, updatedAt: now },
});

/** Brings the stored figures and the state in line with play that has just changed. */
export function afterPlay(log: GameLog, now: number): GameLog {
  const over = isOver(log.game, replay(log).table);
  return withGame(
    { ...log, seatEvents: stampedSeatEvents(log) },
    over ? { state: 'ended', endedAt: now } : { state: 'active', endedAt: null },
    now,
  );
}

export const isUnfinished = ({ state }: Pick<Game, 'state'>): boolean =>
  state === 'active' || state === 'ended';

export const wrongState = ({ state }: Game) =>
  ({ ok: false, refusal: { code: 'wrongState', state } }) as const;
