import { useCallback } from 'react';

import { LIMITS } from '../../domain/limits';
import { magnitude } from '../../domain/money/paise';
import type { Game } from '../../domain/records/game';
import { listOf } from '../../text/lists';
import { plural } from '../../domain/words';
import { useNameOf } from '../../state/queries/players';
import { useMoney, type Money } from '../../state/queries/settings';
import type { Failure, StorageFailure } from '../../state/useAction';

interface Words {
  nameOf: (playerId: string) => string;
  money: Money;
}

type Wording = {
  [Code in Failure['code']]: string | ((failure: Failure & { code: Code }, words: Words) => string);
};

const STORAGE: Record<StorageFailure['kind'], string> = {
  full: 'Not saved: this device is out of space. Free some, then try again. Nothing was lost.',
  damaged: 'Not saved: the stored data is damaged. Set it aside and restore a backup.',
  newer: 'Not saved: a newer version of the app wrote this data. Update the app.',
  unavailable: 'Not saved: storage is not available. Restart the app and try again.',
  invalid: 'Not saved: one of the values cannot be stored. Check them and try again.',
  failed: 'Not saved, and nothing was changed. Try again.',
};

const STATES: Record<Game['state'], string> = {
  active: 'This game is still being played. End it first.',
  ended: 'This game has ended. Reopen it to change it.',
  settled: 'This game is already settled.',
  abandoned: 'This game was discarded.',
};

const names = (playerIds: string[], { nameOf }: Words) => listOf(playerIds.map(nameOf));

const WORDING: Wording = {
  storage: ({ kind }) => STORAGE[kind],
  notFound: 'This is no longer there. It may have been deleted.',

  numberBlank: 'Enter a number.',
  numberNegative: 'Enter it without a minus sign.',
  numberUnreadable: 'That is not a plain number. Use digits, with one decimal point at most.',
  numberCommaUnclear: 'That comma could mean thousands or decimals. Drop it, or use a point.',
  numberTooPrecise: ({ decimals }) =>
    decimals === 0 ? 'Enter a whole number.' : `Use ${decimals} decimal places at most.`,
  numberTooLarge: ({ max }) => `That is too large. The most is ${max.toLocaleString('en-IN')}.`,

  nameBlank: 'Enter a name.',
  nameTooLong: `A name can have ${LIMITS.nameLength} characters at most.`,
  nameTaken: ({ name }) => `The name ${name} is taken. Add an initial or a nickname.`,
  nameArchived: ({ name }) =>
    `${name} is archived. Restore them in Players, or add an initial if this is someone else.`,
  noteTooLong: `Keep this to ${LIMITS.noteLength} characters.`,
  reasonBlank: 'Give a reason.',
  upiIdUnreadable: 'A UPI id looks like name@bank.',
  currencyUnreadable: 'Use 1 to 4 letters or signs, such as ₹, $ or AED.',
  groupSize: `Choose 2 to ${LIMITS.groupSize} players.`,
  playerArchived: (f, w) => `${w.nameOf(f.playerId)} is archived. Restore them in Players first.`,
  playerInGame: (f, w) =>
    `${w.nameOf(f.playerId)} is in an unfinished game. Settle or discard it first.`,
  balanceOpen: (f, w) =>
    `${w.nameOf(f.playerId)} still ${w.money.balance(f.balance)}. Clear that first.`,

  dropNotPositive: 'A drop must cost at least 1.',
  middleBelowDrop: 'A middle drop cannot cost less than a drop.',
  maxCountBelowMiddle: 'The full count cannot be less than a middle drop.',
  limitNotAboveDrop: 'The limit must be above the drop.',
  welfarePercentTooHigh: 'Welfare can be 20% at most.',
  maxReentriesNotPositive: 'Allow at least one re-entry, or turn re-entry off.',
  playerCount: ({ max }) => `A game takes 2 to ${max} players.`,

  noWinner: 'Choose a winner: one player must score 0.',
  severalWinners: (f, w) => `Only one winner can score 0, but ${names(f.playerIds, w)} do.`,
  scoresMissing: (f, w) => `Enter a score for ${names(f.playerIds, w)}.`,
  scoredWhileOut: (f, w) => `${names(f.playerIds, w)} would be out, and cannot have a score.`,
  scoreTooHigh: (f, w) => `${w.nameOf(f.playerId)} cannot score more than ${f.max}.`,
  scoreKindMismatch: (f, w) => `${w.nameOf(f.playerId)}’s score does not match its penalty.`,
  sitOutNotAllowed: 'Nobody can sit out under this game’s rules.',
  singleHasRound: 'A Single Game has only one round. Edit it, or settle the game.',
  tooFewIn: 'At least two players must still be in.',
  gameTooLong: 'This game is as long as one can be. Settle it and start a rematch.',

  reentryOff: 'Re-entry is off in this game.',
  notEliminated: (f, w) => `${w.nameOf(f.playerId)} is not out, so cannot re-enter.`,
  hasLeft: (f, w) => `${w.nameOf(f.playerId)} left the game and cannot come back in.`,
  reentriesUsed: (f, w) =>
    `${w.nameOf(f.playerId)} has used the ${plural(f.max, 're-entry', 're-entries')} allowed.`,
  reentryWindowClosed: (f, w) => `${w.nameOf(f.playerId)} had to re-enter before the next round.`,
  entryScoreTooHigh: ({ score, highestAllowed }) =>
    `Entry is closed: it would be at ${score}, and ${highestAllowed} is the most that leaves a drop.`,
  tableFull: 'There is no free seat. A player who is out keeps theirs until they leave.',
  seatsFixed: 'Nobody can join or leave under this game’s rules.',
  alreadySeated: (f, w) => `${w.nameOf(f.playerId)} is already at the table.`,
  notSeated: (f, w) => `${w.nameOf(f.playerId)} is not at the table.`,

  wrongState: ({ state }) => STATES[state],
  gameChanged: 'The game has moved on since this was opened. Check the scoreboard and try again.',
  notReopened: 'Reopen the game to correct an earlier round.',
  correctionConflict: ({ conflict: { roundIndex, seatEventId, cause } }, w) =>
    `${seatEventId ? `After round ${roundIndex}` : `Round ${roundIndex + 1}`}: ${describe(cause, w)}`,
  roundNeedsScores: (f, w) => `Round ${f.roundIndex + 1}: ${describe(f.cause, w)}`,
  winnerNotChosen: 'The lowest total is a tie. Choose the winner.',
  splitNotOffered: 'The prize cannot be split that way in this game.',
  splitDoesNotAddUp: ({ left }, { money }) =>
    left > 0
      ? `${money.format(left)} of the prize is left over.`
      : `That is ${money.format(magnitude(left))} more than the prize.`,

  amountNotPositive: 'Enter an amount above zero.',
  dateInFuture: 'A payment cannot be dated after today.',
  samePartyTwice: 'Choose two different people.',
  overpayment: ({ playerId, side, outstanding }, { nameOf, money }) =>
    outstanding === 0
      ? `${nameOf(playerId)} ${side} nothing: ${money.format(outstanding)} is outstanding.`
      : `That is more than the ${money.format(outstanding)} that ${nameOf(playerId)} ${side}.`,
  writeOffTooLarge: (f, w) =>
    `That is more than ${w.nameOf(f.playerId)}’s balance of ${w.money.format(f.outstanding)}.`,
  fundShort: (f, w) => `The welfare fund would be ${w.money.format(f.shortfall)} short.`,
  entryNotManual: 'This entry goes when its game or write-off is removed.',
  gameHasPayments: 'Payments or write-offs count against this game. Remove them first.',
};

function describe(failure: Failure, words: Words): string {
  const wording = WORDING[failure.code] as string | ((failure: Failure, words: Words) => string);
  return typeof wording === 'string' ? wording : wording(failure, words);
}

/** Puts a refusal or a failed write in words. No failure gives undefined, as an `error` prop wants. */
export function useRefusalText() {
  const nameOf = useNameOf();
  const money = useMoney();
  return useCallback(
    (failure: Failure | null | undefined) =>
      failure ? describe(failure, { nameOf, money }) : undefined,
    [nameOf, money],
  );
}
