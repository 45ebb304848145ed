import type { IllegalMove } from '../game/refusal';
import type { Refusal } from '../refusal';
import type { BookCollection } from '../records/collections';

export type Cause =
  | { code: 'duplicateId' | 'duplicateSeq' | 'nameTaken' }
  /** It names a record that is not there. */
  | { code: 'missingReference'; collection: BookCollection; id: string }
  | { code: 'badSetup'; refusal: Refusal }
  | { code: 'illegalMove'; move: IllegalMove }
  /** A gap or repeat among a game's rounds or seat events. */
  | { code: 'outOfOrder' }
  /** Its state disagrees with its rounds, its dates or whether it has a settlement. */
  | { code: 'stateMismatch' }
  /** Its figures are not those that its game or source gives. */
  | { code: 'figuresDiffer' }
  /** The entries or results that it should have written are missing or differ. */
  | { code: 'entriesDiffer' }
  /** Nothing wrote it. */
  | { code: 'orphan' }
  | { code: 'sumTooLarge' };

/** The first thing found wrong with a data set. */
export interface Problem {
  collection: BookCollection;
  id: string;
  cause: Cause;
}
