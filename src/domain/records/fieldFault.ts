import type * as v from 'valibot';

/** Why a schema turned a value down. */
export type FieldFault =
  | { code: 'missing' | 'badForm' | 'badId' | 'idTwice' | 'brokenCharacter' }
  | { code: 'nameUntidy' | 'nameTooLong' | 'noteTooLong' }
  | { code: 'amountNegative' | 'amountNotPositive' | 'buyInTooLarge' }
  | { code: 'notWholeNumber'; min: number; max?: number }
  | { code: 'unexpected'; received: string };

/** What was received comes from a file, and can be of any length. */
const LONGEST_QUOTE = 100;

/** Valibot carries only a string from a check to its issue, so the fault travels as JSON. */
export const failsWith = (fault: FieldFault): string => JSON.stringify(fault);

export function faultOf({ message, kind, input, received }: v.BaseIssue<unknown>): FieldFault {
  if (message.startsWith('{')) return JSON.parse(message) as FieldFault;
  if (input === undefined || input === null) return { code: 'missing' };
  return kind === 'schema'
    ? { code: 'unexpected', received: received.slice(0, LONGEST_QUOTE) }
    : { code: 'badForm' };
}
