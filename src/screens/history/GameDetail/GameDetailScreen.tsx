import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { csvDate, dateText, timeText } from '../../../text/dates';
import type { GameLog } from '../../../domain/game/log';
import { gameTypeName } from '../../../text/gameTypes';
import { useSettlement } from '../../../state/queries/history';
import { Segmented } from '../../../ui/Choice';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import type { ScreenProps } from '../../routes';
import { GameGate } from '../../play/GameGate';
import { ResultLinks, ShareResult } from '../../play/GameResult';
import { ScoreGrid } from '../../play/ScoreGrid/ScoreGrid';
import { PotPanel, SettlementLines } from '../../play/SettlementSummary';
import { useShareGames } from '../useShareGames';
import { DeleteDialog } from './DeleteDialog';
import { GameFacts } from './GameFacts';

const VIEWS = [
  { value: 'result', label: 'Result' },
  { value: 'rounds', label: 'Rounds' },
] as const;

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  return (
    <GameGate title="Game" gameId={route.params.gameId} states={['settled', 'abandoned']}>
      {(log) => <GameDetail log={log} />}
    </GameGate>
  );
}

function GameDetail({ log }: { log: GameLog }) {
  const { game } = log;
  const settlement = useSettlement(game.id);
  const isSettled = game.state === 'settled';
  const [view, setView] = useState<'result' | 'rounds'>(isSettled ? 'result' : 'rounds');
  const [isDeleting, setDeleting] = useState(false);
  const share = useShareGames();
  return (
    <Screen
      bleed
      title={gameTypeName(game.type)}
      subtitle={`${dateText(game.startedAt)} · ${game.state === 'abandoned' ? 'Discarded' : timeText(game.startedAt)}`}
      scroll={view === 'result'}
      footer={
        isSettled && (
          <Segmented
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
            testIDPrefix="view"
          />
        )
      }
      actions={
        <>
          <ShareResult log={log} settlement={settlement} />
          <IconButton
            icon={FileSpreadsheet}
            label="Export as CSV"
            testID="export-game"
            onPress={() => share.csv(`rummy-game-${csvDate(game.startedAt)}`, [game.id])}
          />
          <IconButton
            icon={Trash}
            label="Delete"
            testID="delete-game"
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      {view === 'rounds' && <ScoreGrid log={log} />}
      {view === 'result' && settlement && (
        <Stack gap="lg" style={styles.result}>
          <PotPanel game={game} {...settlement} />
          <SettlementLines log={log} outcome={settlement} />
          <GameFacts game={game} />
          <ResultLinks log={log} settlement={settlement} nightTitle="Card night" />
        </Stack>
      )}
      {isDeleting && (
        <DeleteDialog log={log} settlement={settlement} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ result: { paddingHorizontal: theme.space.lg } }));
