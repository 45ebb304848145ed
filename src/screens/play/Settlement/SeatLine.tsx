import { t } from '@lingui/core/macro';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useNameOf } from '../../../state/queries/players';
import { Tick } from '../../../ui/ChoiceRow';
import { unbroken } from '../../../ui/FigureRow';
import { Icon } from '../../../ui/Icon';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useCramped } from '../../../ui/useCramped';
import { useWide } from '../../../ui/useWide';
import { SeatName } from '../../shared/SeatName';

const CHIP_SIZE = 28;
const LETTERS_BESIDE_A_NET = 12;
const LETTERS_BESIDE_A_FIELD = 7;

/** A radio or a tick box that is part of a line. */
interface Control {
  'aria-label': string;
  'aria-checked': boolean;
  testID: string;
  onPress: () => void;
}

interface Props {
  playerId: string;
  /** Phrases for a second line, which wraps only between them. */
  details: readonly string[];
  figure?: ReactNode;
  isWinner?: boolean;
  /** Close ruled, with the name on one line. */
  isCompact?: boolean;
  /** Chooses them as the winner. It takes the place of their chip. */
  choice?: Control;
  /** Holds their share of the prize. */
  field?: ReactNode;
  /** Paid now. Null keeps its column for a player with nothing to pay. */
  tick?: Control | null;
  testID?: string;
}

function Words({ playerId, details, figure, isWinner, isCompact, choice, field }: Props) {
  const name = useNameOf()(playerId);
  const [isCramped, isWide] = [useCramped(), useWide()];
  const letters = field ? LETTERS_BESIDE_A_FIELD : LETTERS_BESIDE_A_NET;
  return (
    <View style={styles.words}>
      <View style={styles.inline}>
        <View style={[styles.inline, styles.name]}>
          {isCompact && !isCramped && !isWide ? (
            <SeatName playerId={playerId} letters={letters} variant="strong" />
          ) : (
            <Text variant="strong" style={styles.shrinks}>
              {name}
            </Text>
          )}
          {isWinner && !choice && !field && (
            <View accessible role="img" aria-label={t`Winner`}>
              <Icon icon={Trophy} tone="brass" size={16} />
            </View>
          )}
        </View>
        {figure && <View>{figure}</View>}
      </View>
      {details.length > 0 && (
        <Text variant="caption" tone="muted">
          {unbroken(details)}
        </Text>
      )}
    </View>
  );
}

/** One player of a settlement. The tick takes the whole line, so a stray tap changes no winner. */
export function SeatLine(props: Props) {
  const { playerId: id, figure, isWinner, isCompact = false, choice, field, tick, testID } = props;
  const name = useNameOf()(id);
  const isCramped = useCramped();
  // Large text puts the words above the figure, and a field comes between them.
  const isParted = isCramped || Boolean(field);
  const words = <Words {...props} figure={!isParted && figure} />;
  const body = (
    <>
      {!choice && !isParted && <PlayerChip player={{ id, name }} size={CHIP_SIZE} />}
      {isParted ? <View>{figure}</View> : words}
      {tick !== undefined && (
        <View style={styles.tick}>{tick && <Tick checked={tick['aria-checked']} />}</View>
      )}
    </>
  );
  const cell = styles.cell(isCompact);
  const bodyStyle = [
    cell,
    isParted ? styles.atTheEnd : styles.fill,
    !!field && styles.besideField,
    choice && styles.besideChoice,
  ];
  return (
    <View testID={testID} style={[styles.line, isWinner && styles.won, isCramped && styles.wraps]}>
      {isParted && <View style={[cell, isCramped ? styles.ownRow : styles.fill]}>{words}</View>}
      {choice && (
        <Touchable {...choice} role="radio" style={[cell, !tick && styles.fill]}>
          <View style={styles.trophy(choice['aria-checked'])}>
            <Icon icon={Trophy} tone={choice['aria-checked'] ? 'onBrass' : 'muted'} size={15} />
          </View>
          {!tick && body}
        </Touchable>
      )}
      {field}
      {tick ? (
        <Touchable {...tick} role="checkbox" style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        !choice && <View style={bodyStyle}>{body}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: theme.colors.rule },
  won: { backgroundColor: theme.colors.brassTint },
  cell: (isCompact: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: isCompact ? theme.size.target : 56,
    paddingHorizontal: 10,
    paddingVertical: isCompact ? 1 : 6,
  }),
  fill: { flex: 1 },
  ownRow: { width: '100%' },
  besideChoice: { paddingLeft: 0 },
  besideField: { minWidth: 124 },
  atTheEnd: {
    maxWidth: '100%',
    marginLeft: 'auto',
    justifyContent: 'flex-end',
    paddingVertical: 0,
  },
  words: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wraps: { flexWrap: 'wrap' },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  shrinks: { flexShrink: 1, minWidth: 0 },
  tick: { width: 24 },
  trophy: (isChosen: boolean) => ({
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    borderWidth: 2,
    borderColor: isChosen ? theme.colors.brassInk : theme.colors.edge,
    backgroundColor: isChosen ? theme.colors.brass : 'transparent',
  }),
}));
