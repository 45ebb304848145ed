import * as v from 'valibot';

import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';
import { DaySchema, IdSchema, NameSchema, wholeNumber } from './fields';
import { ReseatingSchema } from './game';

const fromAndTo = <Schema extends v.GenericSchema>(schema: Schema) => ({
  from: schema,
  to: schema,
});

const AlterationSchema = v.variant('what', [
  v.object({
    what: v.picklist([
      ...(['voided', 'restored', 'type', 'players', 'rounds', 'seatEvents'] as const),
      ...(['stake', 'rules', 'split', 'nets', 'paid', 'unpaid'] as const),
    ]),
  }),
  v.object({ what: v.literal('name'), ...fromAndTo(v.nullable(NameSchema)) }),
  v.object({ what: v.literal('day'), ...fromAndTo(DaySchema) }),
  v.object({ what: v.literal('seat'), ...ReseatingSchema.entries }),
  v.object({
    what: v.literal('score'),
    roundIndex: wholeNumber(0, LIMITS.roundsInGame - 1),
    playerId: IdSchema,
    // Null is a round that they did not play.
    ...fromAndTo(v.nullable(wholeNumber(0, LIMITS.score))),
  }),
]);
export type Alteration = v.InferOutput<typeof AlterationSchema>;

/** One change to a settled game, and the difference that it posted. */
export const CorrectionSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  /** Its place among the game's corrections. */
  order: wholeNumber(0),
  day: DaySchema,
  gameDay: DaySchema,
  alterations: v.pipe(v.array(AlterationSchema), v.maxLength(LIMITS.alterations)),
  /** What it adds to each balance. Zeros are left out. */
  differences: v.pipe(
    v.array(v.object({ playerId: IdSchema, amount: PaiseSchema })),
    v.maxLength(2 * LIMITS.playersInResult),
  ),
  /** What it adds to the fund. */
  welfareDifference: PaiseSchema,
});
export type GameCorrection = v.InferOutput<typeof CorrectionSchema>;
