import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Inline } from '../../ui/Stack';

/** What an icon and a word need, at the usual text size. */
const LEAST_WIDTH = 120;

/** Buttons of equal width, which stack when large text would otherwise break their words. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell(LEAST_WIDTH * fontScale)}>{button}</View>,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cell: (flexBasis: number) => ({ flexBasis, flexGrow: 1, flexShrink: 1 }),
});
