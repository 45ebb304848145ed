import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface Props extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleTone?: Tone;
  /** A second line: words, or such things as Tags. */
  subtitle?: ReactNode;
  icon?: Glyph;
  /** A PlayerChip or a GameTypeCard. */
  leading?: ReactNode;
  /** The figure in the right-hand column, and a word under it. */
  value?: string;
  valueTone?: Tone;
  valueCaption?: string;
  valueTestID?: string;
  /** Shown at the right, as part of the row. Nothing in it may be a control if the row is one. */
  trailing?: ReactNode;
  /** A control at the right that is pressed apart from the row. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

/** One ruled line of a Paper or a List. */
export function Row({
  title,
  titleTone,
  subtitle,
  icon,
  leading,
  value,
  valueTone,
  valueCaption,
  valueTestID,
  trailing,
  action,
  chevron,
  onPress,
  disabled,
  ...props
}: Props) {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={titleTone ?? 'primary'} size={22} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" tone={titleTone}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {value !== undefined && (
        <View style={styles.figure}>
          <Text variant="figure" tone={valueTone} align="right" testID={valueTestID}>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="caption" tone="muted" align="right">
              {valueCaption}
            </Text>
          ) : null}
        </View>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );
  const style = [
    styles.row,
    action ? styles.besideAction : styles.ruled,
    disabled && styles.disabled,
  ];
  const row = onPress ? (
    <Touchable {...props} onPress={onPress} disabled={disabled} style={style}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={style}>
      {content}
    </View>
  );
  if (!action) return row;
  return (
    <View style={[styles.ruled, styles.withAction]}>
      {row}
      {action}
    </View>
  );
}

/** Any content as one ruled line. */
export function RuledBox({ children }: { children: ReactNode }) {
  return <View style={[styles.ruled, styles.box]}>{children}</View>;
}

const styles = StyleSheet.create((theme, rt) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    // A figure drops under the words before it crushes them.
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: theme.space.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  ruled: { borderTopWidth: 1, borderTopColor: theme.colors.rule },
  box: { gap: theme.space.md, padding: 14 },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  besideAction: { flex: 1, paddingRight: theme.space.sm },
  disabled: { opacity: 0.5 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * Math.min(rt.fontScale, 1.6), gap: 1 },
  figure: { maxWidth: '100%', marginLeft: 'auto' },
}));
