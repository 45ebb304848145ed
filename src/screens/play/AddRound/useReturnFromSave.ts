import type { GameLog } from '../../../domain/game/log';
import { lightTap } from '../../../state/feel';
import { useAppNavigation } from '../../routes';

/** Back to the Scoreboard, or on to Settlement if the save ended the game. */
export function useReturnFromSave() {
  const navigation = useAppNavigation();
  return ({ game }: GameLog) => {
    lightTap();
    if (game.state === 'ended') navigation.replace('Settlement', { gameId: game.id });
    else navigation.goBack();
  };
}
