import { useState, type ReactElement } from 'react';

import type { GameLog } from '../../domain/game/log';
import { isUnfinished } from '../../domain/game/revise';
import type { Game } from '../../domain/records/game';
import { useGameLog } from '../../state/queries/game';
import { AtTable } from '../../ui/AtTable';
import { Screen } from '../../ui/Screen';
import { useAppNavigation } from '../routes';
import { Departing, Missing } from '../shared/Missing';

interface Props {
  title: string;
  gameId: string;
  /** The states of a game in which the screen has a purpose. */
  states: readonly Game['state'][];
  children: (log: GameLog) => ReactElement;
}

/** Shows a game's screen for as long as it suits the game. An old address leads to one that does. */
export const GameGate = (props: Props) => <Gate key={props.gameId} {...props} />;

function Gate({ title, gameId, states, children }: Props) {
  const navigation = useAppNavigation();
  const log = useGameLog(gameId);
  const [wasShown, setShown] = useState(false);
  if (log === undefined) return <Screen title={title} />;
  if (log && states.includes(log.game.state)) {
    if (!wasShown) setShown(true);
    return <AtTable playerIds={log.game.playerIds}>{children(log)}</AtTable>;
  }
  if (wasShown) return <Departing title={title} />;
  if (!log) return <Missing title={title} what="game" />;
  const moveOn = () =>
    navigation.popTo(isUnfinished(log.game) ? 'Scoreboard' : 'GameDetail', { gameId });
  return <Departing title={title} onTop={moveOn} />;
}
