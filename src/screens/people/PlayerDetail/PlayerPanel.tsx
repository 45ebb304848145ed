import { t } from '@lingui/core/macro';

import { dateText } from '../../../text/dates';
import type { DatedAccount } from '../../../domain/ledger/account';
import { useWinnings } from '../../../state/queries/stats';
import { useMoney } from '../../../state/queries/settings';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Rule } from '../../../ui/Paper';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Figures } from '../../../ui/Figures';

/** Adds up a lifetime of games, so it arrives by itself and holds nothing else back. */
function GameFigures({ playerId, games }: { playerId: string; games: number }) {
  const winnings = useWinnings(playerId);
  const money = useMoney();
  return (
    <Figures
      figures={[
        [t`Games`, String(games), 'player-games'],
        [t`Wins`, winnings ? String(winnings.wins) : '…', 'player-wins'],
        [t`Net winnings`, winnings ? money.net(winnings.net) : '…', 'player-net'],
      ]}
    />
  );
}

export function PlayerPanel({ account }: { account: DatedAccount }) {
  const { playerId, balance, openSince, settledGames } = account;
  const date = openSince !== null && dateText(openSince);
  return (
    <FeltPanel>
      <Stack gap="none">
        <Figures figures={[[t`Balance`, useMoney().balance(balance), 'player-balance']]} />
        {date && (
          <Text variant="caption" tone="muted">
            {t`Open since ${date}`}
          </Text>
        )}
      </Stack>
      <Rule />
      <GameFigures playerId={playerId} games={settledGames} />
    </FeltPanel>
  );
}
