import { t } from '@lingui/core/macro';

import { useBooks, useOpenBookId } from '../../../state/session/device';
import { switchBook } from '../../../state/session/opening';
import { bookName } from '../../../text/books';
import { appI18n } from '../../../text/i18n';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';

/** The way past a book that cannot be opened or shown. */
export function OtherBooks() {
  const failedId = useOpenBookId();
  const others = useBooks().filter(({ id }) => id !== failedId);
  if (others.length === 0) return null;
  return (
    <Section title={t`Open another book`}>
      <Paper>
        {others.map((book) => (
          <Row
            chevron
            key={book.id}
            title={bookName(appI18n, book)}
            testID="book"
            onPress={() => switchBook(book.id)}
          />
        ))}
      </Paper>
    </Section>
  );
}
