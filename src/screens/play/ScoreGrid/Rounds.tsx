import { t } from '@lingui/core/macro';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Step } from '../../../domain/game/replay';
import type { SeatEvent } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useLanguage } from '../../../ui/language';
import { LIST_PROPS, SCROLL_PROPS } from '../../../ui/scrolling';
import { Text } from '../../../ui/Text';
import { placeInOrder, useReadingOrder } from '../../../ui/useReadingOrder';
import { WhenSeen } from '../../../ui/WhenSeen';
import { BlankRow, RoundRow, type RoundRowProps } from './RoundRow';
import { seatEventText } from './words';

type Columns = Omit<RoundRowProps, 'round' | 'nameOf'>;
type Line = Step | { kind: 'next'; roundIndex: number };

interface Props extends Columns {
  steps: readonly Step[];
  /** Ends the list with a line for the next round. */
  isOpen: boolean;
}

interface ListProps {
  lines: readonly Line[];
  renderLine: (line: Line, key?: number) => ReactElement;
}

/** A recycling list measures and renders several times for each new row, so it must earn its place. */
const MOST_PLAIN_LINES = { onOpening: 24, inPlay: 60 };

export function Rounds({ steps, isOpen, playerIds, greyedIds, onPress }: Props) {
  const nameOf = useNameOf();
  const lines = useMemo((): readonly Line[] => {
    const roundIndex = steps.at(-1)?.after.roundsPlayed ?? 0;
    return isOpen ? [...steps, { kind: 'next', roundIndex }] : steps;
  }, [steps, isOpen]);
  const [openedShort] = useState(lines.length <= MOST_PLAIN_LINES.onOpening);

  const renderLine: ListProps['renderLine'] = useCallback(
    (line, key) => {
      if (line.kind === 'next') return <BlankRow key="next" roundIndex={line.roundIndex} />;
      if (line.kind === 'seat') return <SeatEventRow key={key} event={line.seatEvent} />;
      const columns = { playerIds, greyedIds, nameOf, onPress };
      return <RoundRow key={key} {...columns} round={line.round} />;
    },
    [playerIds, greyedIds, nameOf, onPress],
  );

  const list = { lines, renderLine };
  if (openedShort && lines.length <= MOST_PLAIN_LINES.inPlay) return <PlainLines {...list} />;
  return (
    <WhenSeen>
      <RecycledLines {...list} />
    </WhenSeen>
  );
}

function SeatEventRow({ event }: { event: SeatEvent }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const amount = event.amount > 0 ? money.format(event.amount) : undefined;
  return (
    <Text variant="label" tone="primary" align="center" style={styles.event}>
      {seatEventText(event, nameOf(event.playerId), amount)}
    </Text>
  );
}

function PlainLines({ lines, renderLine }: ListProps) {
  const scroll = useRef<ScrollView>(null);
  const showNewest = useCallback(() => scroll.current?.scrollToEnd({ animated: false }), []);
  return (
    <ScrollView
      {...SCROLL_PROPS}
      ref={scroll}
      style={[styles.fill, Platform.OS === 'web' && styles.heldAtEnd]}
      contentContainerStyle={GROW}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
    >
      {lines.map(renderLine)}
      {lines.length === 0 && (
        <Text tone="muted" align="center" style={styles.empty}>
          {t`No rounds were played.`}
        </Text>
      )}
    </ScrollView>
  );
}

const GROW = { flexGrow: 1 };
const FROM_NEWEST = { startRenderingFromBottom: true };

const keyOf = (_: Line, place: number) => String(place);
const typeOf = (line: Line) => line.kind;

function RecycledLines({ lines, renderLine }: ListProps) {
  const list = useRef<FlashListRef<Line>>(null);
  const { listRef, restoreOrder } = useReadingOrder();
  const renderItem: ListRenderItem<Line> = useCallback(
    ({ item, index }) => <View {...placeInOrder(index)}>{renderLine(item)}</View>,
    [renderLine],
  );

  // FlashList's own scrollToEnd ends on a timer, which throws if the screen has gone by then.
  const showNewest = (animated: boolean) =>
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  const isLoaded = useRef(false);
  useEffect(() => {
    if (isLoaded.current) showNewest(true);
  }, [lines.length]);

  return (
    <View ref={listRef} style={styles.fill} onLayout={() => isLoaded.current && showNewest(false)}>
      <FlashList
        {...LIST_PROPS}
        ref={list}
        data={lines}
        extraData={useLanguage()}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        onCommitLayoutEffect={restoreOrder}
        maintainVisibleContentPosition={FROM_NEWEST}
        onLoad={() => {
          isLoaded.current = true;
          showNewest(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  // A browser counts such a box's scrolling from its end, so the newest row is in the first frame.
  heldAtEnd: { flexDirection: 'column-reverse' },
  event: { padding: theme.space.sm, backgroundColor: theme.colors.primaryTint },
  empty: { padding: theme.space.xl },
}));
