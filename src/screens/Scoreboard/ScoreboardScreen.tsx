import Banknote from 'lucide-react-native/icons/banknote';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { isUnfinished } from '../../domain/game/revise';
import { checkRoundCanStart } from '../../domain/game/round';
import { isFriendly } from '../../domain/game/rules';
import { allowsComingAndGoing } from '../../domain/game/seating';
import { isPool } from '../../domain/records/rules';
import { standingsText } from '../../domain/reports/games';
import { poolPot } from '../../domain/settlement/pool';
import { GAME_TYPE_NAMES, listOf } from '../../domain/words';
import { useKeepAwake } from '../../state/device';
import { useDraft } from '../../state/game';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { MenuButton } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShort } from '../../ui/useShort';
import { useAppNavigation, type ScreenProps } from '../routes';
import { DiscardGameDialog } from '../shared/DiscardGameDialog';
import { GameGate } from '../shared/GameGate';
import { ScoreGrid } from '../shared/ScoreGrid/ScoreGrid';
import { StakeSheet } from '../shared/StakeSheet';
import { useShare } from '../shared/useShare';
import { EndDialog, ReopenDialog, UndoDialog } from './GameDialogs';
import { ReentrySheet } from './ReentrySheet';
import { JoinSheet, LeaveSheet, SeatsSheet } from './TableSheets';
import { tableTalk, whoMayReenter } from './tableTalk';

const OVERLAYS = {
  reentry: ReentrySheet,
  join: JoinSheet,
  leave: LeaveSheet,
  seats: SeatsSheet,
  end: EndDialog,
  undo: UndoDialog,
};

export function ScoreboardScreen({ route }: ScreenProps<'Scoreboard'>) {
  return (
    <GameGate title="Scoreboard" gameId={route.params.gameId}>
      {(log) => <Scoreboard log={log} />}
    </GameGate>
  );
}

/** Apart from the rest, so that typing a round does not render the grid beneath it. */
function AddRoundButton({ gameId }: { gameId: string }) {
  const navigation = useAppNavigation();
  const label = useDraft(gameId) ? 'Continue round' : 'Add round';
  return (
    <Button
      fill
      label={label}
      icon={Plus}
      testID="add-round"
      onPress={() => navigation.navigate('AddRound', { gameId })}
    />
  );
}

function Scoreboard({ log }: { log: GameLog }) {
  const { game, rounds } = log;
  const gameId = game.id;
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const money = useMoney();
  const share = useShare();
  const isShort = useShort();
  const [open, setOpen] = useState<keyof typeof OVERLAYS | 'stake' | 'discard' | null>(null);
  const [locked, setLocked] = useState<{ roundIndex: number; seat: number } | null>(null);
  const isActive = game.state === 'active';
  useKeepAwake(isActive);

  // Read through a ref, so that the grid's rows keep one handler and stay memoised.
  const latest = useRef(log);
  useEffect(() => {
    latest.current = log;
  });
  const edit = useCallback(
    (roundIndex: number, seat: number) => {
      const { game: now, rounds: played } = latest.current;
      const isOpen = now.state === 'active' && (now.reopened || roundIndex === played.length - 1);
      if (isOpen) navigation.navigate('EditRound', { gameId: now.id, roundIndex, seat });
      else setLocked({ roundIndex, seat });
    },
    [navigation],
  );

  const close = () => setOpen(null);
  const Overlay = open && open !== 'stake' && open !== 'discard' ? OVERLAYS[open] : null;
  const canReseat = isActive && (rounds.length === 0 || allowsComingAndGoing(game));
  const canPlay = isActive && !checkRoundCanStart(game, replay(log).table);
  const offered = isActive ? whoMayReenter(log) : [];
  const stake = isPool(game.type)
    ? `Pot ${money.format(poolPot(log))}`
    : `${money.pointValue(game.rules.pointValue)} a point`;
  const state = { active: '', ended: ' · Ended', settled: ' · Settled', abandoned: ' · Discarded' }[
    game.state
  ];

  return (
    <Screen
      wide
      bleed
      scroll={false}
      title={GAME_TYPE_NAMES[game.type]}
      subtitle={`${isFriendly(game) ? 'Friendly' : stake}${isPool(game.type) ? ` · Out at ${game.rules.limit}` : ''}${state}`}
      actions={
        <>
          <IconButton
            icon={Share2}
            label="Share standings"
            testID="share-standings"
            onPress={() => share.text((voice) => standingsText(log, voice))}
          />
          {isUnfinished(game) && (
            <>
              <IconButton
                icon={Undo2}
                label="Undo"
                testID="undo"
                disabled={rounds.length === 0}
                onPress={() => setOpen('undo')}
              />
              <MenuButton
                title="This game"
                items={[
                  rounds.length > 0 && {
                    label: 'Edit the last round',
                    icon: Pencil,
                    onPress: () => edit(rounds.length - 1, 0),
                  },
                  canReseat && {
                    label: 'Add a player',
                    icon: UserPlus,
                    testID: 'join',
                    onPress: () => setOpen('join'),
                  },
                  canReseat && {
                    label: 'A player leaves',
                    icon: UserMinus,
                    testID: 'leave',
                    onPress: () => setOpen('leave'),
                  },
                  isActive && {
                    label: 'Seats and dealer',
                    icon: ListOrdered,
                    onPress: () => setOpen('seats'),
                  },
                  { label: 'Stake and welfare', icon: Banknote, onPress: () => setOpen('stake') },
                  {
                    label: 'Discard game',
                    icon: Trash,
                    destructive: true,
                    testID: 'discard-game',
                    onPress: () => setOpen('discard'),
                  },
                ]}
              />
            </>
          )}
        </>
      }
      footer={
        <Stack gap="sm" style={isShort && SIDE_BY_SIDE}>
          {isActive && (
            <Inline gap="sm" style={isShort && FILL}>
              <Text variant="label" tone="muted" style={FILL} testID="table-talk">
                {offered.length > 0 && `${listOf(offered.map(nameOf))} can re-enter · `}
                {tableTalk(log, nameOf)}
              </Text>
              {isPool(game.type) && game.rules.reentryAllowed && (
                <Button
                  small
                  variant={offered.length > 0 ? 'brass' : 'quiet'}
                  label="Re-entry"
                  testID="reentry"
                  onPress={() => setOpen('reentry')}
                />
              )}
            </Inline>
          )}
          <Inline gap="sm" style={isShort && FILL}>
            {isActive && (
              <Button
                fill={!canPlay}
                variant={canPlay ? 'secondary' : 'primary'}
                label="End game"
                testID="end-game"
                onPress={() => setOpen('end')}
              />
            )}
            {canPlay && <AddRoundButton gameId={gameId} />}
            {!isActive && game.state !== 'abandoned' && (
              <Button
                fill
                label={game.state === 'ended' ? 'Settle' : 'See the result'}
                onPress={() => navigation.navigate('Settlement', { gameId })}
              />
            )}
          </Inline>
        </Stack>
      }
    >
      <ScoreGrid log={log} onCellPress={isUnfinished(game) ? edit : undefined} />
      {Overlay && <Overlay log={log} onClose={close} />}
      {open === 'stake' && <StakeSheet game={game} onClose={close} />}
      {open === 'discard' && <DiscardGameDialog gameId={gameId} onClose={close} />}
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

const FILL = { flex: 1 };
const SIDE_BY_SIDE = { flexDirection: 'row' } as const;
