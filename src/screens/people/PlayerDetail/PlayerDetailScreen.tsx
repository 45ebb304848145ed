import { t } from '@lingui/core/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useDatedAccounts, useStatement } from '../../../state/queries/ledger';
import { usePlayer } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Missing } from '../../shared/Missing';
import { PlayerSheet } from '../PlayerSheet';
import { WriteOffSheet } from '../../money/Entry/WriteOffSheet';
import { StatementRow, useLineOpener } from '../../money/StatementRow';
import { EntriesTitle } from '../../money/EntriesTitle';
import { useAccountShare } from '../../money/useAccountShare';
import { ShareButton } from '../../shared/ShareButton';
import { PlayerPanel } from './PlayerPanel';
import { RemindButton } from './RemindButton';

export function PlayerDetailScreen({ route, navigation }: ScreenProps<'PlayerDetail'>) {
  const { playerId } = route.params;
  const player = usePlayer(playerId);
  const account = useDatedAccounts(playerId)?.[0];
  const { items: lines, loadMore } = useStatement(playerId);
  const [open, setOpen] = useState<'edit' | 'writeOff' | null>(null);
  const opener = useLineOpener();
  const share = useAccountShare({ of: 'player', playerId });
  if (!player) return <Missing title={t`Player`} what="player" />;
  if (!account || !lines) return <Screen title={player.name} scroll={false} />;

  const { balance } = account;

  const header = (
    <>
      <PlayerPanel account={account} />
      {balance !== 0 && (
        <ButtonRow>
          {balance > 0 && <RemindButton account={account} />}
          <Button
            small
            variant="secondary"
            icon={Eraser}
            label={t`Write off`}
            testID="write-off"
            onPress={() => setOpen('writeOff')}
          />
        </ButtonRow>
      )}
      {lines.length > 0 && (
        <EntriesTitle of={playerId}>
          <Button
            small
            variant="quiet"
            label={t`Export`}
            spokenLabel={t`Export as CSV`}
            testID="export-csv"
            onPress={share.everyEntry}
          />
        </EntriesTitle>
      )}
    </>
  );

  return (
    <Screen
      title={player.name}
      subtitle={player.archived ? t`Archived` : undefined}
      scroll={false}
      actions={
        <>
          <ShareButton
            label={t`Share the statement`}
            disabled={lines.length === 0}
            testID="share-statement"
            report={share.recentText}
          />
          <IconButton
            icon={Pencil}
            label={player.archived ? t`Edit or restore` : t`Edit or archive`}
            testID="edit-player"
            onPress={() => setOpen('edit')}
          />
        </>
      }
      footer={
        share.progress ||
        (balance !== 0 && (
          <Button
            label={t`Record payment`}
            testID="pay-player"
            onPress={() => navigation.navigate('RecordPayment', { playerId })}
          />
        ))
      }
    >
      <List
        data={lines}
        keyOf={(line) => line.id}
        header={header}
        renderRow={(line) => <StatementRow line={line} onPress={opener.open} />}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t`No entries yet`}
            message={t`Settle a game with them, and it is listed here with their payments.`}
          />
        }
        onEndReached={loadMore}
      />
      {opener.sheet}
      {open === 'edit' && <PlayerSheet player={player} onClose={() => setOpen(null)} />}
      {open === 'writeOff' && (
        <WriteOffSheet playerId={playerId} balance={balance} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}
