import { t } from '@lingui/core/macro';
import LibraryBig from 'lucide-react-native/icons/library-big';

import { useBooks } from '../../../state/session/device';
import { Row } from '../../../ui/Row';
import { useAppNavigation } from '../../routes';

/** All that someone with one book ever sees of books. */
export function BooksRow() {
  const navigation = useAppNavigation();
  const { length } = useBooks();
  return (
    <Row
      chevron
      icon={LibraryBig}
      title={t`Books`}
      subtitle={t`Keep the club, the family and a trip apart`}
      value={length > 1 ? String(length) : undefined}
      testID="open-books"
      onPress={() => navigation.navigate('Books')}
    />
  );
}
