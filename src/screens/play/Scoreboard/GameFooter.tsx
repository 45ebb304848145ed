import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isCopy } from '../../../domain/game/revise';
import { checkRoundCanStart } from '../../../domain/game/round';
import { allows } from '../../../domain/game/variants';
import { useDraft } from '../../../state/queries/game';
import { useNameOf } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useShort } from '../../../ui/useShort';
import { useAppNavigation } from '../../routes';
import type { OverlayName } from './overlays';
import { tableTalk, whoMayReenter } from './tableTalk';

interface Props {
  log: GameLog;
  onOpen: (overlay: OverlayName) => void;
}

export function GameFooter({ log, onOpen }: Props) {
  const { game } = log;
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const isShort = useShort();
  if (game.state !== 'active' && !isCopy(game)) {
    return (
      <Button
        label={t`Settle`}
        testID="settle-game"
        onPress={() => navigation.navigate('Settlement', { gameId: game.id })}
      />
    );
  }

  const line = [styles.line, isShort && styles.fill];
  const canPlay = !checkRoundCanStart(game, replay(log).table);
  return (
    <View style={[styles.lines, isShort && styles.line]}>
      {(canPlay || !isCopy(game)) && (
        <View style={line}>
          {isCopy(game) ? (
            <AddRoundButton gameId={game.id} isAside />
          ) : (
            <Text
              variant="label"
              tone="muted"
              style={styles.fill}
              maxFontSizeMultiplier={1.2}
              testID="table-talk"
            >
              {tableTalk(log, nameOf)}
            </Text>
          )}
          {allows(game, 'reentry') && (
            <ReentryButton isOffered={whoMayReenter(log).length > 0} onOpen={onOpen} />
          )}
        </View>
      )}
      <View style={line}>
        {isCopy(game) ? (
          <CopyButtons onOpen={onOpen} />
        ) : (
          <PlayButtons gameId={game.id} canPlay={canPlay} onOpen={onOpen} />
        )}
      </View>
    </View>
  );
}

function CopyButtons({ onOpen }: Pick<Props, 'onOpen'>) {
  return (
    <>
      <Button
        variant="secondary"
        label={t`Discard`}
        testID="drop-correction"
        onPress={() => onOpen('drop-correction')}
      />
      <Button
        fill
        label={t`Save correction`}
        testID="save-correction"
        onPress={() => onOpen('save-correction')}
      />
    </>
  );
}

const ReentryButton = memo(function ReentryButton({
  isOffered,
  onOpen,
}: Pick<Props, 'onOpen'> & { isOffered: boolean }) {
  return (
    <Button
      small
      variant={isOffered ? 'brass' : 'quiet'}
      label={t`Re-entry`}
      testID="reentry"
      onPress={() => onOpen('reentry')}
    />
  );
});

const PlayButtons = memo(function PlayButtons({
  gameId,
  canPlay,
  onOpen,
}: Pick<Props, 'onOpen'> & { gameId: string; canPlay: boolean }) {
  return (
    <>
      <Button
        fill={!canPlay}
        variant={canPlay ? 'secondary' : 'primary'}
        label={t`End game`}
        testID="end-game"
        onPress={() => onOpen('end-game')}
      />
      {canPlay && <AddRoundButton gameId={gameId} />}
    </>
  );
});

function AddRoundButton({ gameId, isAside }: { gameId: string; isAside?: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Button
      fill
      small={isAside}
      variant={isAside ? 'quiet' : 'primary'}
      label={useDraft(gameId) ? t`Continue round` : t`Add round`}
      icon={Plus}
      testID="add-round"
      onPress={() => navigation.navigate('AddRound', { gameId })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: { gap: theme.space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  fill: { flex: 1 },
}));
