import { t } from '@lingui/core/macro';

import type { Game } from '../../../domain/records/game';
import { useHome } from '../../../state/queries/home';
import { useNameOf } from '../../../state/queries/players';
import { begunText } from '../../../text/begunText';
import { playTitle } from '../../../text/gameTypes';
import { factLine } from '../../../text/lists';

/** Tells unfinished games of one title apart: by a player whom only one has, or else by its start. */
export function useGameTitle(): (game: Game) => string {
  const nameOf = useNameOf();
  const games = useHome()?.unfinished.map(({ game }) => game) ?? [];
  return (game) => {
    const title = playTitle(game);
    const twins = games.filter((other) => other.id !== game.id && playTitle(other) === title);
    if (twins.length === 0) return title;
    const [name] = game.playerIds
      .filter((id) => !twins.some((twin) => twin.playerIds.includes(id)))
      .map(nameOf)
      .sort((a, b) => a.length - b.length);
    return factLine(title, name ? t`${name}’s table` : begunText(game));
  };
}
