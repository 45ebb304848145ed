import type { GameLog } from '../game/log';
import * as prize from '../game/pay/prize';
import { playOf, replay } from '../game/replay';
import { seatsIn } from '../game/table';

export { investedBy as investedInPool, type Split } from '../game/pay/prize';

const purse = (log: GameLog) => prize.purseOf(playOf(log), seatsIn(replay(log).table));
export const poolPot = (log: GameLog) => purse(log).pot;
export const poolPrize = (log: GameLog) => purse(log).amount;
export const poolLeader = (log: GameLog) => prize.leaderOf(purse(log));
export const dropsWorking = (log: GameLog) => prize.dropsWorking(purse(log));
