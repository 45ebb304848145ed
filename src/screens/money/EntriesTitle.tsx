import { t } from '@lingui/core/macro';
import FileText from 'lucide-react-native/icons/file-text';

import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/Section';
import { useAppNavigation } from '../routes';

/** Heads a list of entries, and leads to the statement of the same account. */
export function EntriesTitle({ of }: { of: string }) {
  const navigation = useAppNavigation();
  return (
    <SectionTitle
      title={t`Entries`}
      action={
        <Button
          small
          variant="quiet"
          icon={FileText}
          label={t`Statement`}
          testID="open-statement"
          onPress={() => navigation.navigate('Statement', { of })}
        />
      }
    />
  );
}
