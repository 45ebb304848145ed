import { t } from '@lingui/core/macro';

import { LIMITS } from '../../../domain/limits';
import { formatMoney } from '../../../domain/money/format';
import { magnitude, paise, ZERO } from '../../../domain/money/paise';
import { columnLetters } from '../../../domain/sheets/grid';
import type { Note, Place } from '../../../domain/sheets/reading';

export function placeText(place: Place): string {
  const row = (place.row ?? 0) + 1;
  if (place.column === undefined) return t`Row ${row}`;
  const letter = columnLetters(place.column);
  return place.row === undefined ? t`Column ${letter}` : t`Cell ${{ cell: letter + row }}`;
}

export function causeText(
  { cause, text = '', amount: gap = ZERO, first = {} }: Note,
  currency: string,
): string {
  const amount = formatMoney(
    cause === 'tooLarge' ? paise(LIMITS.amount) : magnitude(gap),
    currency,
  );
  switch (cause) {
    case 'dateMissing':
      return t`It has no date.`;
    case 'dateUnreadable':
      return t`“${text}” cannot be read as a date.`;
    case 'dateInFuture':
      return t`“${text}” is in the future.`;
    case 'dateAssumed':
      return t`It has no date, so it takes the one before: ${text}.`;
    case 'amountUnreadable':
      return t`“${text}” cannot be read as an amount, so all that goes with it is left out.`;
    case 'nameMissing':
      return t`It has no player’s name.`;
    case 'tooFewPlayers':
      return t`It has too few different players.`;
    case 'tooManyPlayers':
      return t`A game can have at most ${{ most: LIMITS.playersInResult }} players.`;
    case 'tooLarge':
      return t`It has an amount above ${amount}.`;
    case 'otherCurrency':
      return t`It is in another currency: ${text}.`;
    case 'notSettled':
      return t`This game is void, or was not settled.`;
    case 'summary':
      return t`It sums up other rows.`;
    case 'aboveHeadings':
      return t`It stands above the headings.`;
    case 'headingsChange':
      return t`The players’ columns change here, and the rows below follow these names.`;
    case 'columnUnnamed':
      return t`It has figures, but no heading.`;
    case 'columnTwice':
      return t`“${text}” has an earlier column.`;
    case 'columnNoPlayer':
      return t`“${text}” does not look like a player’s results.`;
    case 'doesNotAddUp':
      return gap > 0
        ? t`It does not add up: ${amount} more was won than lost.`
        : t`It does not add up: ${amount} more was lost than won.`;
    case 'repeat':
      return t`It is a repeat of ${{ place: placeText(first) }}.`;
    case 'nameTwice':
      return t`${{ place: placeText(first) }} has this player too. The two are added.`;
    case 'netDiffers':
      return t`Its net is not its cash-out less its buy-in. The net is taken.`;
    case 'roundsUnusable':
      return t`Its rounds do not give its result, so it comes in without them.`;
    case 'dayHasGames':
      return t`The book has another game on this day. Check that it is not the same one.`;
  }
}
