import { use } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { OnFelt, type Tone } from './tone';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, tone, filled, ...props }: Props) {
  const onFelt = use(OnFelt);
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, filled && styles.filled(onFelt), props.disabled && styles.disabled]}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
  },
  filled: (onFelt: boolean) => ({
    backgroundColor: onFelt ? theme.colors.feltDeep : theme.colors.sunken,
  }),
  disabled: { opacity: 0.35 },
}));
