import type { GameLog } from '../../../domain/game/log';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { ResumeButton } from './ResumeButton';
import { byBestTotal, progressText } from './standings';
import { useGameTitle } from './useGameTitle';

interface Props {
  logs: readonly GameLog[];
  onLeave?: () => void;
}

export function UnfinishedRows({ logs, onLeave }: Props) {
  const nameOf = useNameOf();
  const titleOf = useGameTitle();
  const { currency } = useMoney();
  const totalsOf = (log: GameLog) =>
    byBestTotal(log)
      .map((seat) => `${nameOf(seat.playerId)}\u00a0${seat.total}`)
      .join(', ');
  return (
    <Paper>
      {logs.map((log) => {
        const title = titleOf(log.game);
        return (
          <Row
            key={log.game.id}
            leading={<GameTypeCard type={log.game.type} />}
            title={title}
            subtitle={
              <>
                <Text variant="caption" numberOfLines={2}>
                  {totalsOf(log)}
                </Text>
                <Text variant="caption" tone="muted">
                  {progressText(log, title, currency)}
                </Text>
              </>
            }
            action={<ResumeButton game={log.game} title={title} onLeave={onLeave} />}
          />
        );
      })}
    </Paper>
  );
}
