import type { GameLog } from '../../../domain/game/log';
import { useNameOf } from '../../../state/queries/players';
import { playTitle } from '../../../text/gameTypes';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { ResumeButton } from './ResumeButton';
import { progressText, standingsOf } from './standings';

interface Props {
  logs: readonly GameLog[];
  onLeave?: () => void;
}

export function UnfinishedRows({ logs, onLeave }: Props) {
  const nameOf = useNameOf();
  const totalsOf = (log: GameLog) =>
    standingsOf(log)
      .map((seat) => `${nameOf(seat.playerId)}\u00a0${seat.total}`)
      .join(', ');
  return (
    <Paper>
      {logs.map((log) => (
        <Row
          key={log.game.id}
          leading={<GameTypeCard type={log.game.type} />}
          title={playTitle(log.game)}
          subtitle={`${progressText(log)}\n${totalsOf(log)}`}
          action={<ResumeButton game={log.game} onLeave={onLeave} />}
        />
      ))}
    </Paper>
  );
}
