import { plural, t } from '@lingui/core/macro';

import { headlineOf } from '../../text/headline';
import type { Paise } from '../../domain/money/paise';
import type { AnyGame } from '../../domain/records/game';
import { gameTitle, typeBesideName } from '../../text/gameTypes';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { FigureRow } from '../../ui/FigureRow';
import { startText } from '../../text/dates';
import { dayText } from '../../text/whenText';

interface Props {
  game: AnyGame;
  /** From its settlement. A friendly, void or discarded game shows none. */
  pot?: Paise | null;
  /** `time` suits a list that is already grouped by night. */
  when?: 'day' | 'time';
  onPress: () => void;
  testID?: string;
}

export function GameRow({ game, pot, when = 'day', ...row }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  const players = game.playerIds.length;
  return (
    <FigureRow
      {...row}
      leading={<GameTypeCard type={game.type} />}
      title={headlineOf(game, nameOf)}
      titleTone={game.winnerIds.length > 0 && !game.voided ? 'text' : 'muted'}
      details={[
        (game.name !== null || game.type !== null) && gameTitle(game),
        typeBesideName(game),
        game.kind === 'result' && t`Result only`,
        plural(players, { one: '# player', other: '# players' }),
        when === 'day' ? dayText(game.day) : (startText(game) ?? false),
      ]}
      figure={pot ? money.format(pot) : undefined}
      unit={t({ message: 'pot', comment: 'Follows an amount' })}
    />
  );
}
