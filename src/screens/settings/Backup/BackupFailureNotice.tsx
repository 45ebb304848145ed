import { t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Upload from 'lucide-react-native/icons/upload';
import { use, useState } from 'react';

import { exportBook } from '../../../state/backup/jobs';
import { useBackupFailure } from '../../../state/backup/running';
import { explainFailure } from '../../../text/backup';
import { bookName } from '../../../text/books';
import { appI18n } from '../../../text/i18n';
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
  const faulty =
    failure.code === 'booksLeftOut' ? failure.leftOut.filter((book) => book.isReadable) : [];
  return (
    <Stack gap="none">
      <Notice message={message} />
      {faulty.map(({ cover }) => (
        <Button
          key={cover.id}
          small
          variant="quiet"
          icon={Upload}
          label={t`Export a rescue file of “${{ book: bookName(appI18n, cover) }}”`}
          testID="export-rescue"
          onPress={() => exportBook(cover.id)}
        />
      ))}
      {cause !== undefined && <FoldedCause cause={cause} />}
    </Stack>
  );
}
