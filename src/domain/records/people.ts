import * as v from 'valibot';

import { LIMITS } from '../limits';
import { distinctIds, IdSchema, NameSchema, NoteSchema, TimeSchema, UpiIdSchema } from './fields';
import { GameTypeSchema, RulesSchema } from './rules';

export const PlayerSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  archived: v.boolean(),
  upiId: v.nullable(UpiIdSchema),
  /** Where they are paid, in a book that is not in rupees. */
  payTo: v.nullable(NoteSchema),
  /** The player who took over everything of theirs, and whom their name now suggests. */
  mergedIntoId: v.nullable(IdSchema),
  createdAt: TimeSchema,
});
export type Player = v.InferOutput<typeof PlayerSchema>;

export const GroupSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  playerIds: distinctIds(0, LIMITS.groupSize),
  /** The rules with which the group last played each type. */
  rules: v.record(GameTypeSchema, RulesSchema),
});
export type Group = v.InferOutput<typeof GroupSchema>;
