import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { idOf, type GameLog } from '../../../domain/game/log';
import { replay, type Step } from '../../../domain/game/replay';
import { dealerOf } from '../../../domain/game/table';
import { LIMITS } from '../../../domain/limits';
import { useNameOf } from '../../../state/players';
import { useMoney } from '../../../state/settings';
import { PlayerChip } from '../../../ui/PlayerChip';
import { SCROLL_PROPS } from '../../../ui/scrolling';
import { Text } from '../../../ui/Text';
import { placeInOrder, useReadingOrder } from '../../../ui/useReadingOrder';
import { MARGIN, RoundRow } from './RoundRow';
import { Totals } from './Totals';
import { seatEventText } from './words';

/** Six columns of this width fit 360 dp. More scroll sideways, since narrower ones cannot be read. */
const NARROWEST = 55;
/** Leaves half a column showing at the edge, so that the sideways scroll is noticed. */
const WHEN_SCROLLING = 61;
const FROM_NEWEST = { startRenderingFromBottom: true };
const FROM_TOP = { disabled: true };
/** About as many rows as a small phone shows. */
const SCREENFUL = 12;

interface Props {
  log: GameLog;
  onCellPress?: (roundIndex: number, seat: number) => void;
}

/** Names pinned above, totals pinned below, and the rounds scrolling between them. */
export function ScoreGrid({ log, onCellPress }: Props) {
  const { game } = log;
  const { steps, table } = replay(log);
  const nameOf = useNameOf();
  const money = useMoney();
  const list = useRef<FlashListRef<Step>>(null);
  const { listRef, restoreOrder } = useReadingOrder();
  const dealerId = game.state === 'active' ? dealerOf(game, table) : null;
  const greyedIds = table.seats
    .flatMap((seat) => (seat.status === 'in' ? [] : seat.playerId))
    .join();
  const columns = table.seats.length;

  useEffect(() => {
    void list.current?.scrollToEnd({ animated: false });
  }, [steps.length]);

  function renderStep(step: Step) {
    if (step.kind === 'round') {
      return (
        <RoundRow
          round={step.round}
          playerIds={game.playerIds}
          greyedIds={greyedIds}
          nameOf={nameOf}
          onPress={onCellPress}
        />
      );
    }
    const event = step.seatEvent;
    return (
      <Text variant="label" tone="primary" align="center" style={styles.event}>
        {seatEventText(event, nameOf(event.playerId))}
        {event.amount > 0 && `, for ${money.format(event.amount)}`}
      </Text>
    );
  }

  return (
    <ScrollView
      horizontal
      {...SCROLL_PROPS}
      style={styles.sheet}
      contentContainerStyle={{
        flex: 1,
        minWidth: MARGIN + columns * (columns > LIMITS.table ? WHEN_SCROLLING : NARROWEST),
      }}
    >
      <View style={styles.fill}>
        <View style={styles.names}>
          {table.seats.map(({ playerId: id, status }) => (
            <View key={id} style={[styles.name, id === dealerId && styles.dealer]}>
              <PlayerChip player={{ id, name: nameOf(id) }} size={28} faded={status !== 'in'} />
              <Text
                variant="caption"
                tone={status === 'in' ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {nameOf(id)}
              </Text>
            </View>
          ))}
        </View>
        <View ref={listRef} style={styles.fill}>
          <FlashList
            {...SCROLL_PROPS}
            ref={list}
            data={steps}
            keyExtractor={idOf}
            getItemType={(step) => step.kind}
            renderItem={({ item, index }) => (
              <View {...placeInOrder(index)}>{renderStep(item)}</View>
            )}
            onCommitLayoutEffect={restoreOrder}
            maintainVisibleContentPosition={steps.length > SCREENFUL * 2 ? FROM_NEWEST : FROM_TOP}
            onLoad={() => void list.current?.scrollToEnd({ animated: false })}
            ListEmptyComponent={
              <Text tone="muted" align="center" style={styles.empty}>
                {game.state === 'active'
                  ? 'Deal the cards, then add the first round.'
                  : 'No rounds were played.'}
              </Text>
            }
          />
        </View>
        <Totals log={log} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  sheet: {
    flex: 1,
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  fill: { flex: 1 },
  names: {
    flexDirection: 'row',
    paddingLeft: MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.edge,
  },
  name: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  dealer: { borderBottomColor: theme.colors.brass },
  event: { padding: theme.space.sm, backgroundColor: theme.colors.primaryTint },
  empty: { padding: theme.space.xl },
}));
