import { msg, plural } from '@lingui/core/macro';

import type { Day } from '../../domain/days';
import { standingsOf } from '../../domain/game/standings';
import { LIMITS } from '../../domain/limits';
import { formatMoney, formatNet } from '../../domain/money/format';
import type { Picture } from '../../domain/picture';
import type { Settlement } from '../../domain/records/game';
import { byRankIn } from '../../domain/settlement/ranking';
import { movesMoney, totalsOf, type Summary, type Tally } from '../../domain/stats/totals';
import { gamesText, winsText } from '../counts';
import { fullDateText } from '../dates';
import { gameAndDay, winnersTitle } from '../headline';
import { factLine } from '../lists';
import { friendlyFigure } from '../settlement';
import type { Voice } from '../voice';
import { leftOutText, settlementFacts, type PastGame } from './games';
import type { Line } from './message';

/** A picture before it is signed. */
export type PictureWords = Omit<Picture, 'notes' | 'signature'> & { notes: Line[] };

export function gamePicture(past: PastGame, settlement: Settlement, voice: Voice): PictureWords {
  const { game } = past;
  const { i18n, nameOf, currency } = voice;
  const figures =
    past.rounds && settlement.pot === 0
      ? standingsOf(past)
          .sort(byRankIn(past, settlement))
          .map((one) => ({ ...one, net: 0, figure: friendlyFigure(past.game, one, i18n) }))
      : totalsOf(game, settlement).tallies.map((one) => ({
          ...one,
          figure: formatNet(one.net, currency),
        }));
  return {
    title: winnersTitle(game, nameOf, i18n),
    subtitle: gameAndDay(game, i18n),
    type: game.type,
    seatedIds: game.playerIds,
    lines: figures.map(({ playerId, net, figure }) => {
      return {
        playerId,
        net,
        figure,
        name: nameOf(playerId),
        isWinner: game.winnerIds.includes(playerId),
      };
    }),
    notes: settlement.pot > 0 ? settlementFacts(game, settlement, voice) : [],
  };
}

/** Each player's net, or their wins where no money moved. */
function tableOf(tallies: readonly Tally[], { i18n, nameOf, currency }: Voice) {
  const merit = movesMoney(tallies) ? 'net' : 'wins';
  return {
    seatedIds: tallies.map(({ playerId }) => playerId),
    lines: tallies.map((tally) => ({
      playerId: tally.playerId,
      net: tally.net,
      name: nameOf(tally.playerId),
      figure: merit === 'net' ? formatNet(tally.net, currency) : winsText(tally.wins, i18n),
      isWinner: tally[merit] === tallies[0]?.[merit],
    })),
  };
}

export function nightPicture(
  day: Day,
  { games, tallies, welfare }: Summary,
  voice: Voice,
): PictureWords {
  const { i18n, currency } = voice;
  const amount = formatMoney(welfare, currency);
  return {
    title: i18n._(msg`Card night`),
    subtitle: factLine(fullDateText(day, i18n), gamesText(games.length, i18n)),
    ...tableOf(tallies, voice),
    notes: [welfare > 0 && i18n._(msg`Welfare ${amount}`), leftOutText(games, i18n)],
  };
}

/** `tallies` has the best first. */
export const seasonPicture = (
  subtitle: string,
  tallies: readonly Tally[],
  voice: Voice,
): PictureWords => ({
  title: voice.i18n._(msg`The season’s table`),
  subtitle,
  ...tableOf(tallies, voice),
  notes: [],
});

/** Says whose picture it is, and cuts a table that is longer than any one game's. */
export function signed(words: PictureWords, isSample: boolean, { i18n, bookName }: Voice): Picture {
  const lines = words.lines.slice(0, LIMITS.playersInResult);
  const count = words.lines.length - lines.length;
  const notes = [
    count > 0 &&
      i18n._(msg({ message: plural(count, { one: '# more player', other: '# more players' }) })),
    ...words.notes,
    isSample && i18n._(msg`Sample · These players and amounts are made up.`),
  ];
  return {
    ...words,
    lines,
    notes: notes.flatMap((note) => note || []),
    signature: factLine(bookName, i18n._(msg`Rummy Score Ledger`)),
  };
}
