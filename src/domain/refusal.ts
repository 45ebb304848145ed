// Every rule imports this through `Result`, so each part keeps its refusals in a file with no rules.
import type { BookRefusal } from './books/refusal';
import type { DayRefusal } from './days';
import type { GameRefusal } from './game/refusal';
import type { NumberRefusal, TextRefusal } from './input/refusal';
import type { LedgerRefusal } from './ledger/refusal';
import type { Paise } from './money/paise';

type PeopleRefusal =
  | { code: 'groupSize' | 'noSafetyCopy' }
  | { code: 'nameTaken' | 'nameArchived'; name: string }
  | { code: 'playerArchived' | 'playerInGame'; playerId: string }
  | { code: 'satTogether'; playerIds: string[]; gameId: string }
  | { code: 'balanceOpen'; playerId: string; balance: Paise };

/** Every "no" that the rules can give. Wording it is the screen's job. */
export type Refusal =
  | NumberRefusal
  | TextRefusal
  | DayRefusal
  | GameRefusal
  | LedgerRefusal
  | PeopleRefusal
  | BookRefusal
  | { code: 'notFound' | 'languageNotFetched' };
