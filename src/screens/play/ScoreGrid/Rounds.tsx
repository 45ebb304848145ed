import { t } from '@lingui/core/macro';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { createContext, use, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Step } from '../../../domain/game/replay';
import type { Round, SeatEvent } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { memo, useLanguage } from '../../../ui/language';
import { DRAW_DISTANCE, SCROLL_PROPS } from '../../../ui/scrolling';
import { Text } from '../../../ui/Text';
import { useAfterPaint } from '../../../ui/useAfterPaint';
import { placeInOrder, useReadingOrder } from '../../../ui/useReadingOrder';
import { BlankRow, RoundRow, type RoundRowProps } from './RoundRow';
import { seatEventText } from './words';

type Columns = Omit<RoundRowProps, 'round' | 'nameOf'>;
type Line = Step | { kind: 'next'; roundIndex: number };

interface Props extends Columns {
  steps: readonly Step[];
  /** Ends the list with a line for the next round. */
  isOpen: boolean;
}

/** A round that has just been saved, and that the list's own data does not have yet. */
const JustSaved = createContext<Round | undefined>(undefined);

/**
 * A list measures and renders several times to take a new row. So a saved round is first written
 * on the blank line that is already there, and the list grows once that has been painted.
 */
export function Rounds({ steps, isOpen, ...columns }: Props) {
  const listed = useAfterPaint(steps);
  const last = steps.at(-1);
  const hasGainedOne = steps.length === listed.length + 1 && steps.at(-2) === listed.at(-1);
  const justSaved = isOpen && hasGainedOne && last?.kind === 'round' ? last.round : undefined;
  return (
    <JustSaved value={justSaved}>
      <Lines {...columns} steps={justSaved ? listed : steps} isOpen={isOpen} />
    </JustSaved>
  );
}

function NextRow({ roundIndex, ...row }: Omit<RoundRowProps, 'round'> & { roundIndex: number }) {
  const round = use(JustSaved);
  return round ? <RoundRow {...row} round={round} /> : <BlankRow roundIndex={roundIndex} />;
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

const FROM_NEWEST = { startRenderingFromBottom: true };
const FROM_TOP = { disabled: true };
/** Past this many rows, drawing from the top and then jumping to the end is the slower way. */
const LONG = 24;

const keyOf = (_: Line, place: number) => String(place);
const typeOf = (line: Line) => (line.kind === 'seat' ? 'seat' : 'round');

const Lines = memo(function Lines({ steps, isOpen, playerIds, greyedIds, onPress }: Props) {
  const nameOf = useNameOf();
  const list = useRef<FlashListRef<Line>>(null);
  const { listRef, restoreOrder } = useReadingOrder();
  const lines = useMemo((): readonly Line[] => {
    const roundIndex = steps.at(-1)?.after.roundsPlayed ?? 0;
    return isOpen ? [...steps, { kind: 'next', roundIndex }] : steps;
  }, [steps, isOpen]);

  const renderLine: ListRenderItem<Line> = useCallback(
    ({ item, index }) => {
      const row = { playerIds, greyedIds, nameOf, onPress };
      return (
        <View {...placeInOrder(index)}>
          {item.kind === 'round' && <RoundRow {...row} round={item.round} />}
          {item.kind === 'next' && <NextRow {...row} roundIndex={item.roundIndex} />}
          {item.kind === 'seat' && <SeatEventRow event={item.seatEvent} />}
        </View>
      );
    },
    [playerIds, greyedIds, nameOf, onPress],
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
        {...SCROLL_PROPS}
        drawDistance={DRAW_DISTANCE}
        ref={list}
        data={lines}
        extraData={useLanguage()}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderLine}
        onCommitLayoutEffect={restoreOrder}
        maintainVisibleContentPosition={lines.length > LONG ? FROM_NEWEST : FROM_TOP}
        onLoad={() => {
          isLoaded.current = true;
          showNewest(false);
        }}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {t`No rounds were played.`}
          </Text>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  event: { padding: theme.space.sm, backgroundColor: theme.colors.primaryTint },
  empty: { padding: theme.space.xl },
}));
