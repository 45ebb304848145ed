import { View, type ViewProps, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the room left in its parent. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }: Props) {
  return <View {...props} style={[styles.box(gap, align, justify), fill && styles.fill, style]} />;
}

/** Children side by side. */
export function Inline({
  wrap,
  gap = 'sm',
  align = 'center',
  style,
  ...props
}: Props & { wrap?: boolean }) {
  return (
    <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  box: (gap: NonNullable<Props['gap']>, align: Props['align'], justify: Props['justify']) => ({
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align ?? 'stretch',
    justifyContent: justify ?? 'flex-start',
  }),
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
