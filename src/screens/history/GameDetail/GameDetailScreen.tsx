import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { AnyGame } from '../../../domain/records/game';
import { useGameLog } from '../../../state/queries/game';
import { useGameRecords } from '../../../state/queries/gameRecords';
import { dateText, startText } from '../../../text/dates';
import { gameTitle, typeBesideName } from '../../../text/gameTypes';
import { factLine } from '../../../text/lists';
import type { PastGame } from '../../../text/reports/games';
import { AtTable } from '../../../ui/AtTable';
import { Segmented } from '../../../ui/Choice';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { GameGate } from '../../play/GameGate';
import { ResultLinks, ShareResult } from '../../play/GameResult';
import { ScoreGrid } from '../../play/ScoreGrid/ScoreGrid';
import { PotPanel } from '../../play/Settlement/PotPanel';
import { SettlementList } from '../../play/Settlement/SettlementList';
import type { ScreenProps } from '../../routes';
import { useShareGames } from '../useShareGames';
import { ChangeButtons } from './ChangeButtons';
import { Corrections } from './Corrections';
import { GameFacts } from './GameFacts';
import { ResultSummary } from './ResultSummary';

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  const { gameId } = route.params;
  const gameRecords = useGameRecords(gameId);
  const isLoading = useGameLog(gameId) === undefined || gameRecords === undefined;
  if (isLoading) return <Screen title={t`Game`} />;
  if (gameRecords?.game.kind === 'result') {
    return (
      <AtTable playerIds={gameRecords.game.playerIds}>
        <GameDetail past={{ game: gameRecords.game }} gameRecords={gameRecords} />
      </AtTable>
    );
  }
  return (
    <GameGate title={t`Game`} gameId={gameId} states={['settled', 'abandoned']}>
      {(log) => <GameDetail past={log} gameRecords={gameRecords} />}
    </GameGate>
  );
}

function markOf(game: AnyGame, isCorrected: boolean): string | undefined {
  if (game.state === 'abandoned') return t`Discarded`;
  if (game.voided) return t({ message: 'Void', context: 'state of a game' });
  return isCorrected ? t`Corrected` : startText(game);
}

interface Props {
  past: PastGame;
  /** Null for a discarded game. */
  gameRecords: ReturnType<typeof useGameRecords>;
}

function GameDetail({ past, gameRecords }: Props) {
  const { game } = past;
  const settlement = gameRecords?.settlement;
  const corrections = gameRecords?.corrections.map(({ record }) => record) ?? [];
  const [view, setView] = useState<'result' | 'rounds'>(settlement ? 'result' : 'rounds');
  const share = useShareGames();
  return (
    <Screen
      bleed
      title={gameTitle(game)}
      subtitle={factLine(
        typeBesideName(game),
        dateText(game.day),
        markOf(game, corrections.length > 0),
      )}
      scroll={view === 'result'}
      footer={
        <>
          {settlement && past.rounds && (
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
          )}
          <ChangeButtons game={game} />
        </>
      }
      actions={
        <>
          <ShareResult past={past} settlement={settlement} />
          <IconButton
            icon={FileSpreadsheet}
            label={t`Export as CSV`}
            testID="export-game"
            onPress={() => share.csv(`rummy-game-${game.day}`, [game.id])}
          />
        </>
      }
    >
      {view === 'rounds' && past.rounds && <ScoreGrid log={past} />}
      {view === 'result' && settlement && (
        <Stack gap="lg" style={styles.result}>
          {game.voided && (
            <Notice
              kind="caution"
              testID="void-notice"
              message={t`This game counts in no balance or statistic. Its payments stand, and Correct brings it back.`}
            />
          )}
          {gameRecords.copy && (
            <Notice
              kind="info"
              testID="copy-notice"
              message={t`A correction is begun but not saved. Tap Correct to go on with it.`}
            />
          )}
          {past.rounds ? (
            <>
              <PotPanel game={past.game} figures={settlement} />
              <SettlementList log={past} outcome={settlement} winnerIds={game.winnerIds} />
            </>
          ) : (
            <ResultSummary game={past.game} settlement={settlement} />
          )}
          <Corrections corrections={corrections} />
          {past.rounds && <GameFacts game={past.game} />}
          <ResultLinks past={past} settlement={settlement} nightTitle={t`Card night`} />
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ result: { paddingHorizontal: theme.space.lg } }));
