import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { AnyGame } from '../domain/records/game';
import { fullDateText } from './dates';
import { gameTitle } from './gameTypes';
import { appI18n } from './i18n';
import { factLine, listOf } from './lists';
import type { Voice } from './voice';

const WITHOUT_WINNER: Record<AnyGame['state'], MessageDescriptor> = {
  active: msg`In play`,
  ended: msg`Not settled yet`,
  settled: msg`Settled`,
  abandoned: msg`Discarded`,
};

/** "Asha won", "Asha and Ravi won", or why nobody has. */
export function headlineOf(game: AnyGame, nameOf: Voice['nameOf'], i18n = appI18n): string {
  if (game.voided) return i18n._(msg({ message: 'Void', context: 'state of a game' }));
  const winners = game.winnerIds.length;
  if (winners === 0) return i18n._(WITHOUT_WINNER[game.state]);
  const names = listOf(game.winnerIds.map(nameOf), i18n);
  return i18n._(msg({ message: plural(winners, { one: `${names} won`, other: `${names} won` }) }));
}

/** "Pool 101 · Sun, 3 Mar 2024". */
export const gameAndDay = (game: Pick<AnyGame, 'name' | 'type' | 'day'>, i18n = appI18n): string =>
  factLine(gameTitle(game, i18n), fullDateText(game.day, i18n));

/** How many letters of several winners' names a title has room for. */
const NAMES_IN_A_TITLE = 20;

/** As `headlineOf`, for a title above a list that marks the winners: too many names become a count. */
export function winnersTitle(game: AnyGame, nameOf: Voice['nameOf'], i18n = appI18n): string {
  const count = game.winnerIds.length;
  const fits = count < 2 || game.winnerIds.map(nameOf).join('').length <= NAMES_IN_A_TITLE;
  if (fits || game.voided) return headlineOf(game, nameOf, i18n);
  return i18n._(
    msg({ message: plural(count, { one: '# player won', other: '# players share the win' }) }),
  );
}
