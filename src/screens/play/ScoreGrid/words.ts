import type { ScoreKind, SeatEvent } from '../../../domain/records/game';

export const KIND_NAMES: Record<ScoreKind, string> = {
  win: 'won',
  drop: 'drop',
  middle: 'middle',
  full: 'full',
  count: '',
};

export function seatEventText({ kind, newScore }: SeatEvent, name: string): string {
  if (kind === 'leave') return `${name} left`;
  return `${name} ${kind === 'join' ? 'joined' : 're-entered'} at ${newScore}`;
}
