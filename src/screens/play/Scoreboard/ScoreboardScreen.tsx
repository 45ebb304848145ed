import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { GameLog } from '../../../domain/game/log';
import { isFriendly } from '../../../domain/game/rules';
import { allowsComingAndGoing } from '../../../domain/game/seating';
import { isPool } from '../../../domain/records/rules';
import { standingsText } from '../../../text/reports/games';
import { poolPot } from '../../../domain/settlement/pool';
import { gameTypeName } from '../../../text/gameTypes';
import { useKeepAwake } from '../../../state/feel';
import { useMoney, type Money } from '../../../state/queries/settings';
import { Screen } from '../../../ui/Screen';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { GameGate } from '../GameGate';
import { ScoreGrid } from '../ScoreGrid/ScoreGrid';
import { useShareText } from '../../shared/useShare';
import { GameActions } from './GameActions';
import { ReopenDialog } from './GameDialogs';
import { GameFooter } from './GameFooter';
import { OVERLAYS, type OverlayName } from './overlays';

export function ScoreboardScreen({ route }: ScreenProps<'Scoreboard'>) {
  return (
    <GameGate title="Scoreboard" gameId={route.params.gameId} states={['active', 'ended']}>
      {(log) => <Scoreboard log={log} />}
    </GameGate>
  );
}

function subtitleOf(log: GameLog, money: Money): string {
  const { game } = log;
  const stake = isPool(game.type)
    ? `Pot ${money.format(poolPot(log))}`
    : `${money.pointValue(game.rules.pointValue)} a point`;
  return [
    isFriendly(game) ? 'Friendly' : stake,
    isPool(game.type) && `Out at ${game.rules.limit}`,
    game.state === 'ended' && 'Ended',
  ]
    .filter(Boolean)
    .join(' · ');
}

function Scoreboard({ log }: { log: GameLog }) {
  const { game, rounds } = log;
  const gameId = game.id;
  const navigation = useAppNavigation();
  const money = useMoney();
  const [open, setOpen] = useState<OverlayName | null>(null);
  const [locked, setLocked] = useState<{ roundIndex: number; seat: number } | null>(null);
  const isActive = game.state === 'active';
  useKeepAwake(isActive);

  const edit = useLatestCallback((roundIndex: number, seat: number) => {
    const isOpen = isActive && (game.reopened || roundIndex === rounds.length - 1);
    if (isOpen) navigation.navigate('EditRound', { gameId, roundIndex, seat });
    else setLocked({ roundIndex, seat });
  });
  const editLast = useLatestCallback(() => edit(rounds.length - 1, 0));
  const shareStandings = useShareText((voice) => standingsText(log, voice));
  const Overlay = open && OVERLAYS[open];

  return (
    <Screen
      wide
      bleed
      scroll={false}
      title={gameTypeName(game.type)}
      subtitle={subtitleOf(log, money)}
      actions={
        <GameActions
          isActive={isActive}
          hasRounds={rounds.length > 0}
          canReseat={isActive && (rounds.length === 0 || allowsComingAndGoing(game))}
          onShare={shareStandings}
          onEditLast={editLast}
          onOpen={setOpen}
        />
      }
      footer={<GameFooter log={log} onOpen={setOpen} />}
    >
      <ScoreGrid log={log} onCellPress={edit} />
      {Overlay && <Overlay log={log} onClose={() => setOpen(null)} />}
      {locked && (
        <ReopenDialog
          log={log}
          onClose={() => setLocked(null)}
          onReopened={() => navigation.navigate('EditRound', { gameId, ...locked })}
        />
      )}
    </Screen>
  );
}
