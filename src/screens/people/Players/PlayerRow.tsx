import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';

import type { Account } from '../../../domain/ledger/account';
import { ZERO } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { usePlayer } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { gamesText } from '../../../text/counts';
import { IconButton } from '../../../ui/IconButton';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { balanceTone } from '../../../ui/tone';
import { useAppNavigation } from '../../routes';

interface Props {
  player: Player;
  account: Account | undefined;
  onEdit: () => void;
}

export function PlayerRow({ player, account, onEdit }: Props) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const { balance, settledGames } = account ?? { balance: ZERO, settledGames: 0 };
  const { name } = player;
  const kept = usePlayer(player.mergedIntoId ?? '');
  return (
    <Row
      leading={<PlayerChip player={player} size={40} faded={player.archived} />}
      title={name}
      subtitle={
        kept && balance === 0 ? (
          t`Merged into ${{ name: kept.name }}`
        ) : (
          <Text variant="caption" tone="muted">
            <Text variant={balance === 0 ? 'caption' : 'label'} tone={balanceTone(balance)}>
              {money.balance(balance)}
            </Text>
            {` · ${gamesText(settledGames)}`}
          </Text>
        )
      }
      testID="player-row"
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
      action={<IconButton icon={Pencil} tone="muted" label={t`Edit ${name}`} onPress={onEdit} />}
    />
  );
}
