import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';

import { startRematch } from '../../actions/startGame';
import type { Game } from '../../domain/records/game';
import { dateText, resultText, totalsOver } from '../../domain/reports/games';
import { GAME_TYPE_NAMES, listOf } from '../../domain/words';
import { useSettlement } from '../../state/history';
import { useNameOf } from '../../state/players';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useAppNavigation, type ScreenProps } from '../routes';
import { GameGate } from '../shared/GameGate';
import { PictureRow } from '../shared/PictureRow';
import { useRefusalText } from '../shared/refusalText';
import { PotPanel, SettlementLines } from '../shared/SettlementSummary';
import { useShare } from '../shared/useShare';
import { Unsettled } from './Unsettled';

export function SettlementScreen({ route }: ScreenProps<'Settlement'>) {
  const describe = useRefusalText();
  return (
    <GameGate title="Settlement" gameId={route.params.gameId}>
      {(log) => {
        const { state } = log.game;
        if (state === 'ended') return <Unsettled log={log} />;
        if (state === 'settled') return <Settled game={log.game} />;
        return (
          <Screen title="Settlement">
            <Notice message={describe({ code: 'wrongState', state })} />
          </Screen>
        );
      }}
    </GameGate>
  );
}

function Settled({ game }: { game: Game }) {
  const gameId = game.id;
  const navigation = useAppNavigation();
  const settlement = useSettlement(gameId);
  const [rematchId] = useFormId();
  const rematch = useAction(startRematch);
  const nameOf = useNameOf();
  const share = useShare();

  async function playAgain() {
    if (!(await rematch.run({ gameId, rematchId }))?.ok) return;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Scoreboard', params: { gameId: rematchId } }],
    });
  }

  // Rematch is above Done, so a double tap on Confirm cannot start a game.
  return (
    <Screen
      title="Settled"
      subtitle={GAME_TYPE_NAMES[game.type]}
      actions={
        settlement && (
          <IconButton
            icon={Share2}
            label="Share the result"
            testID="share-result"
            onPress={() => share.text((voice) => resultText({ game, settlement }, voice))}
          />
        )
      }
      footer={
        <>
          <Notice message={useRefusalText()(rematch.failure)} />
          <Button label="Rematch" icon={Repeat} testID="rematch" onPress={playAgain} />
          <Button
            variant="quiet"
            label="Done"
            testID="done"
            onPress={() => navigation.popToTop()}
          />
        </>
      }
    >
      {settlement && (
        <PotPanel outcome={settlement} headline={`${listOf(game.winnerIds.map(nameOf))} won`} />
      )}
      {settlement && <SettlementLines outcome={settlement} />}
      <Paper>
        <Row
          chevron
          icon={Moon}
          title="Tonight"
          subtitle="The night’s totals, and Settle up"
          testID="open-night"
          onPress={() => navigation.navigate('Night', { gameId })}
        />
        {settlement && (
          <PictureRow
            title={GAME_TYPE_NAMES[game.type]}
            subtitle={dateText(game.startedAt)}
            nets={totalsOver([{ game, settlement }]).nets}
          />
        )}
      </Paper>
    </Screen>
  );
}
