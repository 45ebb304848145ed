import { beginCorrection } from '../../../actions/correctGame';
import type { AnyGame } from '../../../domain/records/game';
import { useAction } from '../../../state/useAction';
import { useAppNavigation } from '../../routes';

/** Opens a settled game for correcting: its copy on the Scoreboard, or a result in its form. */
export function useCorrect({ id: gameId, kind }: AnyGame) {
  const navigation = useAppNavigation();
  const begin = useAction(beginCorrection);
  async function open() {
    if (kind === 'result') return navigation.navigate('Result', { gameId });
    const copy = await begin.run({ gameId });
    if (copy?.ok) navigation.navigate('Scoreboard', { gameId: copy.value });
  }
  return { open, failure: begin.failure };
}
