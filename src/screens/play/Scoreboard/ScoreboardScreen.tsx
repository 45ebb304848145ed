import { t } from '@lingui/core/macro';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { GameLog } from '../../../domain/game/log';
import { checkNextRound } from '../../../domain/game/play';
import { isCopy } from '../../../domain/game/revise';
import { allows, variantOf } from '../../../domain/game/variants';
import { useKeepAwake } from '../../../state/feel';
import { useMoney, type Money } from '../../../state/queries/settings';
import { begunText } from '../../../text/begunText';
import { dateText } from '../../../text/dates';
import { playTitle, typeBesideName } from '../../../text/gameTypes';
import { unbrokenFacts } from '../../../text/lists';
import { dealsText, limitText } from '../../../text/rules';
import { memo } from '../../../ui/language';
import { Screen } from '../../../ui/Screen';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { CopyStrip } from '../Correction/CopyStrip';
import { GameGate } from '../GameGate';
import { ScoreGrid } from '../ScoreGrid/ScoreGrid';
import { potText } from '../ScoreGrid/words';
import { GameActions } from './GameActions';
import { ReopenDialog } from './GameDialogs';
import { GameFooter } from './GameFooter';
import { OVERLAYS, type OverlayName } from './overlays';

export function ScoreboardScreen({ route }: ScreenProps<'Scoreboard'>) {
  return (
    <GameGate title={t`Scoreboard`} gameId={route.params.gameId} states={['active', 'ended']}>
      {(log) => <Scoreboard log={log} />}
    </GameGate>
  );
}

/** When it began tells it from another unfinished game of the same table. */
function subtitleOf(log: GameLog, money: Money): string {
  const { game } = log;
  const isLimitInTitle =
    game.name === null && game.rules.limit === variantOf(game.type).presets.limit;
  const length = (!isLimitInTitle && limitText(game)) || dealsText(game);
  return unbrokenFacts(
    typeBesideName(game),
    game.backdated || isCopy(game) ? dateText(game.day) : begunText(game),
    potText(log, money),
    game.state === 'ended' ? t`Ended` : !isCopy(game) && length,
  );
}

const Scoreboard = memo(function Scoreboard({ log }: { log: GameLog }) {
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
  const relabel = useLatestCallback(() => navigation.navigate('GameLabel', { gameId }));
  const showStandings = useLatestCallback(() => navigation.navigate('Standings', { gameId }));
  const Overlay = open && OVERLAYS[open];

  return (
    <Screen
      wide
      bleed
      scroll={false}
      title={playTitle(game)}
      subtitle={subtitleOf(log, money)}
      actions={
        <GameActions
          isActive={isActive}
          isCopy={isCopy(game)}
          hasRounds={rounds.length > 0}
          canDeal={!isCopy(game) && !checkNextRound(log)}
          canJoin={isActive && (rounds.length === 0 || allows(game, 'join'))}
          canLeave={isActive && (rounds.length === 0 || allows(game, 'leave'))}
          onStandings={showStandings}
          onEditLast={editLast}
          onRelabel={relabel}
          onOpen={setOpen}
        />
      }
      footer={<GameFooter log={log} onOpen={setOpen} />}
    >
      {isCopy(game) && <CopyStrip copyId={gameId} />}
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
});
