import { t } from '@lingui/core/macro';

import { gameDayOf } from '../domain/days';
import type { Game } from '../domain/records/game';
import { startText } from './dates';
import { dayText } from './whenText';

/** "9:05 pm" for one of tonight's games, and otherwise with its day. */
export function begunText(game: Game, now = Date.now()): string {
  const day = dayText(game.day, now);
  const time = startText(game);
  if (!time) return day;
  return game.day === gameDayOf(now) ? time : t`${day}, ${time}`;
}
