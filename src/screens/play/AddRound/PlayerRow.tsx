import { msg, t } from '@lingui/core/macro';
import { type Dispatch } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { scoreOf } from '../../../domain/game/round';
import { variantOf } from '../../../domain/game/variants';
import type { Entry, Game } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { appI18n } from '../../../text/i18n';
import { factLine } from '../../../text/lists';
import { totalText } from '../../../text/rules';
import { usePlayerColor } from '../../../ui/AtTable';
import { memo } from '../../../ui/language';
import { ScoreInput } from '../../../ui/ScoreInput';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useZoomed } from '../../../ui/useCramped';
import { SeatName } from '../../shared/SeatName';
import type { PadEvent } from './pad';

const QUICK = [
  {
    kind: 'win',
    label: msg({ message: 'Win', context: 'pad key' }),
    spoken: msg`Winner`,
    key: 'w',
  },
  {
    kind: 'drop',
    label: msg({ message: 'Drop', context: 'pad key' }),
    spoken: msg`Drop`,
    key: 'd',
  },
  {
    kind: 'middle',
    label: msg({ message: 'Mid', context: 'pad key' }),
    spoken: msg`Middle drop`,
    key: 'm',
  },
  {
    kind: 'full',
    label: msg({ message: 'Full', context: 'pad key' }),
    spoken: msg`Full count`,
    key: 'f',
  },
] as const;

const KEYS: Record<string, PadEvent> = {
  ArrowDown: { type: 'next' },
  ArrowUp: { type: 'previous' },
};

interface Props {
  game: Game;
  playerId: string;
  /** Both as the round would leave them. */
  total: number;
  isOut: boolean;
  entry?: Entry;
  /** The saved score, when a round is being edited. */
  was?: number;
  /** What has been typed here, or null while the cursor is elsewhere. */
  typed: string | null;
  height: number;
  dispatch: Dispatch<PadEvent>;
  onEnter: () => void;
}

export const PlayerRow = memo(function PlayerRow({
  game,
  playerId,
  total,
  isOut,
  entry,
  was,
  typed,
  height,
  dispatch,
  onEnter,
}: Props) {
  const name = useNameOf()(playerId);
  const color = usePlayerColor(playerId);
  const { maxCount } = game.rules;
  const place = game.playerIds.indexOf(playerId);
  const score = entry ? scoreOf(game.rules, entry) : null;
  const isTooHigh = (score ?? 0) > maxCount;
  const shown = entry?.kind === 'sitOut' ? '–' : String(score ?? '');

  function preview() {
    if (isTooHigh) return t`Most is ${maxCount}`;
    if (entry?.kind === 'sitOut') return t`Sits out`;
    if (was !== undefined && score !== null && score !== was)
      return factLine(`${was} → ${score}`, isOut && t({ message: 'Out', context: 'of the game' }));
    if (isOut) return t`Out at ${total}`;
    return variantOf(game.type).totalsAre === 'chips' ? totalText(game, total) : t`Total ${total}`;
  }

  function onChangeText(text: string) {
    const quick = QUICK.find(({ key }) => key === text.slice(-1).toLowerCase());
    dispatch(
      quick ? { type: 'quick', playerId, kind: quick.kind } : { type: 'text', playerId, text },
    );
  }

  const isZoomed = useZoomed();
  return (
    <View
      style={[
        styles.row(height),
        isZoomed && styles.wrapped,
        typed !== null && styles.current,
        entry?.kind === 'win' && styles.won,
      ]}
    >
      <View style={[styles.color, { backgroundColor: color }]} />
      <Touchable
        repeats
        tabIndex={-1}
        testID={`player-${place}`}
        style={[styles.who, isZoomed && styles.ownLine]}
        onPress={() => dispatch({ type: 'select', playerId })}
      >
        <SeatName playerId={playerId} letters={8} variant="button" maxFontSizeMultiplier={1.3} />
        <Text
          variant="caption"
          tone={isOut || isTooHigh ? 'loss' : 'muted'}
          maxFontSizeMultiplier={1.3}
          testID={`preview-${place}`}
        >
          {preview()}
        </Text>
      </Touchable>
      {QUICK.map((quick) => (
        <QuickButton
          key={quick.kind}
          quick={quick}
          playerId={playerId}
          place={place}
          name={name}
          isChosen={entry?.kind === quick.kind}
          dispatch={dispatch}
        />
      ))}
      <ScoreInput
        label={t`${name}’s score`}
        testID={`score-${place}`}
        hasCursor={typed !== null}
        isWrong={isTooHigh}
        value={typed ?? shown}
        placeholder={shown}
        onSelect={() => dispatch({ type: 'select', playerId })}
        onChangeText={onChangeText}
        onSubmitEditing={onEnter}
        onKeyPress={({ nativeEvent: { key } }) => {
          const event =
            key === 'Backspace' && typed === '' ? ({ type: 'erase' } as const) : KEYS[key];
          if (event) dispatch(event);
        }}
      />
    </View>
  );
});

interface QuickProps extends Pick<Props, 'dispatch'> {
  name: string;
  quick: (typeof QUICK)[number];
  playerId: string;
  place: number;
  isChosen: boolean;
}

const QuickButton = memo(function QuickButton({
  quick: { kind, label, spoken },
  playerId,
  place,
  name,
  isChosen,
  dispatch,
}: QuickProps) {
  const choice = appI18n._(spoken);
  const chosenTone = kind === 'win' ? 'onBrass' : 'onPrimary';
  return (
    <Touchable
      repeats
      aria-label={isChosen ? t`${name}: ${choice}, chosen` : `${name}: ${choice}`}
      // A keyboard has W, D, M and F, so Tab goes from score to score.
      tabIndex={-1}
      testID={`${kind}-${place}`}
      style={[styles.quick, isChosen && (kind === 'win' ? styles.winner : styles.chosen)]}
      onPress={() => dispatch({ type: 'quick', playerId, kind })}
    >
      <Text variant="label" tone={isChosen ? chosenTone : 'text'} maxFontSizeMultiplier={1.1}>
        {appI18n._(label)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (minHeight: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight,
    paddingLeft: theme.space.md,
    paddingRight: theme.space.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.rule,
  }),
  wrapped: { flexWrap: 'wrap', paddingBottom: theme.space.xs },
  ownLine: { minWidth: '100%' },
  current: { backgroundColor: theme.colors.primaryTint },
  won: { backgroundColor: theme.colors.brassTint },
  color: {
    position: 'absolute',
    top: theme.space.sm,
    bottom: theme.space.sm,
    left: 0,
    width: 5,
    borderTopRightRadius: theme.radius.tag,
    borderBottomRightRadius: theme.radius.tag,
  },
  who: { flex: 1, minHeight: theme.size.target, justifyContent: 'center' },
  quick: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.sunken,
  },
  chosen: { backgroundColor: theme.colors.primary },
  winner: { backgroundColor: theme.colors.brass },
}));
