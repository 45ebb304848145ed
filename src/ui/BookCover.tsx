import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { displayFace } from './font';
import { CHIP_COLORS } from './theme';

interface Props {
  /** Among the device's books, which gives it a colour unlike its neighbours'. */
  place: number;
  currency: string;
}

/** A cloth-bound account book, stamped with its currency. It is decoration, beside the book's name. */
export function BookCover({ place, currency }: Props) {
  return (
    <View aria-hidden style={styles.cover(CHIP_COLORS[place % CHIP_COLORS.length]!)}>
      <View style={styles.spine} />
      <Text allowFontScaling={false} numberOfLines={1} style={styles.stamp([...currency].length)}>
        {currency}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: (backgroundColor: string) => ({
    width: 38,
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 2,
    borderTopRightRadius: theme.radius.tag,
    borderBottomRightRadius: theme.radius.tag,
    backgroundColor,
  }),
  spine: {
    alignSelf: 'stretch',
    width: 7,
    borderRightWidth: 1,
    borderRightColor: theme.colors.brass,
    backgroundColor: 'rgba(0, 0, 0, 0.28)',
  },
  stamp: (letters: number) => ({
    ...displayFace,
    flex: 1,
    textAlign: 'center',
    fontSize: 24 - 3.5 * letters,
    lineHeight: 26,
    color: theme.colors.onFelt,
  }),
}));
