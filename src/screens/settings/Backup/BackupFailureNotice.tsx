import { t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useState } from 'react';

import { useBackupFailure } from '../../../state/backup/running';
import { explainFailure } from '../../../text/backup';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useRefusalText } from '../../shared/useRefusalText';

function FoldedCause({ cause }: { cause: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack gap="none" align="flex-start">
      <Button
        small
        variant="quiet"
        icon={isOpen ? ChevronUp : ChevronDown}
        label={isOpen ? t`Hide technical details` : t`Show technical details`}
        testID="error-details"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Text selectable variant="caption" tone="muted" testID="error-cause">
          {cause}
        </Text>
      )}
    </Stack>
  );
}

/** Why the last job on the book's files failed. A screen under another keeps quiet. */
export function BackupFailureNotice() {
  const failure = useBackupFailure();
  const describe = useRefusalText();
  const navigation = use(NavigationContext);

  if (!failure || navigation?.isFocused() === false) return null;
  if (failure.code === 'storage') return <Notice message={describe(failure)} />;
  const { message, cause } = explainFailure(failure);
  return (
    <Stack gap="none">
      <Notice message={message} />
      {cause !== undefined && <FoldedCause cause={cause} />}
    </Stack>
  );
}
