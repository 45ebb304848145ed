import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Row } from '../../ui/Row';
import { useAppNavigation } from '../routes';

export function ImportRow() {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon={FileSpreadsheet}
      title={t`Import results`}
      subtitle={t`From Excel, Google Sheets or Splitwise`}
      testID="open-import"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
