import type { GameLog } from '../game/log';
import { payByPoints } from '../game/pay/byPoints';
import { playOf } from '../game/replay';

export const settlePoints = (log: GameLog) => payByPoints(playOf(log));
