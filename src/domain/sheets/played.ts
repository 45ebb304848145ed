import * as v from 'valibot';

import { checkStarters, startersOf } from '../game/lifecycle';
import type { GameLog } from '../game/log';
import type { Split } from '../game/pay/prize';
import { forgetReplay, tryReplay } from '../game/replay';
import { stampedSeatEvents } from '../game/revise';
import { checkRules } from '../game/rules';
import { cutTo } from '../input/text';
import { LIMITS } from '../limits';
import { AnyGameSchema, RoundSchema, SeatEventSchema, type Game } from '../records/game';
import { figuresOf, winnersIn, type Figures } from '../settlement/results';

/** A settled game with its rounds. Each player's id is their place among the reading's people. */
export interface Played extends Figures {
  log: GameLog;
}

type Setup = Pick<
  Game,
  'id' | 'day' | 'type' | 'rules' | 'playerIds' | 'firstDealerId' | 'startedAt'
>;

/** It counts as entered afterwards, so that New Game never takes it for this device's last game. */
export const settledGame = ({ title, ...setup }: Setup & { title: string }): Game => ({
  ...setup,
  kind: 'scored',
  seq: 0,
  name: cutTo(title, LIMITS.nameLength) || null,
  state: 'settled',
  groupId: null,
  chosenDealer: null,
  reopened: false,
  backdated: true,
  alreadyPaid: false,
  voided: false,
  correctsId: null,
  reseated: [],
  winnerIds: [],
  endedAt: setup.startedAt,
  updatedAt: setup.startedAt,
});

const LogSchema = v.object({
  game: AnyGameSchema,
  rounds: v.pipe(v.array(RoundSchema), v.nonEmpty()),
  seatEvents: v.array(SeatEventSchema),
});

function isLegal(log: GameLog): boolean {
  const { game, rounds, seatEvents } = log;
  return (
    v.safeParse(LogSchema, log).success &&
    rounds.every(({ index }, at) => index === at) &&
    seatEvents.every(({ roundIndex }) => roundIndex <= rounds.length) &&
    !checkRules(game.type, game.rules) &&
    !checkStarters(game.rules, { ...game, playerIds: startersOf(log) }) &&
    tryReplay(log).ok
  );
}

/** Null unless the rounds could have been played, and give the nets that the file states. */
export function replayed(read: GameLog, split: Split, nets: readonly number[]): Played | null {
  if (!isLegal(read)) return null;
  const [seatEvents, figures] = [stampedSeatEvents(read), figuresOf(read, split)];
  forgetReplay(read);
  if (!figures.ok || figures.value.outcome.lines.some(({ net }, seat) => net !== nets[seat]))
    return null;
  const game = { ...read.game, winnerIds: winnersIn(figures.value.results) };
  return { ...figures.value, log: { ...read, game, seatEvents } };
}
