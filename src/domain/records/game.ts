import * as v from 'valibot';

import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';
import {
  DaySchema,
  distinctIds,
  IdSchema,
  NameSchema,
  TimeSchema,
  UnsignedPaiseSchema,
  wholeNumber,
} from './fields';
import { GameTypeSchema, POINTS_METHODS, RulesSchema } from './rules';

/** The order of starting, which no wrong clock can disturb. */
const StartOrderSchema = wholeNumber(0);

const OF_EVERY_GAME = {
  id: IdSchema,
  name: v.nullable(NameSchema),
  /** Empty until settled. A split prize or a tie gives several. */
  winnerIds: distinctIds(0, LIMITS.playersInResult),
  /** Corrected to nothing. It keeps its settlement and winners, which then count nowhere. */
  voided: v.boolean(),
  startedAt: TimeSchema,
  endedAt: v.nullable(TimeSchema),
  updatedAt: TimeSchema,
  seq: StartOrderSchema,
  day: DaySchema,
};

export const ReseatingSchema = v.object({ fromId: IdSchema, toId: IdSchema });
export type Reseating = v.InferOutput<typeof ReseatingSchema>;

const GameSchema = v.object({
  ...OF_EVERY_GAME,
  kind: v.literal('scored'),
  type: GameTypeSchema,
  state: v.picklist(['active', 'ended', 'settled', 'abandoned']),
  /** In seat order, late joiners and leavers included. */
  playerIds: distinctIds(2, LIMITS.seatsInGame),
  firstDealerId: IdSchema,
  /** The latest round whose dealer was chosen, and did not follow from the round before. */
  chosenDealer: v.nullable(
    v.object({ playerId: IdSchema, roundIndex: wholeNumber(1, LIMITS.roundsInGame) }),
  ),
  groupId: v.nullable(IdSchema),
  rules: RulesSchema,
  /** Earlier rounds may be edited once the game has been reopened. */
  reopened: v.boolean(),
  /** Entered after its day, so its times are not those of the play. */
  backdated: v.boolean(),
  alreadyPaid: v.literal(false),
  /** Set on the unfinished copy on which a settled game is being corrected. */
  correctsId: v.nullable(IdSchema),
  /** In such a copy, the seats that now have another player than in the settled game. */
  reseated: v.pipe(v.array(ReseatingSchema), v.maxLength(LIMITS.seatsInGame)),
});
/** A game that is scored round by round. */
export type Game = v.InferOutput<typeof GameSchema>;

const ResultGameSchema = v.object({
  ...OF_EVERY_GAME,
  kind: v.literal('result'),
  type: v.nullable(GameTypeSchema),
  state: v.literal('settled'),
  playerIds: distinctIds(2, LIMITS.playersInResult),
  firstDealerId: v.null(),
  chosenDealer: v.null(),
  groupId: v.null(),
  rules: v.null(),
  reopened: v.literal(false),
  backdated: v.literal(true),
  /** It counts in History and statistics, and posts nothing. */
  alreadyPaid: v.boolean(),
  correctsId: v.null(),
  reseated: v.pipe(v.array(ReseatingSchema), v.empty()),
});
/** A game without rounds, known only by the nets in its settlement. */
export type ResultGame = v.InferOutput<typeof ResultGameSchema>;

export const AnyGameSchema = v.variant('kind', [GameSchema, ResultGameSchema]);
export type AnyGame = Game | ResultGame;

const ScoreSchema = wholeNumber(0, LIMITS.score);
const ScoreKindSchema = v.picklist(['win', 'drop', 'middle', 'full', 'count']);
export type ScoreKind = v.InferOutput<typeof ScoreKindSchema>;

/** A player who did not play the round is in neither map. */
export const RoundSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  index: wholeNumber(0, LIMITS.roundsInGame - 1),
  scores: v.record(IdSchema, ScoreSchema),
  kinds: v.record(IdSchema, ScoreKindSchema),
  edited: v.boolean(),
  createdAt: TimeSchema,
});
export type Round = v.InferOutput<typeof RoundSchema>;

/** A re-entry, a late join or a leave. */
export const SeatEventSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  playerId: IdSchema,
  kind: v.picklist(['reentry', 'join', 'leave']),
  /** How many rounds had been played. */
  roundIndex: wholeNumber(1, LIMITS.roundsInGame),
  /** Its place among the game's seat events. */
  order: wholeNumber(0, LIMITS.seatEventsInGame - 1),
  /** The player's total afterwards and the buy-in paid, both as replay gives them. */
  newScore: wholeNumber(0),
  amount: UnsignedPaiseSchema,
  createdAt: TimeSchema,
});
export type SeatEvent = v.InferOutput<typeof SeatEventSchema>;

/** What a form holds for one player. A player with no entry is blank, which is never zero. */
const EntrySchema = v.variant('kind', [
  v.object({ kind: v.picklist(['win', 'drop', 'middle', 'full', 'sitOut']) }),
  v.object({ kind: v.literal('count'), score: ScoreSchema }),
]);
export type Entry = v.InferOutput<typeof EntrySchema>;
export type Entries = Record<string, Entry>;

/** The unsaved Add Round form of the game whose id it shares. */
export const DraftSchema = v.object({
  id: IdSchema,
  roundId: IdSchema,
  entries: v.record(IdSchema, EntrySchema),
});
export type Draft = v.InferOutput<typeof DraftSchema>;

const SettlementLineSchema = v.object({
  playerId: IdSchema,
  invested: UnsignedPaiseSchema,
  payout: UnsignedPaiseSchema,
  rounding: PaiseSchema,
  /** payout − invested + rounding. */
  net: PaiseSchema,
});
export type SettlementLine = v.InferOutput<typeof SettlementLineSchema>;

/** A settled game's figures as they now stand, after any corrections. */
export const SettlementSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  method: v.picklist(['winner', 'equal', 'drops', 'manual', ...POINTS_METHODS, 'result']),
  pot: UnsignedPaiseSchema,
  /** What the fund gets, its rounding included. */
  welfareAmount: UnsignedPaiseSchema,
  welfareRounding: PaiseSchema,
  /** In seat order. */
  lines: v.pipe(v.array(SettlementLineSchema), v.maxLength(LIMITS.playersInResult)),
  settledAt: TimeSchema,
});
export type Settlement = v.InferOutput<typeof SettlementSchema>;

/** One player's summary of one settled game, so that statistics never read rounds. */
export const GameResultSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  playerId: IdSchema,
  type: v.nullable(GameTypeSchema),
  day: DaySchema,
  gameSeq: StartOrderSchema,
  /** From 1. Tied players share a rank. */
  rank: wholeNumber(1, LIMITS.playersInResult),
  won: v.boolean(),
  net: PaiseSchema,
  roundsPlayed: wholeNumber(0),
  /** The sum of the player's round scores, which a re-entry does not reset. */
  pointsScored: wholeNumber(0),
  /** Drops and middle drops. */
  drops: wholeNumber(0),
  reentries: wholeNumber(0),
  reentryCost: UnsignedPaiseSchema,
  payout: UnsignedPaiseSchema,
});
export type GameResult = v.InferOutput<typeof GameResultSchema>;
