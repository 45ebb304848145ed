import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { putBookAway } from '../../actions/books';
import type { ListedBook } from '../../domain/books/device';
import { useListedBooks } from '../../state/queries/books';
import { useAction } from '../../state/useAction';
import { bookName } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { showToast } from '../../ui/toast';
import { BackupFailureNotice } from '../settings/Backup/BackupFailureNotice';
import { useRefusalText } from '../shared/useRefusalText';
import { BookRow } from './BookRow';
import { BooksIntro } from './BooksIntro';
import { DeleteBookDialog } from './DeleteBookDialog';
import { NewBookSheet } from './NewBookSheet';
import { RenameBookSheet } from './RenameBookSheet';

type Open = { kind: 'new' } | { kind: 'rename' | 'delete'; book: ListedBook };

export function BooksScreen() {
  const books = useListedBooks();
  const [open, setOpen] = useState<Open>();
  const puttingAway = useAction(putBookAway);
  const describe = useRefusalText();
  const close = () => setOpen(undefined);
  if (!books) return <Screen title={t`Books`} />;

  async function putAwayOrBack(book: ListedBook) {
    const name = bookName(appI18n, book);
    if ((await puttingAway.run({ id: book.id, isPutAway: !book.isPutAway }))?.ok)
      showToast(book.isPutAway ? t`${name} is back in use` : t`${name} is put away`);
  }

  const rowsOf = (isPutAway: boolean) =>
    books.map(
      (book, place) =>
        book.isPutAway === isPutAway && (
          <BookRow
            key={book.id}
            book={book}
            place={place}
            canGo={books.some((other) => other !== book && !other.isPutAway)}
            onRename={() => setOpen({ kind: 'rename', book })}
            onPutAwayOrBack={() => putAwayOrBack(book)}
            onDelete={() => setOpen({ kind: 'delete', book })}
          />
        ),
    );

  return (
    <Screen
      title={t`Books`}
      footer={
        <>
          <BackupFailureNotice />
          <Notice message={describe(puttingAway.failure)} />
          <Button
            icon={Plus}
            label={t`New book`}
            testID="new-book"
            onPress={() => setOpen({ kind: 'new' })}
          />
        </>
      }
    >
      {books.length === 1 && <BooksIntro />}
      <Paper>{rowsOf(false)}</Paper>
      {books.some((book) => book.isPutAway) && (
        <Section
          title={t({ message: 'Put away', context: 'books that are' })}
          hint={t`These keep everything, and are still in your backups.`}
        >
          <Paper>{rowsOf(true)}</Paper>
        </Section>
      )}
      {open?.kind === 'new' && <NewBookSheet books={books} onClose={close} />}
      {open?.kind === 'rename' && <RenameBookSheet book={open.book} onClose={close} />}
      {open?.kind === 'delete' && <DeleteBookDialog book={open.book} onClose={close} />}
    </Screen>
  );
}
