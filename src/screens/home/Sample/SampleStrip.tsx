import { t } from '@lingui/core/macro';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { leaveSample } from '../../../state/session/sample';
import { Button } from '../../../ui/Button';
import { useLanguage } from '../../../ui/language';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

/** On every screen of the sample, so that nobody scores a real game in it. */
export function SampleStrip() {
  useLanguage();
  return (
    <View style={styles.strip}>
      <Text variant="label" tone="onBrass" style={styles.words} maxFontSizeMultiplier={1.4}>
        {t`Sample season. Nothing here is kept.`}
      </Text>
      <Touchable
        aria-label={t`Leave the sample`}
        testID="leave-sample"
        style={styles.leave}
        onPress={leaveSample}
      >
        <Text variant="button" tone="onBrass" style={styles.link} maxFontSizeMultiplier={1.4}>
          {t({ message: 'Leave', context: 'the sample' })}
        </Text>
      </Touchable>
    </View>
  );
}

export function LeaveSampleButton({ style }: { style?: StyleProp<ViewStyle> }) {
  return <Button label={t`Start your own books`} style={style} onPress={leaveSample} />;
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.lg,
    backgroundColor: theme.colors.brass,
  },
  words: { flex: 1 },
  leave: {
    minHeight: theme.size.target,
    justifyContent: 'center',
    paddingHorizontal: theme.space.lg,
  },
  link: { textDecorationLine: 'underline' },
}));
