import { dateText } from '../../../text/dates';
import type { DatedAccount } from '../../../domain/ledger/account';
import { useWinnings } from '../../../state/queries/ledger';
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
        ['Games', String(games), 'player-games'],
        ['Wins', winnings ? String(winnings.wins) : '…', 'player-wins'],
        ['Net winnings', winnings ? money.net(winnings.net) : '…', 'player-net'],
      ]}
    />
  );
}

export function PlayerPanel({ account }: { account: DatedAccount }) {
  const { playerId, balance, openSince, settledGames } = account;
  return (
    <FeltPanel>
      <Stack gap="none">
        <Figures figures={[['Balance', useMoney().balance(balance), 'player-balance']]} />
        {openSince !== null && (
          <Text variant="caption" tone="muted">
            Open since {dateText(openSince)}
          </Text>
        )}
      </Stack>
      <Rule />
      <GameFigures playerId={playerId} games={settledGames} />
    </FeltPanel>
  );
}
