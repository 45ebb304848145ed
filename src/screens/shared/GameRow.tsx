import type { Paise } from '../../domain/money/paise';
import type { Game } from '../../domain/records/game';
import { GAME_TYPE_NAMES, listOf, plural } from '../../domain/words';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { Row } from '../../ui/Row';
import { dayText, timeText } from './whenText';

interface Props {
  game: Game;
  /** From its settlement. A friendly or a discarded game shows none. */
  pot?: Paise | null;
  /** `time` suits a list that is already grouped by night. */
  when?: 'day' | 'time';
  onPress: () => void;
  testID?: string;
}

const WITHOUT_WINNER: Record<Game['state'], string> = {
  active: 'In play',
  ended: 'Not settled yet',
  settled: 'Settled',
  abandoned: 'Discarded',
};

export function GameRow({ game, pot, when = 'day', ...row }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  const hasWinner = game.winnerIds.length > 0;
  return (
    <Row
      {...row}
      leading={<GameTypeCard type={game.type} />}
      title={hasWinner ? `${listOf(game.winnerIds.map(nameOf))} won` : WITHOUT_WINNER[game.state]}
      titleTone={hasWinner ? 'text' : 'muted'}
      subtitle={[
        GAME_TYPE_NAMES[game.type],
        plural(game.playerIds.length, 'player'),
        (when === 'day' ? dayText : timeText)(game.startedAt),
      ].join(' · ')}
      value={pot ? money.format(pot) : undefined}
      valueCaption="pot"
      chevron={!pot}
    />
  );
}
