import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { reopenGame } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isCopy } from '../../../domain/game/revise';
import { checkRoundCanStart } from '../../../domain/game/round';
import { allows } from '../../../domain/game/variants';
import { useDraft } from '../../../state/queries/game';
import { useNameOf } from '../../../state/queries/players';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { memo } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useCramped, useZoomed } from '../../../ui/useCramped';
import { useShort } from '../../../ui/useShort';
import { useAppNavigation } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';
import type { OverlayName } from './overlays';
import { tableTalk, whoMayReenter } from './tableTalk';

interface Props {
  log: GameLog;
  onOpen: (overlay: OverlayName) => void;
}

export function GameFooter({ log, onOpen }: Props) {
  const { game } = log;
  const nameOf = useNameOf();
  const isZoomed = useZoomed();
  const isShort = useShort() && !isZoomed;
  if (game.state !== 'active' && !isCopy(game)) return <EndedButtons gameId={game.id} />;

  const line = [isZoomed ? styles.lines : styles.line, isShort && styles.fill];
  const canPlay = !checkRoundCanStart(game, replay(log).table);
  return (
    <View style={[styles.lines, isShort && styles.line]}>
      {canPlay && (
        <View style={line}>
          {isCopy(game) ? (
            <AddRoundButton gameId={game.id} isAside />
          ) : (
            <Touchable
              accessibilityHint={t`Choose who deals next`}
              style={styles.talk}
              testID="choose-dealer"
              onPress={() => onOpen('next-dealer')}
            >
              <Text
                variant="label"
                tone="muted"
                numberOfLines={isShort ? 3 : undefined}
                maxFontSizeMultiplier={1.2}
                testID="table-talk"
              >
                {tableTalk(log, nameOf)}
              </Text>
            </Touchable>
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

function EndedButtons({ gameId }: { gameId: string }) {
  const navigation = useAppNavigation();
  const reopen = useAction(reopenGame);
  return (
    <>
      <Notice message={useRefusalText()(reopen.failure)} />
      <View style={useZoomed() ? styles.lines : styles.line}>
        <Button
          variant="secondary"
          label={t`Reopen`}
          testID="reopen-game"
          onPress={() => reopen.run({ gameId })}
        />
        <Button
          fill
          label={t`Settle`}
          testID="settle-game"
          onPress={() => navigation.navigate('Settlement', { gameId })}
        />
      </View>
    </>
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

interface RoundButtonProps {
  gameId: string;
  isAside?: boolean;
}

/** Apart from the button, since every key of the pad changes the draft. */
function AddRoundButton(props: RoundButtonProps) {
  return <RoundButton {...props} isBegun={Boolean(useDraft(props.gameId))} />;
}

const RoundButton = memo(function RoundButton({
  gameId,
  isAside,
  isBegun,
}: RoundButtonProps & { isBegun: boolean }) {
  const isCramped = useCramped();
  const navigation = useAppNavigation();
  return (
    <Button
      fill
      small={isAside}
      variant={isAside ? 'quiet' : 'primary'}
      label={isBegun ? t`Continue round` : t`Add round`}
      icon={isCramped ? undefined : Plus}
      testID="add-round"
      onPress={() => navigation.navigate('AddRound', { gameId })}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  lines: { gap: theme.space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  fill: { flex: 1 },
  talk: { flex: 1, minHeight: theme.size.target, justifyContent: 'center' },
}));
