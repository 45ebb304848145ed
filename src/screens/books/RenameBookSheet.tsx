import { t } from '@lingui/core/macro';

import { renameBook } from '../../actions/books';
import type { Cover } from '../../domain/books/device';
import { TextSettingSheet } from '../shared/TextSettingSheet';

export function RenameBookSheet({ book, onClose }: { book: Cover; onClose: () => void }) {
  return (
    <TextSettingSheet
      title={t`Rename book`}
      saved={book.name ?? ''}
      action={(context, name) => renameBook(context, { id: book.id, name })}
      field={{
        label: t`Name`,
        hint: t`With two or more books, it heads every message that you share.`,
        autoFocus: true,
        autoCapitalize: 'words',
        testID: 'book-name',
      }}
      saveTestID="confirm"
      onClose={onClose}
    />
  );
}
