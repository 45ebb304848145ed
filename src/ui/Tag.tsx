import { use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { OnFelt } from './tone';

const FILLS = {
  muted: 'sunken',
  primary: 'primaryTint',
  brass: 'brass',
  gain: 'gainTint',
  loss: 'lossTint',
  caution: 'cautionTint',
} as const;

interface Props {
  label: string;
  tone?: keyof typeof FILLS;
  icon?: Glyph;
  testID?: string;
}

/** A word on a state: Out, At risk, Winner. */
export function Tag({ label, tone = 'muted', icon, testID }: Props) {
  const fill = use(OnFelt) && tone !== 'brass' ? 'feltDeep' : FILLS[tone];
  const ink = tone === 'brass' ? 'onBrass' : tone;
  return (
    <View style={styles.tag(fill)} testID={testID}>
      {icon && <Icon icon={icon} tone={ink} size={12} />}
      <Text variant="label" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: (fill: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: theme.radius.tag,
    backgroundColor: theme.colors[fill],
  }),
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
}));
