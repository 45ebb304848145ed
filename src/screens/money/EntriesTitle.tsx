import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAppNavigation } from '../routes';

interface Props {
  of: string;
  /** Another small quiet Button. Unlike a SectionTitle's, the buttons wrap. */
  children?: ReactNode;
}

/** Heads a list of entries, and leads to the statement of the same account. */
export function EntriesTitle({ of, children }: Props) {
  const navigation = useAppNavigation();
  return (
    <Inline wrap gap="none" justify="flex-end" style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {t`Entries`}
      </Text>
      {children}
      <Button
        small
        variant="quiet"
        label={t`Statement`}
        testID="open-statement"
        onPress={() => navigation.navigate('Statement', { of })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { marginVertical: -theme.space.sm, marginLeft: 2, marginRight: -theme.space.sm },
  title: { flexGrow: 1 },
}));
