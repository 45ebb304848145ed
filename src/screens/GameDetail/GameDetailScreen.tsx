import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { describeRules } from '../../domain/game/describeRules';
import type { GameLog } from '../../domain/game/log';
import { csvDate, dateText, gamesRows, resultText } from '../../domain/reports/games';
import { GAME_TYPE_NAMES, listOf } from '../../domain/words';
import { useSettlement } from '../../state/history';
import { useNameOf } from '../../state/players';
import { Segmented } from '../../ui/Choice';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { GameGate } from '../shared/GameGate';
import { ScoreGrid } from '../shared/ScoreGrid/ScoreGrid';
import { PotPanel, SettlementLines } from '../shared/SettlementSummary';
import { useShare } from '../shared/useShare';
import { DeleteDialog } from './DeleteDialog';

const VIEWS = [
  { value: 'result', label: 'Result' },
  { value: 'rounds', label: 'Rounds' },
] as const;

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  return (
    <GameGate title="Game" gameId={route.params.gameId}>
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
  const nameOf = useNameOf();
  const share = useShare();
  return (
    <Screen
      bleed
      title={GAME_TYPE_NAMES[game.type]}
      subtitle={`${dateText(game.startedAt)}${game.state === 'abandoned' ? ' · Discarded' : ''}`}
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
          <IconButton
            icon={Share2}
            label="Share the result"
            onPress={() => share.text((voice) => resultText({ game, settlement }, voice))}
          />
          <IconButton
            icon={FileSpreadsheet}
            label="Export as CSV"
            onPress={() =>
              share.csv(`rummy-game-${csvDate(game.startedAt)}`, (voice) =>
                gamesRows([{ ...log, settlement }], voice),
              )
            }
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
          <PotPanel outcome={settlement} headline={`${listOf(game.winnerIds.map(nameOf))} won`} />
          <SettlementLines outcome={settlement} />
          <Text variant="caption" tone="muted">
            {describeRules(game.type, game.rules)}
          </Text>
        </Stack>
      )}
      {isDeleting && <DeleteDialog log={log} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ result: { paddingHorizontal: theme.space.lg } }));
