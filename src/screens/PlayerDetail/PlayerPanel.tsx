import { dateText } from '../../domain/dates';
import type { Account } from '../../domain/ledger/account';
import { ZERO } from '../../domain/money/paise';
import type { Player } from '../../domain/records/people';
import { useStanding } from '../../state/ledger';
import { useMoney } from '../../state/settings';
import { FeltPanel } from '../../ui/FeltPanel';
import { Rule } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Figures } from '../shared/Figures';

/** Adds up a lifetime of games, so it arrives by itself and holds nothing else back. */
function GameFigures({ playerId, games }: { playerId: string; games: number }) {
  const standing = useStanding(playerId);
  const money = useMoney();
  const shown = (figure: string) => (standing === undefined ? '…' : figure);
  return (
    <Figures
      figures={[
        ['Games', String(games), 'player-games'],
        ['Wins', shown(String(standing?.wins ?? 0)), 'player-wins'],
        ['Net winnings', shown(money.net(standing?.net ?? ZERO)), 'player-net'],
      ]}
    />
  );
}

export function PlayerPanel({ player, account }: { player: Player; account: Account }) {
  const { balance, openSince, settledGames } = account;
  return (
    <FeltPanel>
      <Inline gap="md" align="flex-start">
        <Stack fill gap="none">
          <Figures figures={[['Balance', useMoney().balance(balance), 'player-balance']]} />
          {openSince !== null && (
            <Text variant="caption" tone="muted">
              Open since {dateText(openSince)}
            </Text>
          )}
        </Stack>
        <PlayerChip player={player} size={40} faded={player.archived} />
      </Inline>
      <Rule />
      <GameFigures playerId={player.id} games={settledGames} />
    </FeltPanel>
  );
}
