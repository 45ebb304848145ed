import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Inline } from './Stack';

/** Two buttons side by side, which stack when large text would otherwise break their words. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Inline wrap>
      {Children.map(children, (button) => button && <View style={styles.half}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' } });
