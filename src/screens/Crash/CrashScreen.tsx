import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAppNavigation } from '../routes';

export function CrashScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const isHome = useRoute().name === 'Home';
  return (
    <Screen
      title="Something went wrong"
      testID="crash"
      leading={isHome ? false : undefined}
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {!isHome && (
            <Button variant="secondary" label="Go to Home" onPress={() => navigation.popToTop()} />
          )}
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title="This screen could not be shown"
        message="Every round and payment that you saved is still there."
      />
      <Text selectable variant="caption" tone="muted" align="center">
        {error.message}
      </Text>
    </Screen>
  );
}
