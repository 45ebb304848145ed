import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import type { GameLog } from '../../domain/game/log';
import { useGameLog } from '../../state/queries/game';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function Missing({ title, what }: { title: string; what: string }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        title={`This ${what} is not here`}
        message="It may have been deleted, or been part of the sample season, which is not kept."
      />
    </Screen>
  );
}

interface Props {
  title: string;
  gameId: string;
  children: (log: GameLog) => ReactElement;
}

/** Shows a game's screen once the game has loaded, or says that there is no such game. */
export function GameGate({ title, gameId, children }: Props) {
  const log = useGameLog(gameId);
  if (log === undefined) return <Screen title={title} />;
  return log ? children(log) : <Missing title={title} what="game" />;
}
