import { t } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FeltPanel } from '../../ui/FeltPanel';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAppNavigation } from '../routes';

export function Imported() {
  const { navigate } = useAppNavigation();
  return (
    <FeltPanel>
      <Stack gap="xs" align="center">
        <Icon icon={CircleCheck} tone="brass" size={36} />
        <Text role="status" variant="title" align="center" testID="import-done">
          {t`Your results are in`}
        </Text>
      </Stack>
      <ButtonRow>
        <Button
          small
          variant="secondary"
          label={t`History`}
          testID="see-history"
          onPress={() => navigate('History')}
        />
        <Button
          small
          variant="brass"
          label={t`See who leads`}
          testID="see-stats"
          onPress={() => navigate('Stats')}
        />
      </ButtonRow>
    </FeltPanel>
  );
}
