import { t } from '@lingui/core/macro';

import type { ListedBook } from '../../domain/books/device';
import { deleteBook } from '../../state/backup/jobs';
import { bookName, contentsText, duesText } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { factLine } from '../../text/lists';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast';

export function DeleteBookDialog({ book, onClose }: { book: ListedBook; onClose: () => void }) {
  const name = bookName(appI18n, book);
  const { summary } = book;
  const isEmpty = summary.firstUse === null;

  async function confirm() {
    onClose();
    if ((await deleteBook(book.id))?.ok) showToast(t`${name} deleted`);
  }

  return (
    <ConfirmDialog
      destructive
      title={t`Delete ${name}?`}
      message={
        isEmpty
          ? t`There is nothing in it.`
          : t`All of it goes, and no other book changes. A safety copy is made first, and Settings keeps that for a while. To keep the book for good, put it away instead.`
      }
      confirmLabel={t`Delete book`}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {!isEmpty && (
        <Notice
          kind="caution"
          message={factLine(contentsText(summary), duesText(summary))}
          testID="book-contents"
        />
      )}
    </ConfirmDialog>
  );
}
