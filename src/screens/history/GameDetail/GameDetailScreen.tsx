import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { dateText, startText } from '../../../text/dates';
import type { GameLog } from '../../../domain/game/log';
import { gameTypeName } from '../../../text/gameTypes';
import { useSettlement } from '../../../state/queries/history';
import { factLine } from '../../../text/lists';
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

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  return (
    <GameGate title={t`Game`} gameId={route.params.gameId} states={['settled', 'abandoned']}>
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
      subtitle={factLine(
        dateText(game.day),
        game.state === 'abandoned' ? t`Discarded` : startText(game),
      )}
      scroll={view === 'result'}
      footer={
        isSettled && (
          <Segmented
            label={t`View`}
            options={[
              { value: 'result', label: t`Result` },
              { value: 'rounds', label: t`Rounds` },
            ]}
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
            label={t`Export as CSV`}
            testID="export-game"
            onPress={() => share.csv(`rummy-game-${game.day}`, [game.id])}
          />
          <IconButton
            icon={Trash}
            label={t`Delete`}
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
          <ResultLinks log={log} settlement={settlement} nightTitle={t`Card night`} />
        </Stack>
      )}
      {isDeleting && (
        <DeleteDialog log={log} settlement={settlement} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ result: { paddingHorizontal: theme.space.lg } }));
