import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { dropUntouchedCopy } from '../../../actions/dropUntouchedCopy';
import { useAction } from '../../../state/useAction';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useShort } from '../../../ui/useShort';

/** Marks the Scoreboard as a correction's copy, and drops one that is left as it was found. */
export function CopyStrip({ copyId }: { copyId: string }) {
  const { run: drop } = useAction(dropUntouchedCopy);
  useEffect(() => () => void drop({ copyId }), [drop, copyId]);
  if (useShort()) return null;
  return (
    <Inline style={styles.strip} testID="correction-strip">
      <Icon icon={Pencil} tone="caution" size={18} />
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.words}>
        {t`Tap a score to change it; the menu has the rest. The books change only when you save.`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.cautionTint,
  },
  words: { flex: 1 },
}));
