import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { LIMITS } from '../domain/limits';
import { formatMoney } from '../domain/money/format';
import { magnitude, type Paise } from '../domain/money/paise';
import type { Game } from '../domain/records/game';
import type { Refusal } from '../domain/refusal';
import { listOf } from './lists';
import type { Voice } from './voice';

const STORAGE = {
  full: msg`Not saved: this device is out of space. Free some, then try again. Nothing was lost.`,
  damaged: msg`Not saved: the stored data is damaged. Set it aside and restore a backup.`,
  newer: msg`Not saved: a newer version of the app wrote this data. Update the app.`,
  unavailable: msg`Not saved: storage is not available. Restart the app and try again.`,
  gone: msg`Not saved: this site’s data was cleared. Export a backup before you close the page.`,
  invalid: msg`Not saved: one of the values cannot be stored. Check them and try again.`,
  failed: msg`Not saved, and nothing was changed. Try again.`,
};

type Failure = Refusal | { code: 'storage'; kind: keyof typeof STORAGE };

type Wording<F> = MessageDescriptor | ((failure: F, voice: Voice) => MessageDescriptor);

const STATES: Record<Game['state'], MessageDescriptor> = {
  active: msg`This game is still being played. End it first.`,
  ended: msg`This game has ended. Reopen it to change it.`,
  settled: msg`This game is already settled.`,
  abandoned: msg`This game was discarded.`,
};

const ofPlayer =
  <F extends { playerId: string }>(word: (name: string, failure: F) => MessageDescriptor) =>
  (failure: F, { nameOf }: Voice) =>
    word(nameOf(failure.playerId), failure);

const ofPlayers =
  (word: (names: string, players: number) => MessageDescriptor) =>
  ({ playerIds }: { playerIds: string[] }, { nameOf, i18n }: Voice) =>
    word(listOf(playerIds.map(nameOf), i18n), playerIds.length);

type OfAmount = (amount: string) => MessageDescriptor;

const ofGap =
  (short: OfAmount, over: OfAmount) =>
  ({ left }: { left: Paise }, { currency }: Voice) =>
    (left > 0 ? short : over)(formatMoney(magnitude(left), currency));

const inRound = (round: number, reason: string) => msg`Round ${round}: ${reason}`;
const afterRound = (round: number, reason: string) => msg`After round ${round}: ${reason}`;

const { nameLength, noteLength, groupSize, sharesInExpense } = LIMITS;

const WORDING: { [Code in Failure['code']]: Wording<Failure & { code: Code }> } = {
  storage: ({ kind }) => STORAGE[kind],
  notFound: msg`This is no longer there. It may have been deleted.`,
  languageNotFetched: msg`That language has not been downloaded yet. Go online and try again.`,

  numberBlank: msg`Enter a number.`,
  numberNegative: msg`Enter it without a minus sign.`,
  numberUnreadable: msg`That is not a plain number. Use digits, with one decimal point at most.`,
  numberCommaUnclear: ({ asDecimals, asThousands }, { i18n }) =>
    msg`Is that ${asDecimals} or ${{ asThousands: i18n.number(asThousands) }}? Type it without the comma.`,
  numberTooPrecise: ({ decimals }) =>
    decimals === 0
      ? msg`Enter a whole number.`
      : msg`Use ${plural(decimals, { one: '# decimal place', other: '# decimal places' })} at most.`,
  numberTooLarge: ({ max }, { i18n }) =>
    msg`That is too large. The most is ${{ max: i18n.number(max) }}.`,

  tooManyBooks: msg`A device can keep ${{ books: LIMITS.books }} books, counting those put away. Export one and delete it to make room.`,
  lastBook: msg`This is the only book in use, so it has to stay.`,
  bookNameTaken: ({ name }) => msg`There is already a book called ${name}.`,
  onePlayerThere: ofPlayers(
    (names) => msg`${names} are one player in that book. Rename one of them here first.`,
  ),

  nameBlank: msg`Enter a name.`,
  nameTooLong: msg`A name can have ${nameLength} characters at most.`,
  nameTaken: ({ name }) => msg`The name ${name} is taken. Add an initial or a nickname.`,
  nameArchived: ({ name }) =>
    msg`${name} is archived. Restore them in Players, or add an initial if this is someone else.`,
  noteTooLong: msg`Keep this to ${noteLength} characters.`,
  reasonBlank: msg`Give a reason.`,
  upiIdUnreadable: msg`A UPI id looks like name@bank.`,
  currencyUnreadable: msg`Use 1 to 4 letters or signs, such as ₹, $ or AED.`,
  groupSize: msg`Choose 2 to ${groupSize} players.`,
  playerArchived: ofPlayer((name) => msg`${name} is archived. Restore them in Players first.`),
  playerInGame: ofPlayer(
    (name) => msg`${name} is in an unfinished game. Settle or discard it first.`,
  ),
  noSafetyCopy: msg`A safety copy could not be kept, so nothing was changed. Free some space.`,
  satTogether: ofPlayers(
    (names) => msg`${names} have sat in the same game, so they cannot be one person.`,
  ),
  balanceOpen({ playerId, balance }, { nameOf, currency }) {
    const [name, amount] = [nameOf(playerId), formatMoney(magnitude(balance), currency)];
    return balance > 0
      ? msg`${name} still owes ${amount}. Clear that first.`
      : msg`${name} still gets ${amount}. Clear that first.`;
  },

  dropNotPositive: msg`A drop must cost at least 1.`,
  middleBelowDrop: msg`A middle drop cannot cost less than a drop.`,
  maxCountBelowMiddle: msg`The full count cannot be less than a middle drop.`,
  limitNotAboveDrop: msg`The limit must be above the drop.`,
  welfarePercentTooHigh: msg`Welfare can be 20% at most.`,
  maxReentriesNotPositive: msg`Allow at least one re-entry, or turn re-entry off.`,
  playerCount: ({ max }) => msg`A game takes 2 to ${max} players.`,

  noWinner: msg`Choose a winner: one player must score 0.`,
  severalWinners: ofPlayers((names) => msg`Only one winner can score 0, but ${names} do.`),
  scoresMissing: ofPlayers((names) => msg`Enter a score for ${names}.`),
  scoredWhileOut: ofPlayers((names, players) =>
    msg({
      message: plural(players, {
        one: `${names} would be out, and cannot have a score.`,
        other: `${names} would be out, and cannot have a score.`,
      }),
    }),
  ),
  scoreTooHigh: ofPlayer((name, { max }) => msg`${name} cannot score more than ${max}.`),
  scoreKindMismatch: ofPlayer((name) => msg`${name}’s score does not match its penalty.`),
  sitOutNotAllowed: msg`Nobody can sit out under this game’s rules.`,
  singleHasRound: msg`A Single Game has only one round. Edit it, or settle the game.`,
  allDealsPlayed: ({ deals }) =>
    msg({
      message: plural(deals, {
        one: 'This game has only # deal. Change that in its rules, or settle it.',
        other: 'This game has only # deals. Change that in its rules, or settle it.',
      }),
    }),
  dealsNotPositive: msg`Play at least one deal.`,
  tooFewIn: msg`At least two players must still be in.`,
  gameTooLong: msg`This game is as long as one can be. Settle it and start a rematch.`,

  reentryOff: msg`Re-entry is off in this game.`,
  notEliminated: ofPlayer((name) => msg`${name} is not out, so cannot re-enter.`),
  hasLeft: ofPlayer((name) => msg`${name} left the game and cannot come back in.`),
  reentriesUsed: ofPlayer(
    (name, { max }) =>
      msg`${name} has used the ${plural(max, { one: '# re-entry', other: '# re-entries' })} allowed.`,
  ),
  reentryWindowClosed: ofPlayer((name) => msg`${name} had to re-enter before the next round.`),
  entryScoreTooHigh: ({ score, highestAllowed }) =>
    msg`Entry is closed: it would be at ${score}, and ${highestAllowed} is the most that leaves a drop.`,
  tableFull: msg`There is no free seat. A player who is out keeps theirs until they leave.`,
  seatsFixed: msg`Nobody can join or leave under this game’s rules.`,
  alreadySeated: ofPlayer((name) => msg`${name} is already at the table.`),
  notSeated: ofPlayer((name) => msg`${name} is not at the table.`),

  wrongState: ({ state }) => STATES[state],
  gameChanged: msg`The game has moved on since this was opened. Check the scoreboard and try again.`,
  notReopened: msg`Reopen the game to correct an earlier round.`,
  typeFixed: msg`Only a pool can change its type, and only to another pool.`,
  roundsMissed: ofPlayers((names, players) =>
    msg({
      message: plural(players, {
        one: `${names} missed a round, so the lowest total cannot take all.`,
        other: `${names} missed rounds, so the lowest total cannot take all.`,
      }),
    }),
  ),
  correctionConflict({ conflict: { roundIndex, seatEventId, cause } }, voice) {
    const reason = refusalText(cause, voice);
    return seatEventId ? afterRound(roundIndex, reason) : inRound(roundIndex + 1, reason);
  },
  roundNeedsScores: ({ roundIndex, cause }, voice) =>
    inRound(roundIndex + 1, refusalText(cause, voice)),
  winnerNotChosen: msg`The lead is a tie. Choose the winner.`,
  splitNotOffered: msg`The prize cannot be split that way in this game.`,
  splitDoesNotAddUp: ofGap(
    (amount) => msg`${amount} of the prize is left over.`,
    (amount) => msg`That is ${amount} more than the prize.`,
  ),

  amountNotPositive: msg`Enter an amount above zero.`,
  dateUnreadable: msg`Enter the whole date, with all four digits of the year.`,
  dateInFuture: msg`The date cannot be after today.`,
  samePartyTwice: msg`Choose two different people.`,
  overpayment({ playerId, side, outstanding }, { nameOf, currency }) {
    const [name, amount] = [nameOf(playerId), formatMoney(outstanding, currency)];
    if (outstanding === 0) {
      return side === 'owes'
        ? msg`${name} owes nothing: ${amount} is outstanding.`
        : msg`${name} gets nothing: ${amount} is outstanding.`;
    }
    return side === 'owes'
      ? msg`That is more than the ${amount} that ${name} owes.`
      : msg`That is more than the ${amount} that ${name} gets.`;
  },
  writeOffTooLarge({ playerId, outstanding }, { nameOf, currency }) {
    const [name, amount] = [nameOf(playerId), formatMoney(outstanding, currency)];
    return msg`That is more than ${name}’s balance of ${amount}.`;
  },
  fundShort: ({ shortfall }, { currency }) =>
    msg`The welfare fund would be ${{ amount: formatMoney(shortfall, currency) }} short.`,
  writeOffReversed: ({ reversed }, { currency }) =>
    msg`${{ amount: formatMoney(reversed, currency) }} of this write-off has been taken back, so it cannot be less. You can remove it.`,
  sharerCount: msg`Choose who shares it: 1 to ${sharesInExpense} players.`,
  sharesDoNotAddUp: ofGap(
    (amount) => msg`${amount} is left to share.`,
    (amount) => msg`The shares come to ${amount} more than was spent.`,
  ),
  resultDoesNotAddUp: ofGap(
    (amount) => msg`${amount} more was lost than won. Give it to welfare, or correct the amounts.`,
    (amount) => msg`${amount} more was won than lost. Correct the amounts.`,
  ),
  entryNotManual: msg`This entry goes when its game or write-off is removed.`,
  gameHasPayments: msg`Payments count against this game. It can be deleted only with them.`,
  isCorrection: msg`This is a correction of a settled game. Save the correction instead.`,
  correctionEmpty: msg`A game needs at least one round. To take it out of the books, void it.`,
};

/** Why the rules said no or a write failed, and what to do next. */
export function refusalText(failure: Failure, voice: Voice): string {
  const wording = WORDING[failure.code] as Wording<Failure>;
  return voice.i18n._(typeof wording === 'function' ? wording(failure, voice) : wording);
}
