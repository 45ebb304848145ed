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
