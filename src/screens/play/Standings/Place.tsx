import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Standing } from '../../../domain/game/standings';
import { usePlayerColor } from '../../../ui/AtTable';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/tone';
import { SeatName } from '../../shared/SeatName';
import { RANK_GAP, type Layout } from './layout';

/** The rest is as large as the screen allows already, so only the details follow large text. */
const LARGE_DETAILS = 20;

export interface PlaceWords {
  /** What they are ranked by. */
  figure: { text: string; tone: Tone; testID: string };
  details: { text: string; tone: Tone };
}

interface Props extends PlaceWords {
  standing: Standing;
  leads: boolean;
  layout: Layout;
}

export function Place({ standing, figure, details, leads, layout }: Props) {
  const { playerId, seat, rank, status } = standing;
  const { sizes, lines } = layout;
  const color = usePlayerColor(playerId);
  const isIn = status === 'in';
  const inTone = leads ? 'brass' : 'text';
  const badge = (
    <View style={[styles.badge(sizes.rank), isIn && { backgroundColor: color }]}>
      <Text variant="figure" allowFontScaling={false} style={styles.type(sizes.rank * 0.6)}>
        {rank}
      </Text>
    </View>
  );
  const name = (
    <SeatName
      playerId={playerId}
      letters={layout.letters}
      variant="title"
      tone={isIn ? inTone : 'muted'}
      maxFontSizeMultiplier={1}
      style={styles.type(sizes.name)}
    />
  );
  const small = details.text !== '' && (
    <Text
      variant="figureSmall"
      tone={details.tone}
      align={lines === 3 ? 'center' : undefined}
      maxFontSizeMultiplier={Math.max(1, LARGE_DETAILS / sizes.details)}
      style={styles.type(sizes.details)}
      testID={`details-${seat}`}
    >
      {details.text}
    </Text>
  );
  const large = (
    <Text
      variant="display"
      tone={figure.tone === 'text' ? inTone : figure.tone}
      allowFontScaling={false}
      style={styles.type(sizes.figure)}
      testID={figure.testID}
    >
      {figure.text}
    </Text>
  );
  return (
    <View accessible testID="place" style={[styles.place, leads && styles.leader]}>
      <View style={styles.line}>
        {badge}
        <View style={lines === 3 ? styles.shrink : styles.fill}>
          {name}
          {lines === 1 && small}
        </View>
        {lines === 1 && large}
      </View>
      {lines === 2 && (
        <View style={[styles.line, { paddingLeft: sizes.rank + RANK_GAP }]}>
          <View style={styles.fill}>{small}</View>
          {large}
        </View>
      )}
      {lines === 3 && large}
      {lines === 3 && small}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  place: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: theme.colors.feltRule,
  },
  leader: { backgroundColor: theme.colors.feltDeep },
  line: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: RANK_GAP,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  badge: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    borderWidth: 1.5,
    borderColor: theme.colors.mutedOnFelt,
  }),
  type: (fontSize: number) => ({ fontSize, lineHeight: Math.round(fontSize * 1.2) }),
}));
