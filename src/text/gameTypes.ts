import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { AnyGame } from '../domain/records/game';
import type { GameType } from '../domain/records/rules';
import { appI18n } from './i18n';

const NAMES: Record<GameType, MessageDescriptor> = {
  pool101: msg`Pool 101`,
  pool201: msg`Pool 201`,
  pool51: msg`Pool 51`,
  points: msg({ message: 'Points', context: 'game type' }),
  deals: msg({ message: 'Deals', context: 'game type' }),
  single: msg`Single Game`,
};

/** A result may have no type. */
export const gameTypeName = (type: GameType | null, i18n = appI18n): string =>
  i18n._(type ? NAMES[type] : msg`Game`);

/** What a game is called: its name, or else its type. */
export const gameTitle = (game: Pick<AnyGame, 'name' | 'type'>, i18n = appI18n): string =>
  game.name ?? gameTypeName(game.type, i18n);

/** The type of a game whose title does not say it. */
export const typeBesideName = ({ name, type }: Pick<AnyGame, 'name' | 'type'>, i18n = appI18n) =>
  name !== null && type !== null && gameTypeName(type, i18n);

/** The title of an unfinished game, which may be a correction's copy. */
export function playTitle(game: Pick<AnyGame, 'name' | 'type' | 'correctsId'>): string {
  const title = gameTitle(game);
  return game.correctsId === null ? title : appI18n._(msg`Correcting ${title}`);
}
