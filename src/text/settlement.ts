import { POINTS_METHODS } from './rules';
import type { Settlement } from '../domain/records/game';

export const SETTLEMENT_METHOD_NAMES: Record<Settlement['method'], string> = {
  winner: 'One winner',
  equal: 'Split equally',
  drops: 'Split by drops',
  manual: 'Split as agreed',
  perRound: POINTS_METHODS.perRound.name,
  lowestTotal: POINTS_METHODS.lowestTotal.name,
};
