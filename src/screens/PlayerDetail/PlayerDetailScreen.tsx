import Bell from 'lucide-react-native/icons/bell';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { ZERO } from '../../domain/money/paise';
import { reminderText, statementText } from '../../domain/reports/books';
import { plural } from '../../domain/words';
import { useBooksExport } from '../../state/ledger';
import { useAccountsByPlayer } from '../../state/people';
import { usePlayer } from '../../state/players';
import { useMoney, useSettings } from '../../state/settings';
import { EVERY_GAME, useLeaderboard } from '../../state/stats';
import { Button } from '../../ui/Button';
import { FeltPanel } from '../../ui/FeltPanel';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { Figures } from '../shared/Figures';
import { Missing } from '../shared/GameGate';
import { PlayerSheet } from '../shared/PlayerSheet';
import { StatementList } from '../shared/StatementList';
import { useShare } from '../shared/useShare';
import { WriteOffSheet } from './WriteOffSheet';

function Record({ playerId }: { playerId: string }) {
  const money = useMoney();
  const standings = useLeaderboard(EVERY_GAME);
  const { games = 0, wins = 0, net = ZERO } = standings?.find((s) => s.playerId === playerId) ?? {};
  return (
    <Text tone="muted">
      {standings
        ? `${plural(games, 'game')} · ${plural(wins, 'win')} · net ${money.net(net)}`
        : ' '}
    </Text>
  );
}

export function PlayerDetailScreen({ route, navigation }: ScreenProps<'PlayerDetail'>) {
  const { playerId } = route.params;
  const player = usePlayer(playerId);
  const accounts = useAccountsByPlayer();
  const { cashBoxUpiId } = useSettings();
  const [open, setOpen] = useState<'edit' | 'writeOff' | null>(null);
  const money = useMoney();
  const share = useShare();
  const books = useBooksExport();
  if (!player) return <Missing title="Player" what="player" />;
  if (!accounts) return <Screen title={player.name} />;

  const account = accounts.get(playerId);
  const balance = account?.balance ?? ZERO;
  const header = (
    <>
      <FeltPanel>
        <Figures figures={[['Balance', money.balance(balance), 'player-balance']]} />
        <Record playerId={playerId} />
      </FeltPanel>
      {account && balance !== 0 && (
        <Inline wrap gap="sm">
          {balance > 0 && (
            <Button
              small
              variant="secondary"
              icon={Bell}
              label="Remind"
              onPress={() => share.text((voice) => reminderText(account, cashBoxUpiId, voice))}
            />
          )}
          <Button
            small
            variant="secondary"
            icon={Eraser}
            label="Write off"
            testID="write-off"
            onPress={() => setOpen('writeOff')}
          />
        </Inline>
      )}
      <SectionTitle title="Statement" />
    </>
  );

  return (
    <Screen
      title={player.name}
      subtitle={player.archived ? 'Archived' : undefined}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Share2}
            label="Share the statement"
            onPress={() =>
              share.text(async (voice) =>
                statementText(playerId, await books.statement(playerId), voice),
              )
            }
          />
          <IconButton
            icon={Pencil}
            label="Edit, archive or restore"
            onPress={() => setOpen('edit')}
          />
        </>
      }
      footer={
        balance !== 0 && (
          <Button
            label="Record payment"
            testID="pay-player"
            onPress={() => navigation.navigate('RecordPayment', { playerId })}
          />
        )
      }
    >
      <StatementList playerId={playerId} header={header} />
      {open === 'edit' && <PlayerSheet player={player} onClose={() => setOpen(null)} />}
      {open === 'writeOff' && account && (
        <WriteOffSheet account={account} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}
