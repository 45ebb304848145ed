import { plural, t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { dateOf, type Day } from '../../../domain/days';
import type { DatedAccount } from '../../../domain/ledger/account';
import type { Player } from '../../../domain/records/people';
import { now } from '../../../state/clock';
import { useMoney } from '../../../state/queries/settings';
import { factLine } from '../../../text/lists';
import { memo } from '../../../ui/language';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { balanceTone } from '../../../ui/tone';
import { useAppNavigation } from '../../routes';

export interface PlayerAccount extends Pick<DatedAccount, 'balance' | 'openSince'> {
  player: Player;
}

function openFor(since: Day): string {
  const days = differenceInCalendarDays(now(), dateOf(since));
  return days > 0
    ? plural(days, { one: `Open for ${days} day`, other: `Open for ${days} days` })
    : t`Since today`;
}

export const AccountRow = ({ player, balance, openSince }: PlayerAccount) => (
  <BalanceRow player={player} balance={balance} age={openSince !== null && openFor(openSince)} />
);

type BalanceProps = Omit<PlayerAccount, 'openSince'> & { age: string | false };

const BalanceRow = memo(function BalanceRow({ player, balance, age }: BalanceProps) {
  const navigation = useAppNavigation();
  const money = useMoney();
  return (
    <Row
      title={player.name}
      subtitle={factLine(age, player.archived && t`Archived`)}
      leading={<PlayerChip player={player} faded={player.archived} />}
      value={money.balance(balance)}
      valueTone={balanceTone(balance)}
      testID="account"
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
    />
  );
});
