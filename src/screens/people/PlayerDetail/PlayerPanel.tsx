import { t } from '@lingui/core/macro';

import { dateText } from '../../../text/dates';
import type { DatedAccount } from '../../../domain/ledger/account';
import type { Order } from '../../../domain/stats/playerStats';
import { useWinnings } from '../../../state/queries/stats';
import { useMoney } from '../../../state/queries/settings';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Rule } from '../../../ui/Paper';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Figures } from '../../../ui/Figures';
import { figuresOf } from '../../stats/figures';

export function PlayerPanel({ account }: { account: DatedAccount }) {
  const { playerId, balance, openSince, settledGames } = account;
  const money = useMoney();
  // It adds up a lifetime of games, so it arrives by itself and holds nothing else back.
  const standing = useWinnings(playerId);
  const figure = (name: Order) => (standing ? figuresOf(standing, money)[name].figure : '…');
  const date = openSince !== null && dateText(openSince);
  return (
    <FeltPanel>
      <Stack gap="none">
        <Figures figures={[[t`Balance`, money.balance(balance), 'player-balance']]} />
        {date && (
          <Text variant="caption" tone="muted">
            {t`Open since ${date}`}
          </Text>
        )}
      </Stack>
      <Rule />
      <Figures
        figures={[
          [t`Games`, String(settledGames), 'player-games'],
          [t`Wins`, figure('wins'), 'player-wins'],
          [t`Win %`, figure('winRate'), 'player-win-rate'],
          [t`Average score`, figure('average'), 'player-average'],
          [t`Net winnings`, figure('net'), 'player-net'],
        ]}
      />
    </FeltPanel>
  );
}
