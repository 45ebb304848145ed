import { t } from '@lingui/core/macro';

import type { FieldFault } from '../domain/records/fieldFault';

/** A whole sentence, to follow the one that names the field. */
export function fieldFaultText(fault: FieldFault): string {
  switch (fault.code) {
    case 'missing':
      return t`It is missing.`;
    case 'badForm':
      return t`Its size or form is not allowed.`;
    case 'badId':
      return t`An id must be 1 to 80 letters, digits, dots or dashes, and not a reserved word.`;
    case 'idTwice':
      return t`An id is listed twice.`;
    case 'brokenCharacter':
      return t`This text holds a broken character.`;
    case 'nameUntidy':
      return t`A name must be trimmed and not empty.`;
    case 'nameTooLong':
      return t`This name is too long.`;
    case 'noteTooLong':
      return t`This note is too long.`;
    case 'amountNegative':
      return t`This amount cannot be negative.`;
    case 'amountNotPositive':
      return t`This amount must be above zero.`;
    case 'buyInTooLarge':
      return t`This buy-in is too large.`;
    case 'notWholeNumber': {
      const { min, max } = fault;
      return max === undefined
        ? t`It must be a whole number from ${min}.`
        : t`It must be a whole number from ${min} to ${max}.`;
    }
    case 'unexpected': {
      const { received } = fault;
      return t`It cannot be ${received}.`;
    }
  }
}
